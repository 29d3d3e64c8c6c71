from django.urls import path

from common import pages, views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("ready", views.ReadinessView.as_view()),
    path("assets/<name>", pages.serve_asset),
]
