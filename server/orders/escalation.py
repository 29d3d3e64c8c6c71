"""Mails a branch's owner and managers about unanswered orders, for the case that no phone sounds the alarm."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from mail.services import queue_mail
from orders.mails import build_escalation_mail
from orders.models import AWAITS_ESCALATION, Order
from workspaces.models import Branch, Membership, MembershipStatus, Role

ESCALATION_DELAY = timedelta(minutes=3)
ESCALATION_COOLDOWN = timedelta(minutes=15)


def list_branch_ids_to_escalate() -> list[UUID]:
    now = timezone.now()
    branches = _filter_branches_past_cooldown(now).filter(id__in=_filter_overdue_orders(now).values("branch_id"))
    return list(branches.values_list("id", flat=True))


@transaction.atomic
def escalate_branch_orders(branch_id: UUID) -> None:
    """Report the branch's overdue orders in one mail per recipient, unless another worker has just done so."""
    now = timezone.now()
    # PostgreSQL evaluates the cooldown again after waiting for the lock.
    branch = _filter_branches_past_cooldown(now).select_for_update(no_key=True).filter(id=branch_id).first()
    if branch is None:
        return
    orders = list(_filter_overdue_orders(now).filter(branch=branch).select_for_update().order_by("created_at", "id"))
    if not orders:
        return
    Order.objects.filter(id__in=[order.id for order in orders]).update(escalated_at=now)
    branch.last_escalated_at = now
    branch.save(update_fields=["last_escalated_at"])
    for user in _list_recipients(branch):
        content = build_escalation_mail(display_name=user.display_name, branch=branch, orders=orders)
        queue_mail(recipient=user.email, language=user.locale, content=content)


def _filter_overdue_orders(now: datetime) -> QuerySet[Order]:
    return Order.objects.filter(AWAITS_ESCALATION, created_at__lte=now - ESCALATION_DELAY)


def _filter_branches_past_cooldown(now: datetime) -> QuerySet[Branch]:
    return Branch.objects.filter(Q(last_escalated_at=None) | Q(last_escalated_at__lte=now - ESCALATION_COOLDOWN))


def _list_recipients(branch: Branch) -> list[User]:
    memberships = Membership.objects.filter(
        Q(role=Role.OWNER) | Q(role=Role.MANAGER, branch_ids__contains=[branch.id]),
        workspace_id=branch.workspace_id,
        status=MembershipStatus.ACTIVE,
    )
    return list(User.objects.filter(id__in=memberships.values("user_id")))
