from pathlib import Path

from django.urls import path
from django.views.decorators.cache import never_cache
from django.views.static import serve

from simulator import views, webhook_receiver

urlpatterns = [
    path("simulator", views.render_page),
    path("simulator/orders/<uuid:id>/qr", views.render_pickup_qr),
    path("simulator/orders/<uuid:id>/latest-webhook", webhook_receiver.get_latest_order),
    path("simulator/webhooks", webhook_receiver.receive_webhook),
    path("simulator/static/<path:path>", never_cache(serve), {"document_root": Path(__file__).parent / "static"}),
]
