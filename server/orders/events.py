from common.events import get_branch_group, publish_event
from orders.models import Order
from orders.payloads import build_order_payload


def publish_order_created(order: Order) -> None:
    publish_event(group=get_branch_group(order.branch_id), name="order.created", data=build_order_payload(order))


def publish_order_updated(order: Order) -> None:
    publish_event(group=get_branch_group(order.branch_id), name="order.updated", data=build_order_payload(order))
