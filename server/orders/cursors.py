from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID


class Cursor(NamedTuple):
    """The sort key of the last order on a page."""

    instant: datetime
    order_id: UUID


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(f"{cursor.instant.isoformat()} {cursor.order_id}".encode()).decode()


def decode_cursor(text: str) -> Cursor:
    """Raise ValueError or OverflowError if `text` did not come from `encode_cursor`."""
    instant, order_id = urlsafe_b64decode(text).decode().split(" ")
    return Cursor(datetime.fromisoformat(instant).astimezone(UTC), UUID(order_id))
