"""An invite is a Membership with status `invited`. Only the verified account with its address can reach it."""

from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from common.errors import NotFoundError, PermissionDeniedError
from team.errors import UNKNOWN_BRANCH
from team.rules import can_edit, can_grant
from workspaces.access import lock_workspace, lock_workspace_for_member
from workspaces.errors import FieldError
from workspaces.models import Branch, Membership, MembershipStatus


def filter_members() -> QuerySet[Membership]:
    return Membership.objects.filter(status=MembershipStatus.ACTIVE).select_related("user")


def filter_invites() -> QuerySet[Membership]:
    return Membership.objects.filter(status=MembershipStatus.INVITED)


def get_target(targets: QuerySet[Membership], target_id: UUID) -> Membership:
    try:
        return targets.get(id=target_id)
    except Membership.DoesNotExist as error:
        raise NotFoundError from error


def lock_target(*, user: User, targets: QuerySet[Membership], target_id: UUID) -> tuple[Membership, Membership]:
    """Return the caller's membership and the target, both read under the workspace's lock."""
    caller = lock_workspace_for_member(user=user, workspace_id=get_target(targets, target_id).workspace_id)
    return caller, get_target(targets, target_id)


def lock_received_invite(*, user: User, invite_id: UUID) -> Membership:
    invites = filter_invites().filter(invite_email=user.email)
    lock_workspace(get_target(invites, invite_id).workspace_id)
    return get_target(invites, invite_id)


def require_editable(caller: Membership, target: Membership) -> None:
    if not can_edit(caller, target):
        raise PermissionDeniedError


def require_grantable(caller: Membership, *, role: str, branch_ids: list[UUID]) -> None:
    """`branch_ids` must have no duplicates."""
    branches = Branch.objects.filter(workspace_id=caller.workspace_id, id__in=branch_ids, archived=False)
    if branches.count() != len(branch_ids):
        raise FieldError("branchIds", UNKNOWN_BRANCH)
    if not can_grant(caller, role=role, branch_ids=branch_ids):
        raise PermissionDeniedError
