from django.urls import path

from closure import pages, views

urlpatterns = [
    path("me", views.DeletableMeView.as_view()),
    path("workspaces/<uuid:id>", views.ClosableWorkspaceView.as_view()),
    path("branches/<uuid:id>", views.ArchivableBranchView.as_view()),
    path("delete-account", pages.DeleteAccountPageView.as_view()),
]
