from django.urls import path

from team import pages, views

urlpatterns = [
    path("workspaces/<uuid:id>/memberships", views.MembershipListView.as_view()),
    path("workspaces/<uuid:id>/transfer", views.OwnershipTransferView.as_view()),
    path("workspaces/<uuid:id>/invites", views.WorkspaceInviteListView.as_view()),
    path("memberships/<uuid:id>", views.MembershipView.as_view()),
    path("invites", views.ReceivedInviteListView.as_view()),
    path("invites/<uuid:id>", views.InviteView.as_view()),
    path("invites/<uuid:id>/resend", views.InviteResendView.as_view()),
    path("invites/<uuid:id>/accept", views.InviteAcceptView.as_view()),
    path("invites/<uuid:id>/decline", views.InviteDeclineView.as_view()),
    path("invitations", pages.InvitationsPageView.as_view()),
]
