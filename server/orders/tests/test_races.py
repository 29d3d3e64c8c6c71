from collections import Counter
from functools import partial

import pytest

from menu.models import DailySales
from orders import services
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status, post_delay, verify_pickup
from testing.clients import create_user_client
from testing.races import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_only_one_of_accept_and_cancel_succeeds(branch, staff_client, marketplace_client):
    order = OrderFactory(branch=branch)

    responses = run_concurrently(
        partial(patch_status, staff_client, order, "accepted"),
        partial(marketplace_client.post, f"/marketplace/orders/{order.id}/cancel"),
    )

    order.refresh_from_db()
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert [entry.status for entry in order.history.all()] == [order.status]
    assert DailySales.objects.exists() == (order.status == "accepted")


def test_exactly_5_of_30_parallel_wrong_pins_are_evaluated(branch, staff, monkeypatch):
    order = OrderFactory(branch=branch, status="ready")
    evaluated_pins = []

    def compare_and_record(pin, expected_pin):
        evaluated_pins.append(pin)
        return pin == expected_pin

    monkeypatch.setattr(services, "compare_digest", compare_and_record)

    responses = run_concurrently(
        *(partial(verify_pickup, create_user_client(staff), order, pin=f"{index:06}") for index in range(30))
    )

    assert len(evaluated_pins) == 5
    assert Counter(response.status_code for response in responses) == {422: 4, 423: 26}


def test_parallel_accepts_of_shared_products_are_all_counted(branch, staff):
    first, second = OrderFactory.create_batch(2, branch=branch)
    item_lists = [first.items + second.items, second.items + first.items] * 3
    orders = [OrderFactory(branch=branch, items=items) for items in item_lists]

    run_concurrently(*(partial(patch_status, create_user_client(staff), order, "accepted") for order in orders))

    assert [sales.quantity for sales in DailySales.objects.all()] == [6, 6]


def test_parallel_delays_of_one_version_apply_once(branch, staff):
    order = OrderFactory(branch=branch, status="accepted")

    responses = run_concurrently(*(partial(post_delay, create_user_client(staff), order, 5) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert [entry.delay_minutes for entry in order.history.all()] == [5]
