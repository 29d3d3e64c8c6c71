from django.urls import path

from activity import views

urlpatterns = [path("workspaces/<uuid:id>/activity", views.ActivityListView.as_view())]
