from django.urls import path

from menu_files import views

urlpatterns = [
    path("workspaces/<uuid:id>/menu/export", views.MenuExportView.as_view()),
    path("workspaces/<uuid:id>/menu/template", views.MenuTemplateView.as_view()),
    path("workspaces/<uuid:id>/menu/import", views.MenuImportView.as_view()),
]
