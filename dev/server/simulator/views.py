from uuid import UUID

import orjson
import segno
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_safe

from demo.customers import FIRST_NAMES
from orders.models import Order
from simulator.catalog import list_branches
from simulator.webhook_receiver import is_webhook_target


@require_safe
def render_page(request: HttpRequest) -> HttpResponse:
    # The page plays the marketplace, so it holds the development API key.
    config = {
        "apiKey": settings.MARKETPLACE_API_KEY,
        "branches": list_branches(),
        "firstNames": FIRST_NAMES,
        "isWebhookTarget": is_webhook_target(),
    }
    return render(request, "simulator/index.html", {"config": config})


@require_safe
def render_pickup_qr(request: HttpRequest, id: UUID) -> HttpResponse:
    order = get_object_or_404(Order, id=id)
    payload = orjson.dumps({"orderId": order.id, "pickupToken": order.pickup_token}).decode()
    response = HttpResponse(content_type="image/png")
    # segno's stubs omit binary streams.
    segno.make_qr(payload).save(response, kind="png", scale=8)  # type: ignore[arg-type]
    return response
