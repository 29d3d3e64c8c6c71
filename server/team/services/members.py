from uuid import UUID

from django.db import transaction

from accounts.access import lock_user
from accounts.models import User
from team.access import filter_invites, filter_members, lock_target, require_editable, require_grantable
from team.activity import record_access_change, record_team_change
from team.errors import NOT_A_MANAGER, ManagerOwnsWorkspaceError
from team.events import publish_access_change
from team.rules import can_grant, list_hidden_branch_ids
from team.selectors import TeamEntry
from team.services.invites import delete_invites
from workspaces.access import filter_accessible_branches, lock_workspace_for_owner
from workspaces.errors import FieldError
from workspaces.events import Resource, publish_resource_change
from workspaces.models import ActivityKind, Membership, MembershipStatus, Role
from workspaces.selectors import find_owned_workspace


@transaction.atomic
def update_member(
    *, user: User, membership_id: UUID, role: Role | None = None, branch_ids: list[UUID] | None = None
) -> TeamEntry:
    caller, member = lock_target(user=user, targets=filter_members(), target_id=membership_id)
    require_editable(caller, member)
    new_role = role or member.role
    require_grantable(caller, role=new_role, branch_ids=branch_ids or [])
    new_branch_ids = list_hidden_branch_ids(caller, member) + branch_ids if branch_ids else member.branch_ids
    if (new_role, set(new_branch_ids)) != (member.role, set(member.branch_ids)):
        _change_access(member, actor=user, role=new_role, branch_ids=new_branch_ids)
    return TeamEntry(caller, member)


@transaction.atomic
def remove_member(*, user: User, membership_id: UUID) -> None:
    caller, member = lock_target(user=user, targets=filter_members(), target_id=membership_id)
    is_leaving = member.id == caller.id and caller.role != Role.OWNER
    if not is_leaving:
        require_editable(caller, member)
    if remaining_branch_ids := list_hidden_branch_ids(caller, member):
        _change_access(member, actor=user, role=member.role, branch_ids=remaining_branch_ids)
    else:
        end_membership(member, actor=user)


def end_membership(member: Membership, *, actor: User) -> None:
    """The caller must hold the workspace's lock, and `member` must not be the owner."""
    kind = ActivityKind.MEMBER_LEFT if member.user_id == actor.id else ActivityKind.MEMBER_REMOVED
    record_team_change(kind, actor=actor, targets=[member], branch_ids=member.branch_ids)
    member.status, member.branch_ids = MembershipStatus.REMOVED, []
    _save_access(member, actor=actor)


@transaction.atomic
def transfer_ownership(*, user: User, workspace_id: UUID, membership_id: UUID) -> Membership:
    """Return the former owner's membership, which becomes that of a manager of every branch."""
    managers = filter_members().filter(id=membership_id, workspace_id=workspace_id, role=Role.MANAGER)
    # The user's lock comes first. It stops the manager from creating or receiving a second workspace meanwhile.
    if manager_user_id := managers.values_list("user", flat=True).first():
        lock_user(manager_user_id)
    owner = lock_workspace_for_owner(user=user, workspace_id=workspace_id)
    manager = managers.filter(user=manager_user_id).first()
    if manager is None or manager.user is None:
        raise FieldError("membershipId", NOT_A_MANAGER)
    if find_owned_workspace(manager.user):
        raise ManagerOwnsWorkspaceError

    owner.branch_ids = list(filter_accessible_branches([owner]).order_by("created_at").values_list("id", flat=True))
    owner.role = Role.MANAGER
    owner.save(update_fields=["role", "branch_ids"])
    manager.role, manager.branch_ids = Role.OWNER, []
    manager.save(update_fields=["role", "branch_ids"])
    owner.workspace.owner = manager.user
    owner.workspace.save(update_fields=["owner"])
    record_team_change(ActivityKind.OWNERSHIP_TRANSFERRED, actor=user, targets=[manager], branch_ids=[])
    publish_access_change(owner, manager)
    publish_resource_change(workspace_id=workspace_id, resource=Resource.WORKSPACE)
    return owner


def _change_access(member: Membership, *, actor: User, role: str, branch_ids: list[UUID]) -> None:
    old_role, old_branch_ids = member.role, member.branch_ids
    member.role, member.branch_ids = role, branch_ids
    record_access_change(actor=actor, member=member, old_role=old_role, old_branch_ids=old_branch_ids)
    _save_access(member, actor=actor)


def _save_access(member: Membership, *, actor: User) -> None:
    member.save(update_fields=["role", "branch_ids", "status"])
    publish_access_change(member)
    # An invite must not outlive its sender's right to send it.
    sent_invites = filter_invites().filter(workspace_id=member.workspace_id, invited_by=member.user_id)
    revoked_invites = [
        invite for invite in sent_invites if not can_grant(member, role=invite.role, branch_ids=invite.branch_ids)
    ]
    for invite in revoked_invites:
        record_team_change(ActivityKind.INVITE_REVOKED, actor=actor, targets=[invite], branch_ids=invite.branch_ids)
    delete_invites(revoked_invites)
