from django.db.models import QuerySet

from accounts.models import User
from team.access import filter_invites, filter_members
from team.activity import record_team_change
from team.events import publish_access_change, publish_invite_change
from team.services.invites import delete_invites
from workspaces.models import ActivityKind, Branch, Membership


def remove_branch_assignments(branch: Branch, *, actor: User) -> None:
    """Remove `branch` from every member and invite. The caller must hold the workspace's lock.

    A member who has no other branch stays in the team. An invite that has no other branch is revoked.
    """
    branch_invites = list(filter_invites().filter(workspace_id=branch.workspace_id, branch_ids__contains=[branch.id]))
    record_team_change(ActivityKind.INVITE_REVOKED, actor=actor, targets=branch_invites, branch_ids=[branch.id])
    delete_invites([invite for invite in branch_invites if invite.branch_ids == [branch.id]])
    if invites := _remove_branch_id(filter_invites(), branch):
        publish_invite_change(workspace_id=branch.workspace_id, emails=[invite.invite_email for invite in invites])
    if members := _remove_branch_id(filter_members(), branch):
        record_team_change(ActivityKind.MEMBER_UNASSIGNED, actor=actor, targets=members, branch_ids=[branch.id])
        publish_access_change(*members)


def _remove_branch_id(memberships: QuerySet[Membership], branch: Branch) -> list[Membership]:
    assigned = list(memberships.filter(workspace_id=branch.workspace_id, branch_ids__contains=[branch.id]))
    for membership in assigned:
        membership.branch_ids.remove(branch.id)
    Membership.objects.bulk_update(assigned, ["branch_ids"])
    return assigned
