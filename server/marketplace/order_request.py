import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import orjson


@dataclass(frozen=True)
class ItemRequest:
    product_id: UUID
    qty: int
    option_ids: list[UUID]
    note: str | None


@dataclass(frozen=True)
class OrderRequest:
    branch_id: UUID
    customer_first_name: str
    pickup_at: datetime | None
    payment_status: str | None
    items: list[ItemRequest]

    def compute_hash(self) -> str:
        """Hash the validated values, so that key order and whitespace in a retried body do not matter."""
        return hashlib.sha256(orjson.dumps(self)).hexdigest()
