from common.events import get_branch_group, publish_event
from orders.models import Order
from orders.payloads import build_order_payload
from webhooks.services import queue_webhook


def publish_order_created(order: Order) -> None:
    _publish_order(order, stream_event_name="order.created")


def publish_order_updated(order: Order) -> None:
    _publish_order(order, stream_event_name="order.updated")


def _publish_order(order: Order, *, stream_event_name: str) -> None:
    """Notify the branch's streams and the marketplace. Call it in the transaction that changes `order`."""
    payload = build_order_payload(order)
    publish_event(group=get_branch_group(order.branch_id), name=stream_event_name, data=payload)
    queue_webhook(event_type="order.updated", occurred_at=order.updated_at, data=payload)
