"""Who may see and change whom. `caller` is active; `target` is a member or an invite of the same workspace."""

from uuid import UUID

from django.db.models import Q

from workspaces.models import Membership, Role


def list_shared_branch_ids(caller: Membership, target: Membership) -> list[UUID]:
    return [branch_id for branch_id in target.branch_ids if caller.can_access_branch(branch_id)]


def list_hidden_branch_ids(caller: Membership, target: Membership) -> list[UUID]:
    """Return the assignments that `caller` cannot see, which every change by `caller` preserves."""
    return [branch_id for branch_id in target.branch_ids if not caller.can_access_branch(branch_id)]


def can_view(caller: Membership, target: Membership) -> bool:
    """A member without a branch is visible only to the owner and to that member."""
    if Role.OWNER in (caller.role, target.role) or target.id == caller.id:
        return True
    return bool(list_shared_branch_ids(caller, target))


def build_visibility_filter(caller: Membership) -> Q:
    """`can_view` as a query condition."""
    if caller.role == Role.OWNER:
        return Q()
    return Q(role=Role.OWNER) | Q(id=caller.id) | Q(branch_ids__overlap=caller.branch_ids)


def can_manage_role(caller: Membership, role: str) -> bool:
    if caller.role == Role.OWNER:
        return role != Role.OWNER
    return caller.role == Role.MANAGER and role == Role.STAFF


def can_edit(caller: Membership, target: Membership) -> bool:
    return can_manage_role(caller, target.role) and can_view(caller, target)


def can_grant(caller: Membership, *, role: str, branch_ids: list[UUID]) -> bool:
    return can_manage_role(caller, role) and all(caller.can_access_branch(branch_id) for branch_id in branch_ids)
