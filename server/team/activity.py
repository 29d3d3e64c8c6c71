"""The activity entries of members and invites. Each concerns the branches whose team it changed."""

from collections.abc import Collection
from uuid import UUID

from accounts.models import User
from workspaces.activity import record_activity
from workspaces.models import ActivityEntry, ActivityKind, Membership


def record_team_change(
    kind: ActivityKind, *, actor: User, targets: list[Membership], branch_ids: Collection[UUID]
) -> None:
    """Write one entry for each of `targets`, which are members or invites of one workspace."""
    entries = [
        ActivityEntry(kind=kind, member_id=target.user_id, invite_email=target.invite_email, role=target.role)
        for target in targets
    ]
    if entries:
        record_activity(actor=actor, workspace_id=targets[0].workspace_id, entries=entries, branch_ids=branch_ids)


def record_access_change(*, actor: User, member: Membership, old_role: str, old_branch_ids: list[UUID]) -> None:
    if removed_ids := set(old_branch_ids) - set(member.branch_ids):
        record_team_change(ActivityKind.MEMBER_UNASSIGNED, actor=actor, targets=[member], branch_ids=removed_ids)
    if added_ids := set(member.branch_ids) - set(old_branch_ids):
        record_team_change(ActivityKind.MEMBER_ASSIGNED, actor=actor, targets=[member], branch_ids=added_ids)
    if member.role != old_role:
        record_team_change(ActivityKind.ROLE_CHANGED, actor=actor, targets=[member], branch_ids=member.branch_ids)
