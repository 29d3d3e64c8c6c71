from collections.abc import Mapping
from datetime import date
from uuid import UUID

from menu.models import DailySales


def add_daily_sales(*, branch_id: UUID, day: date, quantities: Mapping[UUID, int]) -> None:
    """Add `quantities`, keyed by product id, to the sold counts.

    Call it last in its transaction: the rows stay locked until the commit, and a branch's orders share them.
    """
    # The upsert changes no existing value: it creates the missing rows, and locks and returns all of them.
    # Locking in product order prevents a deadlock between orders that share products.
    rows = DailySales.objects.bulk_create(
        [DailySales(product_id=product_id, branch_id=branch_id, date=day) for product_id in sorted(quantities)],
        update_conflicts=True,
        unique_fields=["branch", "date", "product"],
        update_fields=["date"],
    )
    for row in rows:
        row.quantity += quantities[row.product_id]
    # Equivalent to `bulk_update`, whose CASE expression takes longer to compile than this upsert.
    DailySales.objects.bulk_create(rows, update_conflicts=True, unique_fields=["id"], update_fields=["quantity"])
