from django.urls import path

from orders import views

# config.asgi routes /orders/stream.
urlpatterns = [
    path("orders", views.OrderListView.as_view()),
    path("orders/summary", views.OrderSummaryView.as_view()),
    path("orders/<uuid:id>", views.OrderView.as_view()),
    path("orders/<uuid:id>/history", views.OrderHistoryView.as_view()),
    path("orders/<uuid:id>/status", views.OrderStatusView.as_view()),
    path("orders/<uuid:id>/delay", views.OrderDelayView.as_view()),
    path("orders/<uuid:id>/verify", views.PickupVerificationView.as_view()),
    path("workspaces/<uuid:id>/setup", views.WorkspaceSetupView.as_view()),
]
