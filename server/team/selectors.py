from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from common.errors import PermissionDeniedError
from team import rules
from team.access import filter_invites, filter_members, get_target
from team.limits import INVITE_RESEND_COOLDOWN
from workspaces.access import get_membership
from workspaces.models import Branch, Membership, Role

# What `team.payloads.build_membership_payload` reads.
_LISTED_MEMBER_FIELDS = [
    *("workspace_id", "role", "branch_ids", "status", "created_at"),
    *("user__display_name", "user__photo", "user__email"),
]


@dataclass(frozen=True)
class TeamEntry:
    """A member or an invite, reduced to what `caller` may see."""

    caller: Membership
    target: Membership

    @property
    def branch_ids(self) -> list[UUID]:
        return rules.list_shared_branch_ids(self.caller, self.target)

    @property
    def can_edit(self) -> bool:
        return rules.can_edit(self.caller, self.target)

    @property
    def member_email(self) -> str | None:
        return self.target.user.email if self.target.user and self.caller.role != Role.STAFF else None

    @property
    def resend_at(self) -> datetime:
        return self.target.invite_sent_at + INVITE_RESEND_COOLDOWN


@dataclass(frozen=True)
class ReceivedInvite:
    invite: Membership
    branches: list[Branch]


def list_members(*, user: User, workspace_id: UUID) -> list[TeamEntry]:
    members = filter_members().only(*_LISTED_MEMBER_FIELDS)
    return _list_visible_entries(get_membership(user=user, workspace_id=workspace_id), members)


def get_member(*, user: User, membership_id: UUID) -> TeamEntry:
    member = get_target(filter_members(), membership_id)
    caller = get_membership(user=user, workspace_id=member.workspace_id)
    if not rules.can_view(caller, member):
        raise PermissionDeniedError
    return TeamEntry(caller, member)


def list_managers(workspace_id: UUID) -> list[Membership]:
    return list(filter_members().filter(workspace_id=workspace_id, role=Role.MANAGER).order_by("created_at", "id"))


def list_workspace_invites(*, user: User, workspace_id: UUID) -> list[TeamEntry]:
    caller = get_membership(user=user, workspace_id=workspace_id)
    if caller.role == Role.STAFF:
        raise PermissionDeniedError
    return _list_visible_entries(caller, filter_invites())


def list_received_invites(*, user: User) -> list[ReceivedInvite]:
    invites = list(
        filter_invites()
        .filter(invite_email=user.email)
        .select_related("workspace", "invited_by")
        .order_by("created_at", "id")
    )
    branch_ids = [branch_id for invite in invites for branch_id in invite.branch_ids]
    branches = Branch.objects.filter(archived=False).only("name_en", "name_ar").in_bulk(branch_ids)
    return [
        ReceivedInvite(invite, [branches[branch_id] for branch_id in invite.branch_ids if branch_id in branches])
        for invite in invites
    ]


def _list_visible_entries(caller: Membership, targets: QuerySet[Membership]) -> list[TeamEntry]:
    targets = targets.filter(rules.build_visibility_filter(caller), workspace_id=caller.workspace_id)
    return [TeamEntry(caller, target) for target in targets.order_by("created_at", "id")]
