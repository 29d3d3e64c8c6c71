from django.urls import path

from menu import views

urlpatterns = [
    path("workspaces/<uuid:id>/categories", views.CategoryListView.as_view()),
    path("workspaces/<uuid:id>/categories/order", views.CategoryOrderView.as_view()),
    path("workspaces/<uuid:id>/products", views.ProductListView.as_view()),
    path("categories/<uuid:id>", views.CategoryView.as_view()),
    path("products/<uuid:id>", views.ProductView.as_view()),
    path("products/<uuid:id>/availability", views.ProductAvailabilityView.as_view()),
    path("variant-groups/<uuid:id>", views.VariantGroupView.as_view()),
    path("variant-options/<uuid:id>/availability", views.OptionAvailabilityView.as_view()),
]
