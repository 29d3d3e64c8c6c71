from django.urls import path

from uploads import views

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<path:name>", views.serve_media),
]
