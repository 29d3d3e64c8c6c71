"""Compares each figure with plain Python arithmetic over a seeded random history."""

from collections import Counter
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from random import Random
from statistics import median
from typing import NamedTuple

import pytest

from menu.tests.factories import CategoryFactory, ProductFactory
from orders.snapshots import build_item_snapshot
from reports.tests.factories import add_history_entry, create_done_order
from reports.tests.requests import get_export_rows, get_report
from testing.clients import create_user_client

DAYS = [date(2027, 1, 14), date(2027, 1, 15)]
PREVIOUS_DAYS = [date(2027, 1, 12), date(2027, 1, 13)]
STATUSES = ["picked_up"] * 5 + ["rejected", "cancelled", "no_show"]
PROMISED_SECONDS = 15 * 60


class ExpectedOrder(NamedTuple):
    status: str
    qatar_time: datetime
    quantities: dict
    accept_seconds: int
    ready_seconds: int


def create_random_order(branch, products, random):
    finished_at = datetime(2027, 1, 11, tzinfo=UTC) + timedelta(minutes=random.randrange(6 * 24 * 60))
    expected = ExpectedOrder(
        status=random.choice(STATUSES),
        qatar_time=finished_at + timedelta(hours=3),
        quantities={product: random.randint(1, 4) for product in random.sample(products, 3)},
        accept_seconds=2 * random.randrange(100),
        ready_seconds=random.randrange(600, 1100),
    )
    items = [
        build_item_snapshot(product=product, options=[], qty=qty, note=None)
        for product, qty in expected.quantities.items()
    ]
    order = create_done_order(branch, finished_at, status=expected.status, items=items, product=None)
    if expected.status in ("picked_up", "no_show"):
        add_history_entry(order, "accepted", after_seconds=expected.accept_seconds)
        add_history_entry(order, "ready", after_seconds=expected.ready_seconds)
    return expected


@pytest.fixture
def orders(branch):
    random = Random(1)  # noqa: S311
    category = CategoryFactory(workspace=branch.workspace)
    prices = [Decimal(random.randrange(100, 9999)) / 100 for _ in range(12)]
    products = [ProductFactory(workspace=branch.workspace, category=category, price_qar=price) for price in prices]
    return [create_random_order(branch, products, random) for _ in range(100)]


@pytest.fixture
def report(orders, owner_client, branch):
    return get_report(owner_client, branch)


def select_orders(orders, days=DAYS, statuses=("picked_up",)):
    return [order for order in orders if order.qatar_time.date() in days and order.status in statuses]


def sum_sales(orders):
    return sum(product.price_qar * qty for order in orders for product, qty in order.quantities.items())


def summarize_days(orders, days):
    sold = select_orders(orders, days)
    average_dirhams = int(sum_sales(sold) * 100 / len(sold) + Decimal("0.5"))
    return {
        "from": str(days[0]),
        "to": str(days[-1]),
        "totalQar": f"{sum_sales(sold):.2f}",
        "orderCount": len(sold),
        "averageOrderQar": f"{average_dirhams // 100}.{average_dirhams % 100:02}",
    }


def test_totals_sum_picked_up_orders(report, orders):
    expected = summarize_days(orders, DAYS)

    assert {name: report[name] for name in expected} == expected


def test_previous_period_is_equally_long_and_adjacent(report, orders):
    assert report["previous"] == summarize_days(orders, PREVIOUS_DAYS)


def test_days_sum_each_qatar_date(report, orders):
    sold_by_day = {day: select_orders(orders, [day]) for day in DAYS}

    assert report["days"] == [
        {"date": str(day), "totalQar": f"{sum_sales(sold):.2f}", "orderCount": len(sold)}
        for day, sold in sold_by_day.items()
    ]


def test_hours_count_pickups_in_each_qatar_hour(report, orders):
    counts = Counter(order.qatar_time.hour for order in select_orders(orders))

    assert report["hours"] == [{"hour": hour, "orderCount": counts[hour]} for hour in range(24)]


def test_top_products_rank_by_quantity_then_sales(report, orders):
    quantities = sum((Counter(order.quantities) for order in select_orders(orders)), Counter())
    ranking = sorted(quantities, key=lambda product: (quantities[product], product.price_qar), reverse=True)

    assert [(row["productId"], row["quantity"], row["totalQar"]) for row in report["topProducts"]] == [
        (str(product.id), quantities[product], f"{product.price_qar * quantities[product]:.2f}")
        for product in ranking[:10]
    ]


def test_median_accept_time_covers_accepted_orders(report, orders):
    accepted = select_orders(orders, statuses=("picked_up", "no_show"))

    assert report["medianAcceptSeconds"] == median(order.accept_seconds for order in accepted)


def test_on_time_rate_covers_orders_that_became_ready(report, orders):
    ready = select_orders(orders, statuses=("picked_up", "no_show"))

    assert report["onTimeRate"] == sum(order.ready_seconds <= PROMISED_SECONDS for order in ready) / len(ready)


def test_lost_orders_are_counted_by_status(report, orders):
    expected = [len(select_orders(orders, statuses=[status])) for status in ("rejected", "cancelled", "no_show")]

    assert [report["rejectedCount"], report["cancelledCount"], report["noShowCount"]] == expected


def test_exported_pickups_add_up_to_sales(orders, owner_client, branch):
    rows = get_export_rows(owner_client, branch)

    exported_sales = sum(Decimal(row["Total (QAR)"]) for row in rows if row["Status"] == "Picked up")
    assert exported_sales == sum_sales(select_orders(orders))


def test_today_sums_each_qatar_hour(orders, time_machine, branch):
    time_machine.move_to("2027-01-13T21:30:00Z")
    sold = select_orders(orders, DAYS[:1])
    sales_by_hour = [sum_sales(order for order in sold if order.qatar_time.hour == hour) for hour in range(24)]

    response = create_user_client(branch.workspace.owner).get(f"/workspaces/{branch.workspace_id}/reports/today")

    assert response.json() == {
        "totalQar": f"{sum_sales(sold):.2f}",
        "orderCount": len(sold),
        "hours": [{"hour": hour, "totalQar": f"{sales:.2f}"} for hour, sales in enumerate(sales_by_hour)],
    }
