from datetime import timedelta

from menu.tests.factories import ProductFactory
from orders.models import FIRST_ORDER_NUMBER, Order
from orders.tests.factories import OrderFactory
from workspaces.tests.schedules import parse_qatar_time

NOON = parse_qatar_time("14 12:00")


def create_done_order(branch, finished_at=NOON, *, status="picked_up", **fields):
    """The order is placed 30 minutes before `finished_at`, for pickup 15 minutes later."""
    created_at = finished_at - timedelta(minutes=30)
    return OrderFactory(branch=branch, status=status, created_at=created_at, updated_at=finished_at, **fields)


def add_history_entry(order, status, *, after_seconds, **fields):
    order.history.create(status=status, created_at=order.created_at + timedelta(seconds=after_seconds), **fields)


def create_many_orders(branch, count, finished_at=NOON):
    product = ProductFactory(workspace=branch.workspace)
    first_number = FIRST_ORDER_NUMBER + branch.orders.count()
    return Order.objects.bulk_create(
        OrderFactory.build(branch=branch, product=product, number=number, status="picked_up", created_at=finished_at)
        for number in range(first_number, first_number + count)
    )
