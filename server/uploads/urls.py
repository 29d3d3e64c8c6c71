from django.urls import path

from uploads import views

urlpatterns = [path("media/<path:name>", views.serve_media)]
