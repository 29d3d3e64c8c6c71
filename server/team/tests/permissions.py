from datetime import timedelta

from django.utils import timezone

from team.tests.factories import create_invite, create_manager, create_member
from testing.permissions import Call, PermissionRow, allow_branch_members, allow_verified, allow_workspace_members
from workspaces.tests.permissions import allow_owner, target_workspace


def allow_branch_managers(status):
    return allow_branch_members(status) | {"staff": 403}


def allow_invitee(status):
    return allow_verified(404) | {"invited": status}


def target_member(branch):
    return Call(id=create_member(branch).id)


def prepare_member_update(branch):
    return Call(id=create_member(branch).id, data={"branchIds": [str(branch.id)]})


def prepare_transfer(branch):
    return Call(id=branch.workspace_id, data={"membershipId": str(create_manager(branch).id)})


def prepare_invite(branch):
    body = {"email": "new@example.com", "role": "staff", "branchIds": [str(branch.id)]}
    return Call(id=branch.workspace_id, data=body)


def target_invite(branch):
    return Call(id=create_invite(branch, invite_sent_at=timezone.now() - timedelta(hours=1)).id)


def target_received_invite(branch):
    """Address the invite to the `invited` actor when that actor exists."""
    invitee_email = branch.workspace.memberships.filter(status="invited").values_list("user__email", flat=True).first()
    return Call(id=create_invite(branch, email=invitee_email, invited_by=branch.workspace.owner).id)


INVITE_LIST_STATUSES = allow_workspace_members(200) | {"staff": 403, "other_branch_staff": 403}

ROWS = [
    PermissionRow("GET", "/workspaces/{id}/memberships", allow_workspace_members(200), target_workspace),
    PermissionRow("GET", "/memberships/{id}", allow_branch_members(200), target_member),
    PermissionRow("PATCH", "/memberships/{id}", allow_branch_managers(200), prepare_member_update),
    PermissionRow("DELETE", "/memberships/{id}", allow_branch_managers(204), target_member),
    PermissionRow("POST", "/workspaces/{id}/transfer", allow_owner(200), prepare_transfer),
    PermissionRow("GET", "/workspaces/{id}/invites", INVITE_LIST_STATUSES, target_workspace),
    PermissionRow("POST", "/workspaces/{id}/invites", allow_branch_managers(201), prepare_invite),
    PermissionRow("POST", "/invites/{id}/resend", allow_branch_managers(200), target_invite),
    PermissionRow("DELETE", "/invites/{id}", allow_branch_managers(204), target_invite),
    PermissionRow("GET", "/invites", allow_verified(200), target_received_invite),
    PermissionRow("POST", "/invites/{id}/accept", allow_invitee(200), target_received_invite),
    PermissionRow("POST", "/invites/{id}/decline", allow_invitee(204), target_received_invite),
]
