"""Builds the API's Order without a DRF serializer, which would dominate the time of a list request.

`orders.serializers.OrderSerializer` describes the same shape for OpenAPI, and a test holds the two together.
"""

from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from django.conf import settings
from django.utils import timezone

from common.time import format_instant
from orders.models import Order
from orders.rules import NO_SHOW_DELAY, is_pin_locked

# Quotes inside JSON strings are escaped, so customer text cannot contain this sequence.
_IMAGE_PATH_START = '"imageUrl": "/'


class OrderRow(NamedTuple):
    """The columns that a list reads. `pickup_pin` and `pickup_token` must never be among them."""

    id: UUID
    code: str
    workspace_id: UUID
    branch_id: UUID
    customer_first_name: str
    items_json: str
    total_qar: Decimal
    payment_status: str
    pickup_at: datetime
    estimated_ready_at: datetime
    status: str
    reject_reason: str
    pin_locked_until: datetime | None
    verified_by_id: UUID | None
    created_at: datetime
    updated_at: datetime


def build_order_payload(order: Order | OrderRow) -> dict[str, Any]:
    return {
        "id": order.id,
        "code": order.code,
        "workspaceId": order.workspace_id,
        "branchId": order.branch_id,
        "customerFirstName": order.customer_first_name,
        "items": _embed_items(order.items_json),
        "totalQar": f"{order.total_qar:.2f}",
        "paymentStatus": order.payment_status or None,
        "pickupAt": format_instant(order.pickup_at),
        "estimatedReadyAt": format_instant(order.estimated_ready_at),
        "noShowAllowedAt": format_instant(order.pickup_at + NO_SHOW_DELAY),
        "status": order.status,
        "rejectReason": order.reject_reason or None,
        "pinLockedUntil": _format_active_lock(order.pin_locked_until),
        "verifiedBy": order.verified_by_id,
        "createdAt": format_instant(order.created_at),
        "updatedAt": format_instant(order.updated_at),
    }


def _embed_items(items_json: str) -> orjson.Fragment:
    """Pass the stored JSON text through without decoding it, with its image paths made absolute."""
    return orjson.Fragment(items_json.replace(_IMAGE_PATH_START, f'"imageUrl": "{settings.PUBLIC_URL}/'))


def _format_active_lock(pin_locked_until: datetime | None) -> str | None:
    if pin_locked_until and is_pin_locked(pin_locked_until, timezone.now()):
        return format_instant(pin_locked_until)
    return None
