from collections.abc import Mapping
from datetime import date
from uuid import UUID

from django.db.models import Case, F, When

from menu.models import DailySales
from menu.selectors import has_daily_limit
from workspaces.events import Resource, publish_resource_change


def add_daily_sales(*, workspace_id: UUID, branch_id: UUID, day: date, quantities: Mapping[UUID, int]) -> None:
    """Add `quantities`, keyed by product id, to the sold counts.

    Call it last in its transaction: the rows stay locked until the commit, and a branch's orders share them.
    """
    product_ids = sorted(quantities)
    if has_daily_limit(product_ids):
        publish_resource_change(workspace_id=workspace_id, resource=Resource.MENU)

    rows = [DailySales(product_id=product_id, branch_id=branch_id, date=day) for product_id in product_ids]
    DailySales.objects.bulk_create(rows, ignore_conflicts=True)
    # Locking in product order prevents a deadlock between orders that share products.
    locked_rows = (
        DailySales.objects.filter(branch_id=branch_id, date=day, product_id__in=product_ids)
        .order_by("product_id")
        .select_for_update()
    )
    increment = Case(*(When(product_id=product_id, then=quantities[product_id]) for product_id in product_ids))
    DailySales.objects.filter(id__in=locked_rows.values("id")).update(quantity=F("quantity") + increment)
