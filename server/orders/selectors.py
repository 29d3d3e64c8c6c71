import re
from collections import Counter
from datetime import date, datetime
from functools import reduce
from operator import or_
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet, TextField
from django.db.models.functions import Cast

from common.digits import normalize_digits
from common.time import get_qatar_day_range, get_qatar_day_start
from orders.columns import InstantColumn
from orders.cursors import Cursor
from orders.models import FIRST_ORDER_NUMBER, IS_DONE, IS_OPEN, Order, OrderHistoryEntry, OrderStatus
from orders.payloads import OrderRow
from orders.rules import NO_SHOW_DELAY
from orders.snapshots import count_product_quantities
from workspaces.access import BranchScope

CODE_PATTERN = re.compile(r"#?(?P<prefix>[A-Z]{0,2})[- ]?(?P<number>[0-9]{1,9})")

_COLUMN_OVERRIDES = {
    "items_json": Cast("items", TextField()),
    **{name: InstantColumn(name) for name in ("pickup_at", "estimated_ready_at", "created_at", "updated_at")},
}
# Built once and cloned by each request, which is cheaper than resolving the columns again.
_ORDER_ROWS: QuerySet[Any, Any] = Order.objects.values_list(
    *(_COLUMN_OVERRIDES.get(name, name) for name in OrderRow._fields)
)
_OPEN_ORDER_ROWS = _ORDER_ROWS.filter(IS_OPEN).order_by("pickup_at", "id")
_DONE_ORDERING = ("-updated_at", "-id")
_DONE_ORDER_ROWS = _ORDER_ROWS.filter(IS_DONE).order_by(*_DONE_ORDERING)


class OrderPage(NamedTuple):
    rows: list[OrderRow]
    next_cursor: Cursor | None


class OrderSummary(NamedTuple):
    today_count: int
    done_today_count: int


def list_open_orders(*, scopes: list[BranchScope], search: str, cursor: Cursor | None, limit: int) -> OrderPage:
    """List by pickup time. `search` matches any part of the code or name, since open orders are few."""
    orders = _OPEN_ORDER_ROWS.filter(_match_scopes(scopes))
    if code := _parse_code(search):
        orders = orders.filter(code__startswith=code["prefix"], code__contains=code["number"])
    elif search:
        orders = orders.filter(customer_first_name__icontains=search)
    if cursor:
        orders = orders.filter(pickup_at__gte=cursor.instant).exclude(pickup_at=cursor.instant, id__lte=cursor.order_id)
    return _read_page(orders, sort_field="pickup_at", limit=limit)


def list_done_orders(
    *, scopes: list[BranchScope], search: str, cursor: Cursor | None, limit: int, day: date | None = None
) -> OrderPage:
    """List the most recently finished first. `search` matches a whole number or the start of a name, by index."""
    if not scopes:
        return OrderPage([], None)
    orders = _DONE_ORDER_ROWS
    if day:
        # Nothing changes a done order, so its `updated_at` is the time at which it finished.
        orders = orders.filter(updated_at__range=get_qatar_day_range(day))
    if code := _parse_code(search):
        orders = orders.filter(code__startswith=code["prefix"], number=int(code["number"]))
    elif search:
        orders = orders.filter(customer_first_name__istartswith=search)
    if cursor:
        orders = orders.filter(updated_at__lte=cursor.instant).exclude(
            updated_at=cursor.instant, id__gte=cursor.order_id
        )
    if len(scopes) == 1:
        return _read_page(orders.filter(_match_scopes(scopes)), sort_field="updated_at", limit=limit)
    # One short index scan per scope. A single `branch_id IN (...)` would sort their whole history.
    first, *others = [orders.filter(_match_scope(scope)).values("id")[: limit + 1] for scope in scopes]
    merged = _ORDER_ROWS.filter(id__in=first.union(*others, all=True)).order_by(*_DONE_ORDERING)
    return _read_page(merged, sort_field="updated_at", limit=limit)


def list_order_history(order: Order) -> list[OrderHistoryEntry]:
    return list(order.history.select_related("actor").order_by("created_at"))


def get_order_summary(*, scopes: list[BranchScope], now: datetime) -> OrderSummary:
    orders = Order.objects.filter(_match_scopes(scopes))
    day_start = get_qatar_day_start(now)
    return OrderSummary(
        today_count=orders.filter(created_at__gte=day_start).count(),
        done_today_count=orders.filter(IS_DONE, updated_at__gte=day_start).count(),
    )


def get_reserved_quantities(*, branch_id: UUID, now: datetime) -> Counter[UUID]:
    """Count the units, by product id, in unanswered orders that may still be collected."""
    item_lists = Order.objects.filter(
        branch_id=branch_id, status=OrderStatus.NEW, pickup_at__gt=now - NO_SHOW_DELAY
    ).values_list("items", flat=True)
    return count_product_quantities(item for items in item_lists for item in items)


def get_next_order_number(branch_id: UUID) -> int:
    """The caller must hold the branch's row lock."""
    last_number = Order.objects.filter(branch_id=branch_id).order_by("-number").values_list("number", flat=True).first()
    return FIRST_ORDER_NUMBER if last_number is None else last_number + 1


def _parse_code(search: str) -> re.Match[str] | None:
    return CODE_PATTERN.fullmatch(normalize_digits(search).upper())


def _match_scope(scope: BranchScope) -> Q:
    return Q(branch_id=scope.branch_id) if scope.branch_id else Q(workspace_id=scope.workspace_id)


def _match_scopes(scopes: list[BranchScope]) -> Q:
    # An empty Q would match every order.
    return reduce(or_, map(_match_scope, scopes)) if scopes else Q(id__in=[])


def _read_page(orders: QuerySet[Any, Any], *, sort_field: str, limit: int) -> OrderPage:
    rows = [OrderRow._make(values) for values in orders[: limit + 1]]
    if len(rows) <= limit:
        return OrderPage(rows, None)
    last_row = rows[limit - 1]
    return OrderPage(rows[:limit], Cursor(getattr(last_row, sort_field), last_row.id))
