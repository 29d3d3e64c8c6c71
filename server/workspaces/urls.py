from django.urls import path

from workspaces import views

# closure.urls routes /workspaces/{id} and /branches/{id}.
urlpatterns = [
    path("workspaces", views.WorkspaceListView.as_view()),
    path("workspaces/<uuid:id>/branches", views.BranchListView.as_view()),
    path("branches/<uuid:id>/pause", views.BranchPauseView.as_view()),
    path("branches/<uuid:id>/busy", views.BranchBusyView.as_view()),
]
