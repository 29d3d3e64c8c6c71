"""Every tenant object is authorized through these functions, against the database, on each request.

An object of another workspace is 404. An unassigned branch of the caller's own workspace is 403.
"""

from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import User
from common.errors import NotFoundError, PermissionDeniedError
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace

_ACTIVE_MEMBERSHIPS = Membership.objects.filter(status=MembershipStatus.ACTIVE)
# Every order list reads these. Built once and without model instances, the query takes less CPU.
_ACCESS_ROWS = _ACTIVE_MEMBERSHIPS.values_list("workspace_id", "role", "branch_ids")


class BranchScope(NamedTuple):
    """One branch, or every branch of the workspace when `branch_id` is None."""

    workspace_id: UUID
    branch_id: UUID | None


def filter_active_memberships(user: User) -> QuerySet[Membership]:
    return _ACTIVE_MEMBERSHIPS.filter(user_id=user.id)


def get_membership(*, user: User, workspace_id: UUID) -> Membership:
    try:
        return filter_active_memberships(user).get(workspace_id=workspace_id)
    except Membership.DoesNotExist as error:
        raise NotFoundError from error


def lock_workspace(workspace_id: UUID) -> Workspace:
    """Lock an open workspace without authorization. Every write to its profile, branches or team holds it.

    Lock order: user, workspaces by id, branches by id.
    """
    # `no_key` lets intake insert orders that reference the workspace meanwhile.
    try:
        return Workspace.objects.select_for_update(no_key=True).get(id=workspace_id, closed_at=None)
    except Workspace.DoesNotExist as error:
        raise NotFoundError from error


def lock_workspace_for_member(*, user: User, workspace_id: UUID) -> Membership:
    """The membership is read after the lock, so it cannot change before the transaction ends."""
    workspace = lock_workspace(workspace_id)
    membership = get_membership(user=user, workspace_id=workspace_id)
    membership.workspace = workspace
    return membership


def lock_workspace_for_owner(*, user: User, workspace_id: UUID) -> Membership:
    membership = lock_workspace_for_member(user=user, workspace_id=workspace_id)
    if membership.role != Role.OWNER:
        raise PermissionDeniedError
    return membership


def require_branch_access(*, membership: Membership, branch_id: UUID) -> None:
    """`branch_id` must belong to the workspace of `membership`."""
    if not membership.can_access_branch(branch_id):
        raise PermissionDeniedError


def get_branch_for_user(*, user: User, branch_id: UUID) -> Branch:
    branch = _get_branch(Branch.objects.all(), branch_id)
    require_branch_access(membership=get_membership(user=user, workspace_id=branch.workspace_id), branch_id=branch.id)
    return branch


def lock_branch_for_member(*, user: User, branch_id: UUID) -> tuple[Membership, Branch]:
    """Lock the workspace and then the branch. Intake holds the same branch lock until it commits."""
    workspace_id = _get_branch(Branch.objects.all(), branch_id).workspace_id
    membership = lock_workspace_for_member(user=user, workspace_id=workspace_id)
    require_branch_access(membership=membership, branch_id=branch_id)
    return membership, _get_branch(Branch.objects.select_for_update(no_key=True), branch_id)


def filter_accessible_branches(memberships: list[Membership]) -> QuerySet[Branch]:
    owned_workspace_ids = [membership.workspace_id for membership in memberships if membership.role == Role.OWNER]
    assigned_branch_ids = [branch_id for membership in memberships for branch_id in membership.branch_ids]
    return Branch.objects.filter(
        Q(workspace_id__in=owned_workspace_ids) | Q(id__in=assigned_branch_ids), archived=False
    )


def list_branch_scopes(*, user: User, workspace_id: UUID | None, branch_id: UUID | None) -> list[BranchScope]:
    """Return what the user may read, narrowed by the given ids. Archived branches are included for their history."""
    conditions = {"user_id": user.id, "workspace_id": workspace_id, "workspace__branches": branch_id}
    rows = list(_ACCESS_ROWS.filter(**{name: value for name, value in conditions.items() if value}))
    if (workspace_id or branch_id) and not rows:
        raise NotFoundError
    scopes = [scope for row in rows for scope in _list_membership_scopes(*row)]
    if branch_id is None:
        return scopes
    for scope in scopes:
        if scope.branch_id in (None, branch_id):
            return [BranchScope(scope.workspace_id, branch_id)]
    raise PermissionDeniedError


def _get_branch(branches: QuerySet[Branch], branch_id: UUID) -> Branch:
    try:
        return branches.get(id=branch_id, archived=False)
    except Branch.DoesNotExist as error:
        raise NotFoundError from error


def _list_membership_scopes(workspace_id: UUID, role: str, branch_ids: list[UUID]) -> list[BranchScope]:
    if role == Role.OWNER:
        return [BranchScope(workspace_id, None)]
    return [BranchScope(workspace_id, branch_id) for branch_id in branch_ids]
