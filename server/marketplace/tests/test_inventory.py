from datetime import UTC, datetime, timedelta

import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import ProductFactory
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from testing.clients import create_user_client, get_outcome
from workspaces.tests.factories import BranchFactory

CREATED = (201, None)
SOLD_OUT = (422, "product_sold_out")


@pytest.fixture
def product(branch):
    return ProductFactory(workspace=branch.workspace, daily_limit=2)


@pytest.fixture
def order_units(marketplace_client, branch, product):
    return lambda qty: get_outcome(post_order(marketplace_client, branch, build_item(product, qty=qty)))


def test_zero_limit_is_sold_out(marketplace_client, branch):
    item = build_item(ProductFactory(workspace=branch.workspace, daily_limit=0))

    assert get_outcome(post_order(marketplace_client, branch, item)) == SOLD_OUT


def test_lines_of_one_product_are_summed(marketplace_client, branch, product):
    response = post_order(marketplace_client, branch, build_item(product, qty=2), build_item(product))

    assert get_outcome(response) == SOLD_OUT


def test_new_order_reserves_units(order_units):
    assert [order_units(2), order_units(1)] == [CREATED, SOLD_OUT]


def test_accepted_order_counts_once(branch, product, staff_client, order_units):
    patch_status(staff_client, OrderFactory(branch=branch, product=product), "accepted")

    assert [order_units(2), order_units(1)] == [SOLD_OUT, CREATED]


def test_rejection_releases_units(branch, product, staff_client, order_units):
    patch_status(staff_client, OrderFactory(branch=branch, product=product, qty=2), "rejected", rejectReason="Too busy")

    assert order_units(2) == CREATED


def test_cancellation_releases_units(marketplace_client, branch, product, order_units):
    marketplace_client.post(f"/marketplace/orders/{OrderFactory(branch=branch, product=product, qty=2).id}/cancel")

    assert order_units(2) == CREATED


@pytest.mark.parametrize(("minutes", "expected"), [(59, SOLD_OUT), (60, CREATED)])
def test_reservation_ends_60_minutes_after_pickup_time(branch, product, order_units, time_machine, minutes, expected):
    order = OrderFactory(branch=branch, product=product, qty=2)

    time_machine.move_to(order.pickup_at + timedelta(minutes=minutes))

    assert order_units(1) == expected


def test_limit_applies_per_branch(branch, product, owner_client, order_units):
    other_branch = BranchFactory(workspace=branch.workspace)
    OrderFactory(branch=other_branch, product=product)
    patch_status(owner_client, OrderFactory(branch=other_branch, product=product), "accepted")

    assert order_units(2) == CREATED


@pytest.mark.parametrize(("minutes", "expected"), [(0, SOLD_OUT), (2, CREATED)])
def test_count_resets_at_qatar_midnight(branch, product, order_units, time_machine, minutes, expected):
    time_machine.move_to(datetime(2027, 1, 14, 20, 59, tzinfo=UTC))
    client = create_user_client(branch.workspace.owner)
    patch_status(client, OrderFactory(branch=branch, product=product, qty=2), "accepted")

    time_machine.shift(timedelta(minutes=minutes))

    assert order_units(1) == expected
