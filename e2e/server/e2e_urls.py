import json
from uuid import UUID

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import path
from django.views.decorators.http import require_POST

import dev_urls
from e2e_restaurants import create_account, create_restaurant
from orders.models import Order


@require_POST
def post_account(request: HttpRequest) -> JsonResponse:
    return JsonResponse(create_account())


@require_POST
def post_restaurant(request: HttpRequest) -> JsonResponse:
    return JsonResponse(create_restaurant(**json.loads(request.body)))


@require_POST
def post_pickup_time(request: HttpRequest, id: UUID) -> HttpResponse:
    """Set a pickup time that intake would refuse, such as one in the past."""
    Order.objects.filter(id=id).update(pickup_at=json.loads(request.body)["pickupAt"])
    return HttpResponse(status=204)


urlpatterns = [
    *dev_urls.urlpatterns,
    path("e2e/accounts", post_account),
    path("e2e/restaurants", post_restaurant),
    path("e2e/orders/<uuid:id>/pickup-time", post_pickup_time),
]

handler400 = dev_urls.handler400
handler404 = dev_urls.handler404
handler500 = dev_urls.handler500
