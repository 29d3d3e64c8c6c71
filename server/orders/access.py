from typing import Any, cast
from uuid import UUID

from django.db.models import F, QuerySet

from accounts.models import User
from common.errors import NotFoundError
from orders.models import Order
from workspaces.access import require_branch_access
from workspaces.models import Membership, MembershipStatus

# One row for each active member of the order's workspace, so that one query loads and authorizes an order.
# Built once and cloned by each request, which is cheaper than resolving the join again.
_ORDERS_WITH_MEMBER = (
    Order.objects.alias(
        member_user_id=F("workspace__memberships__user_id"), member_status=F("workspace__memberships__status")
    )
    .annotate(member_role=F("workspace__memberships__role"), member_branch_ids=F("workspace__memberships__branch_ids"))
    .filter(member_status=MembershipStatus.ACTIVE)
)
_LOCKED_ORDERS_WITH_MEMBER = _ORDERS_WITH_MEMBER.select_for_update(of=["self"])


def get_order(order_id: UUID) -> Order:
    """Load an order without authorization. Partner routes use `get_order_for_user`."""
    return _get_or_raise(Order.objects.all(), id=order_id)


def lock_order(order_id: UUID) -> Order:
    """Lock an order without authorization. Partner routes use `lock_order_for_user`."""
    return _get_or_raise(Order.objects.select_for_update(), id=order_id)


def get_order_for_user(*, order_id: UUID, user: User) -> Order:
    return _get_authorized_order(_ORDERS_WITH_MEMBER, order_id=order_id, user=user)


def lock_order_for_user(*, order_id: UUID, user: User) -> Order:
    return _get_authorized_order(_LOCKED_ORDERS_WITH_MEMBER, order_id=order_id, user=user)


def _get_authorized_order(orders: QuerySet[Order], *, order_id: UUID, user: User) -> Order:
    # The model's type does not declare the `member_` annotations.
    order: Any = _get_or_raise(orders, id=order_id, member_user_id=user.id)
    membership = Membership(role=order.member_role, branch_ids=order.member_branch_ids)
    require_branch_access(membership=membership, branch_id=order.branch_id)
    return cast("Order", order)


def _get_or_raise(orders: QuerySet[Order], **conditions: UUID) -> Order:
    try:
        return orders.get(**conditions)
    except Order.DoesNotExist as error:
        raise NotFoundError from error
