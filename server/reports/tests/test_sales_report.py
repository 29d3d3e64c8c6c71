from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from menu.tests.factories import ProductFactory
from orders.tests.factories import OrderFactory
from reports.tests.factories import NOON, add_history_entry, create_done_order, create_many_orders
from reports.tests.requests import get_report, request_report


def test_orders_around_qatar_midnight_count_on_different_days(owner_client, branch):
    create_done_order(branch, datetime.fromisoformat("2027-01-14T20:59Z"), qty=1)
    create_done_order(branch, datetime.fromisoformat("2027-01-14T21:01Z"), qty=2)

    assert get_report(owner_client, branch)["days"] == [
        {"date": "2027-01-14", "totalQar": "25.50", "orderCount": 1},
        {"date": "2027-01-15", "totalQar": "51.00", "orderCount": 1},
    ]


def test_period_includes_its_first_and_last_millisecond(owner_client, branch):
    for instant in ["13T20:59:59.999", "13T21:00", "15T20:59:59.999", "15T21:00"]:
        create_done_order(branch, datetime.fromisoformat(f"2027-01-{instant}Z"))

    report = get_report(owner_client, branch)

    assert (report["orderCount"], report["previous"]["orderCount"]) == (2, 1)


def test_period_with_only_open_orders_has_zero_sales_and_no_rates(owner_client, branch):
    add_history_entry(OrderFactory(branch=branch, status="ready", created_at=NOON), "ready", after_seconds=60)

    report = get_report(owner_client, branch)

    names = ["totalQar", "averageOrderQar", "topProducts", "medianAcceptSeconds", "onTimeRate"]
    assert [report[name] for name in names] == ["0.00", "0.00", [], None, None]


def test_average_rounds_half_up(owner_client, branch):
    create_done_order(branch, total_qar=Decimal("10.00"))
    create_done_order(branch, total_qar=Decimal("10.01"))

    assert get_report(owner_client, branch)["averageOrderQar"] == "10.01"


def test_renamed_product_is_one_row_with_name_of_last_sale(owner_client, branch):
    product = ProductFactory(workspace=branch.workspace, name_en="Tea", name_ar="شاي")
    create_done_order(branch, product=product)
    product.name_en = "Karak"
    create_done_order(branch, NOON + timedelta(hours=1), product=product)

    assert get_report(owner_client, branch)["topProducts"] == [
        {"productId": str(product.id), "name": {"en": "Karak", "ar": "شاي"}, "quantity": 2, "totalQar": "51.00"}
    ]


def test_delay_entry_is_not_an_acceptance(owner_client, branch):
    order = create_done_order(branch)
    add_history_entry(order, "accepted", after_seconds=20)
    add_history_entry(order, "accepted", after_seconds=600, delay_minutes=5)

    assert get_report(owner_client, branch)["medianAcceptSeconds"] == 20


@pytest.mark.parametrize(("ready_seconds", "expected_rate"), [(900, 1), (901, 0)])
def test_on_time_means_ready_by_pickup_time_despite_announced_delay(owner_client, branch, ready_seconds, expected_rate):
    order = create_done_order(branch, estimated_ready_at=NOON)
    add_history_entry(order, "ready", after_seconds=ready_seconds)

    assert get_report(owner_client, branch)["onTimeRate"] == expected_rate


def test_leap_year_has_every_date(owner_client, branch):
    assert len(get_report(owner_client, branch, **{"from": "2028-01-01", "to": "2028-12-31"})["days"]) == 366


def test_last_representable_date_has_no_sales(owner_client, branch):
    assert get_report(owner_client, branch, **{"from": "9999-12-31", "to": "9999-12-31"})["orderCount"] == 0


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"from": ""}, "from"),
        ({"to": "2027-02-30"}, "to"),
        ({"to": "2027-01-13"}, "to"),
        ({"from": "2028-01-01", "to": "2029-01-01"}, "to"),
        ({"from": "0001-01-01", "to": "0001-01-02"}, "from"),
        ({"branchId": "main"}, "branchId"),
    ],
)
def test_invalid_query_is_field_error(owner_client, branch, query, field_name):
    assert list(get_report(owner_client, branch, **query)["fields"]) == [field_name]


@pytest.mark.parametrize("order_count", [1, 30])
def test_query_count_is_constant(owner_client, branch, django_assert_num_queries, order_count):
    create_many_orders(branch, order_count)

    with django_assert_num_queries(10):
        request_report(owner_client, branch)
