from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from common.errors import NotFoundError
from orders.models import Order
from workspaces.access import require_branch_access


def get_order(order_id: UUID) -> Order:
    """Load an order without authorization. Partner routes use `get_order_for_user`."""
    return _get_or_raise(Order.objects.all(), order_id)


def lock_order(order_id: UUID) -> Order:
    """Lock an order without authorization. Partner routes use `lock_order_for_user`."""
    return _get_or_raise(Order.objects.select_for_update(), order_id)


def get_order_for_user(*, order_id: UUID, user: User) -> Order:
    order = get_order(order_id)
    require_branch_access(user=user, workspace_id=order.workspace_id, branch_id=order.branch_id)
    return order


def lock_order_for_user(*, order_id: UUID, user: User) -> Order:
    order = lock_order(order_id)
    require_branch_access(user=user, workspace_id=order.workspace_id, branch_id=order.branch_id)
    return order


def _get_or_raise(orders: QuerySet[Order], order_id: UUID) -> Order:
    try:
        return orders.get(id=order_id)
    except Order.DoesNotExist as error:
        raise NotFoundError from error
