from datetime import datetime, timedelta

from common.time import truncate_to_milliseconds
from orders.models import Order, OrderStatus

MAX_PIN_ATTEMPTS = 5
PIN_LOCK_DURATION = timedelta(minutes=10)
NO_SHOW_DELAY = timedelta(minutes=60)
# At most NO_SHOW_DELAY, so that a customer who arrives at the announced time is never a no-show.
MAX_TOTAL_DELAY_MINUTES = 60
DELAYABLE_STATUSES = {OrderStatus.ACCEPTED, OrderStatus.PREPARING}

# `picked_up` is reached only through verification, and `cancelled` only through the marketplace.
STAFF_TRANSITIONS = {
    (OrderStatus.NEW, OrderStatus.ACCEPTED),
    (OrderStatus.NEW, OrderStatus.REJECTED),
    (OrderStatus.ACCEPTED, OrderStatus.PREPARING),
    (OrderStatus.PREPARING, OrderStatus.READY),
    (OrderStatus.READY, OrderStatus.NO_SHOW),
}


def is_transition_allowed(order: Order, status: OrderStatus, now: datetime) -> bool:
    if status == OrderStatus.NO_SHOW and now < order.pickup_at + NO_SHOW_DELAY:
        return False
    return (order.status, status) in STAFF_TRANSITIONS


def compute_next_version(order: Order, now: datetime) -> datetime:
    """Return the next `updated_at`, which increases even within one millisecond or after a clock step backwards."""
    return max(truncate_to_milliseconds(now), order.updated_at + timedelta(milliseconds=1))


def is_pin_locked(pin_locked_until: datetime | None, now: datetime) -> bool:
    return pin_locked_until is not None and now < pin_locked_until
