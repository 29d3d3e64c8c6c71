"""The figures defined in docs/reports.md. `scope` comes from `reports.access.get_report_scope`."""

from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.db.models import Avg, Case, Count, F, Max, OuterRef, Q, QuerySet, Subquery, Sum, When
from django.db.models.functions import ExtractHour, TruncDate

from common.time import QATAR_TIMEZONE
from orders.models import IS_DONE, Order, OrderHistoryEntry, OrderStatus
from reports.aggregates import Median
from reports.models import SoldItem
from reports.periods import Period

TOP_PRODUCT_COUNT = 10
HOURS_PER_DAY = 24
ONE_DIRHAM = Decimal("0.01")

_SALES_AGGREGATES = {"sales_qar": Sum("total_qar", default=0), "order_count": Count("*")}
_NO_SALES = {"sales_qar": Decimal(0), "order_count": 0}

Figures = dict[str, Any]


def filter_done_orders(*, scope: Q, period: Period) -> QuerySet[Order]:
    # Nothing changes a done order, so its `updated_at` is the time at which it finished.
    return Order.objects.filter(scope, IS_DONE, updated_at__range=period.get_instant_range())


def get_today_sales(*, scope: Q, today: date) -> Figures:
    hours = _list_hourly_sales(scope, Period(today, today))
    return {**_add_sales(hours), "hours": hours}


def get_sales_report(*, scope: Q, period: Period) -> Figures:
    days = _list_daily_sales(scope, period)
    previous_period = period.get_previous()
    previous_sales = _filter_picked_up_orders(scope, previous_period).aggregate(**_SALES_AGGREGATES)
    return {
        **_summarize_period(period, **_add_sales(days)),
        "previous": _summarize_period(previous_period, **previous_sales),
        "days": days,
        "hours": _list_hourly_sales(scope, period),
        "top_products": _list_top_products(scope, period),
        **_get_service_times(scope, period),
        **_count_lost_orders(scope, period),
    }


def _filter_picked_up_orders(scope: Q, period: Period) -> QuerySet[Order]:
    return filter_done_orders(scope=scope, period=period).filter(status=OrderStatus.PICKED_UP)


def _add_sales(groups: list[Figures]) -> Figures:
    """Add the day or hour groups. A second query could include a pickup that the groups do not."""
    return {name: sum(group[name] for group in groups) for name in _SALES_AGGREGATES}


def _summarize_period(period: Period, *, sales_qar: Decimal, order_count: int) -> Figures:
    average_qar = (sales_qar / order_count).quantize(ONE_DIRHAM, ROUND_HALF_UP) if order_count else Decimal(0)
    return {"period": period, "sales_qar": sales_qar, "order_count": order_count, "average_qar": average_qar}


def _list_daily_sales(scope: Q, period: Period) -> list[Figures]:
    groups = _filter_picked_up_orders(scope, period).values(day=TruncDate("updated_at", tzinfo=QATAR_TIMEZONE))
    sales_by_day = {group["day"]: group for group in groups.annotate(**_SALES_AGGREGATES)}
    return [{"day": day, **sales_by_day.get(day, _NO_SALES)} for day in period.list_days()]


def _list_hourly_sales(scope: Q, period: Period) -> list[Figures]:
    groups = _filter_picked_up_orders(scope, period).values(hour=ExtractHour("updated_at", tzinfo=QATAR_TIMEZONE))
    sales_by_hour = {group["hour"]: group for group in groups.annotate(**_SALES_AGGREGATES)}
    return [{"hour": hour, **sales_by_hour.get(hour, _NO_SALES)} for hour in range(HOURS_PER_DAY)]


def _list_top_products(scope: Q, period: Period) -> list[Figures]:
    items = SoldItem.objects.filter(scope, picked_up_at__range=period.get_instant_range())
    products = list(
        items.values("product_id")
        .annotate(quantity=Sum("qty"), sales_qar=Sum("line_total_qar"), last_sold_at=Max("picked_up_at"))
        .order_by("-quantity", "-sales_qar", "product_id")[:TOP_PRODUCT_COUNT]
    )
    last_items = items.filter(picked_up_at__in=[product["last_sold_at"] for product in products])
    # In time order, so that each product keeps the name of its last sale.
    names = dict(last_items.order_by("picked_up_at").values_list("product_id", "name"))
    return [{**product, "name": names[product["product_id"]]} for product in products]


def _get_service_times(scope: Q, period: Period) -> Figures:
    # Subqueries read the history by order id. For a join, PostgreSQL scans the whole table once a period is long.
    changes = OrderHistoryEntry.objects.filter(order=OuterRef("id"), delay_minutes=None)
    accepted_at = changes.filter(status=OrderStatus.ACCEPTED).values("created_at")[:1]
    on_time_flag = changes.filter(status=OrderStatus.READY).values(
        flag=Case(When(created_at__lte=OuterRef("pickup_at"), then=1), default=0)
    )[:1]
    times = filter_done_orders(scope=scope, period=period).aggregate(
        median=Median(Subquery(accepted_at) - F("created_at")), on_time_rate=Avg(Subquery(on_time_flag))
    )
    return {
        "median_accept_seconds": None if times["median"] is None else round(times["median"].total_seconds()),
        "on_time_rate": times["on_time_rate"],
    }


def _count_lost_orders(scope: Q, period: Period) -> Figures:
    return filter_done_orders(scope=scope, period=period).aggregate(
        rejected_count=Count("status", filter=Q(status=OrderStatus.REJECTED)),
        cancelled_count=Count("status", filter=Q(status=OrderStatus.CANCELLED)),
        no_show_count=Count("status", filter=Q(status=OrderStatus.NO_SHOW)),
    )
