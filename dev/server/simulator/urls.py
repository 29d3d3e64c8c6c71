from pathlib import Path

from django.urls import path
from django.views.decorators.cache import never_cache
from django.views.static import serve

from simulator import views

urlpatterns = [
    path("simulator", views.render_page),
    path("simulator/orders/<uuid:id>/qr", views.render_pickup_qr),
    path("simulator/static/<path:path>", never_cache(serve), {"document_root": Path(__file__).parent / "static"}),
]
