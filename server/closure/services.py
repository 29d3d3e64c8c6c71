from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.access import lock_user
from accounts.models import User
from accounts.services import anonymize_user
from activity.services import erase_invite_email
from closure.errors import BranchHasOpenOrdersError, HasOpenOrdersError, LastBranchError, OwnsWorkspaceError
from common.errors import PermissionDeniedError
from orders.models import IS_OPEN
from team.access import filter_invites, filter_members
from team.events import publish_access_change
from team.services.assignments import remove_branch_assignments
from team.services.invites import delete_invites
from team.services.members import end_membership
from workspaces.access import (
    filter_accessible_branches,
    filter_active_memberships,
    lock_branch_for_member,
    lock_workspace_for_owner,
)
from workspaces.events import Resource, publish_resource_change
from workspaces.models import Role, Workspace, WorkspaceStatus
from workspaces.selectors import find_owned_workspace


@transaction.atomic
def archive_branch(*, user: User, branch_id: UUID) -> None:
    """Permanent. The branch remains as a row, for its past orders."""
    # The workspace's lock keeps the branch count valid, and the branch's lock keeps intake out.
    membership, branch = lock_branch_for_member(user=user, branch_id=branch_id)
    if membership.role != Role.OWNER:
        raise PermissionDeniedError
    if not filter_accessible_branches([membership]).exclude(id=branch.id).exists():
        raise LastBranchError
    if branch.orders.filter(IS_OPEN).exists():
        raise BranchHasOpenOrdersError
    branch.archived = True
    branch.save(update_fields=["archived"])
    publish_resource_change(workspace_id=branch.workspace_id, resource=Resource.BRANCHES)
    remove_branch_assignments(branch, actor=user)


@transaction.atomic
def close_workspace(*, user: User, workspace_id: UUID) -> None:
    """Permanent. The workspace, its branches and its menu remain as rows, for the marketplace's past orders."""
    workspace = lock_workspace_for_owner(user=user, workspace_id=workspace_id).workspace
    # Intake holds its branch's lock until it commits, so the check below sees every order in flight.
    # Intake that waits for the lock reads the branch again and finds it archived.
    branches = list(workspace.branches.select_for_update(no_key=True).order_by("id"))
    if workspace.orders.filter(IS_OPEN).exists():
        raise HasOpenOrdersError
    workspace.branches.filter(id__in=[branch.id for branch in branches]).update(archived=True)
    workspace.status, workspace.closed_at = WorkspaceStatus.SUSPENDED, timezone.now()
    workspace.save(update_fields=["status", "closed_at"])
    publish_access_change(*filter_members().filter(workspace=workspace))
    delete_invites(list(filter_invites().filter(workspace=workspace)))
    workspace.memberships.all().delete()
    workspace.activity_entries.all().delete()


@transaction.atomic
def delete_account(*, user: User) -> None:
    user = lock_user(user.id)
    if find_owned_workspace(user):
        raise OwnsWorkspaceError
    memberships = filter_active_memberships(user)
    received_invites = filter_invites().filter(invite_email=user.email)
    workspace_ids = memberships.values("workspace_id").union(received_invites.values("workspace_id"))
    workspaces = Workspace.objects.filter(id__in=workspace_ids)
    locked_workspaces = list(workspaces.select_for_update(no_key=True).order_by("id"))
    for membership in memberships.filter(workspace__in=locked_workspaces):
        end_membership(membership, actor=user)
    for invite in received_invites.filter(workspace__in=locked_workspaces):
        delete_invites([invite])
    erase_invite_email(user.email)
    anonymize_user(user)
