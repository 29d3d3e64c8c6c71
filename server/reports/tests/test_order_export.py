import codecs
import tracemalloc
from datetime import datetime

import pytest

from menu.tests.factories import VariantOptionFactory
from orders.snapshots import build_item_snapshot
from orders.tests.factories import OrderFactory
from reports import order_export
from reports.tests.factories import NOON, create_done_order, create_many_orders
from reports.tests.requests import get_export_rows, request_export
from testing.clients import get_outcome


def test_row_describes_order_in_qatar_time(owner_client, branch):
    option = VariantOptionFactory()
    item = build_item_snapshot(product=option.group.product, options=[option], qty=2, note=None)
    create_done_order(branch, datetime.fromisoformat("2027-01-14T21:01Z"), items=[item], payment_status="paid")

    assert get_export_rows(owner_client, branch) == [
        {
            "Order number": "A-1001",
            "Branch": "Al Sadd",
            "Status": "Picked up",
            "Placed": "2027-01-14 23:31:00",
            "Pickup time": "2027-01-14 23:46:00",
            "Finished": "2027-01-15 00:01:00",
            "Customer": "Maryam",
            "Items": "2 x Chicken machboos (Large)",
            "Quantity": "2",
            "Total (QAR)": "54.00",
            "Payment": "Paid",
            "Rejection reason": "",
        }
    ]


def test_file_starts_with_byte_order_mark(owner_client, branch):
    assert request_export(owner_client, branch).getvalue().startswith(codecs.BOM_UTF8 + b"Order number,")


def test_arabic_export_falls_back_to_english_names(owner_client, branch):
    create_done_order(branch)

    [row] = get_export_rows(owner_client, branch, headers={"Accept-Language": "ar"})

    assert (row["الحالة"], row["المنتجات"], row["الفرع"]) == ("تم الاستلام", "1 x مجبوس دجاج", "Al Sadd")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1"])
def test_formula_stays_text(owner_client, branch, text):
    create_done_order(branch, status="rejected", customer_first_name=text, reject_reason=text)

    [row] = get_export_rows(owner_client, branch)

    assert (row["Customer"], row["Rejection reason"]) == (f"'{text}", f"'{text}")


def test_separators_and_quotes_stay_in_their_cell(owner_client, branch):
    create_done_order(branch, status="rejected", reject_reason='No "karak",\nنعتذر')

    assert [row["Rejection reason"] for row in get_export_rows(owner_client, branch)] == ['No "karak",\nنعتذر']


@pytest.mark.parametrize("status", ["ready", "picked_up"])
@pytest.mark.parametrize("secret_name", ["pickup_pin", "pickup_token"])
def test_export_omits_pickup_secret(owner_client, branch, status, secret_name):
    order = OrderFactory(branch=branch, status=status, created_at=NOON)

    text = request_export(owner_client, branch).getvalue().decode()

    assert (order.code in text, getattr(order, secret_name) in text) == (True, False)


def test_open_order_follows_done_orders_without_finish_time(owner_client, branch):
    OrderFactory(branch=branch, created_at=NOON)
    create_done_order(branch)

    rows = get_export_rows(owner_client, branch)

    assert [(row["Status"], row["Finished"]) for row in rows] == [("Picked up", "2027-01-14 12:00:00"), ("New", "")]


def test_orders_of_one_instant_appear_once_across_batches(owner_client, branch, monkeypatch):
    monkeypatch.setattr(order_export, "BATCH_ROW_COUNT", 2)
    codes = [order.code for order in create_many_orders(branch, 5)]

    assert sorted(row["Order number"] for row in get_export_rows(owner_client, branch)) == codes


def test_refusal_is_json_for_client_that_accepts_only_csv(staff_client, branch):
    response = request_export(staff_client, branch, headers={"Accept": "text/csv"})

    assert get_outcome(response) == (403, "permission_denied")


def measure_peak_bytes(response):
    tracemalloc.start()
    for _ in response.streaming_content:
        pass
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def test_memory_does_not_grow_with_row_count(owner_client, branch, monkeypatch):
    monkeypatch.setattr(order_export, "BATCH_ROW_COUNT", 100)
    create_many_orders(branch, 200)
    small_peak_bytes = measure_peak_bytes(request_export(owner_client, branch))
    create_many_orders(branch, 1800)

    assert measure_peak_bytes(request_export(owner_client, branch)) < 1.5 * small_peak_bytes
