from django.urls import path

from reports import views

urlpatterns = [
    path("workspaces/<uuid:id>/reports/sales", views.SalesReportView.as_view()),
    path("workspaces/<uuid:id>/reports/today", views.TodaySalesView.as_view()),
    path("workspaces/<uuid:id>/orders/export", views.OrderExportView.as_view()),
]
