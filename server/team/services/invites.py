from uuid import UUID

from django.db import transaction
from django.db.models import Count, Q
from django.utils import timezone

from accounts.access import lock_user
from accounts.models import User
from common.errors import TooManyRequestsError
from common.rate_limits import consume_rate_limit
from mail.services import queue_mail
from team.access import (
    filter_invites,
    filter_members,
    lock_received_invite,
    lock_target,
    require_editable,
    require_grantable,
)
from team.activity import record_team_change
from team.errors import ALREADY_INVITED, ALREADY_MEMBER, InviteLimitError, MemberLimitError
from team.events import publish_access_change, publish_invite_change
from team.limits import MAX_MEMBER_COUNT, MAX_PENDING_INVITE_COUNT
from team.mails import build_invite_mail
from team.rules import list_hidden_branch_ids, list_shared_branch_ids
from team.selectors import TeamEntry
from workspaces.access import lock_workspace_for_member
from workspaces.errors import FieldError
from workspaces.models import ActivityKind, Membership, MembershipStatus, Role


@transaction.atomic
def create_invite(*, user: User, workspace_id: UUID, email: str, role: Role, branch_ids: list[UUID]) -> TeamEntry:
    email = email.lower()
    caller = lock_workspace_for_member(user=user, workspace_id=workspace_id)
    require_grantable(caller, role=role, branch_ids=branch_ids)
    _require_new_address(workspace_id=workspace_id, email=email)
    _require_capacity(workspace_id)
    invite = Membership(
        workspace=caller.workspace,
        role=role,
        branch_ids=branch_ids,
        status=MembershipStatus.INVITED,
        invite_email=email,
        invited_by=user,
    )
    _send_invite(invite, sender=user)
    record_team_change(ActivityKind.INVITE_SENT, actor=user, targets=[invite], branch_ids=branch_ids)
    return TeamEntry(caller, invite)


@transaction.atomic
def resend_invite(*, user: User, invite_id: UUID) -> TeamEntry:
    caller, invite = lock_target(user=user, targets=filter_invites(), target_id=invite_id)
    require_editable(caller, invite)
    entry = TeamEntry(caller, invite)
    if timezone.now() < entry.resend_at:
        raise TooManyRequestsError(retry_at=entry.resend_at)
    _send_invite(invite, sender=user)
    return entry


@transaction.atomic
def revoke_invite(*, user: User, invite_id: UUID) -> None:
    caller, invite = lock_target(user=user, targets=filter_invites(), target_id=invite_id)
    require_editable(caller, invite)
    revoked_branch_ids = list_shared_branch_ids(caller, invite)
    record_team_change(ActivityKind.INVITE_REVOKED, actor=user, targets=[invite], branch_ids=revoked_branch_ids)
    if remaining_branch_ids := list_hidden_branch_ids(caller, invite):
        invite.branch_ids = remaining_branch_ids
        invite.save(update_fields=["branch_ids"])
        publish_invite_change(workspace_id=invite.workspace_id, emails=[invite.invite_email])
    else:
        delete_invites([invite])


@transaction.atomic
def accept_invite(*, user: User, invite_id: UUID) -> Membership:
    # The locked row's address matches no invite if the account was deleted meanwhile.
    membership = lock_received_invite(user=lock_user(user.id), invite_id=invite_id)
    membership.user = user
    membership.status = MembershipStatus.ACTIVE
    membership.invite_email = ""
    membership.created_at = timezone.now()
    membership.save(update_fields=["user", "status", "invite_email", "created_at"])
    record_team_change(ActivityKind.MEMBER_JOINED, actor=user, targets=[membership], branch_ids=membership.branch_ids)
    publish_access_change(membership)
    return membership


@transaction.atomic
def decline_invite(*, user: User, invite_id: UUID) -> None:
    invite = lock_received_invite(user=lock_user(user.id), invite_id=invite_id)
    record_team_change(ActivityKind.INVITE_DECLINED, actor=user, targets=[invite], branch_ids=invite.branch_ids)
    delete_invites([invite])


def delete_invites(invites: list[Membership]) -> None:
    """`invites` must share one workspace, whose lock the caller holds."""
    if invites:
        filter_invites().filter(id__in=[invite.id for invite in invites]).delete()
        publish_invite_change(workspace_id=invites[0].workspace_id, emails=[invite.invite_email for invite in invites])


def _require_new_address(*, workspace_id: UUID, email: str) -> None:
    if filter_members().filter(workspace_id=workspace_id, user__email=email).exists():
        raise FieldError("email", ALREADY_MEMBER)
    if filter_invites().filter(workspace_id=workspace_id, invite_email=email).exists():
        raise FieldError("email", ALREADY_INVITED)


def _require_capacity(workspace_id: UUID) -> None:
    counts = Membership.objects.filter(workspace_id=workspace_id).aggregate(
        members=Count("id", filter=Q(status=MembershipStatus.ACTIVE)),
        invites=Count("id", filter=Q(status=MembershipStatus.INVITED)),
    )
    if counts["members"] + counts["invites"] >= MAX_MEMBER_COUNT:
        raise MemberLimitError
    if counts["invites"] >= MAX_PENDING_INVITE_COUNT:
        raise InviteLimitError


def _send_invite(invite: Membership, *, sender: User) -> None:
    consume_rate_limit("invite_mail", subject=str(sender.id))
    invite.invite_sent_at = timezone.now()
    invite.save()
    recipient_locale = User.objects.filter(email=invite.invite_email).values_list("locale", flat=True).first()
    queue_mail(
        recipient=invite.invite_email,
        language=recipient_locale or sender.locale,
        content=build_invite_mail(invite, sender=sender),
    )
    publish_invite_change(workspace_id=invite.workspace_id, emails=[invite.invite_email])
