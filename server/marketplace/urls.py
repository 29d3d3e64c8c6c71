from django.urls import path

from marketplace import views

urlpatterns = [
    path("marketplace/branches", views.BranchListView.as_view()),
    path("marketplace/branches/<uuid:id>/menu", views.BranchMenuView.as_view()),
    path("marketplace/orders", views.OrderIntakeView.as_view()),
    path("marketplace/orders/<uuid:id>", views.OrderView.as_view()),
    path("marketplace/orders/<uuid:id>/cancel", views.OrderCancellationView.as_view()),
    path("marketplace/workspaces", views.WorkspaceListView.as_view()),
    path("marketplace/workspaces/<uuid:id>/status", views.WorkspaceStatusView.as_view()),
]
