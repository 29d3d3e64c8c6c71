from django.urls import path

from common import views

urlpatterns = [path("health", views.HealthView.as_view())]
