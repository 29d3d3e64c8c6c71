from functools import partial

import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import ProductFactory
from orders.models import Order
from testing.clients import create_marketplace_client, get_outcome
from testing.races import run_concurrently
from workspaces.tests.factories import BranchFactory

pytestmark = pytest.mark.django_db(transaction=True)


def post_concurrently(branches, product, key=None):
    return run_concurrently(
        *(partial(post_order, create_marketplace_client(), branch, build_item(product), key=key) for branch in branches)
    )


def test_last_unit_is_sold_once(branch):
    responses = post_concurrently([branch, branch], ProductFactory(workspace=branch.workspace, daily_limit=1))

    assert {get_outcome(response) for response in responses} == {(201, None), (422, "product_sold_out")}


def test_parallel_orders_get_consecutive_codes(branch, product):
    responses = post_concurrently([branch] * 3, product)

    assert sorted(response.json()["code"] for response in responses) == ["A-1001", "A-1002", "A-1003"]


def test_parallel_retries_return_one_order(branch, product):
    first, second = post_concurrently([branch, branch], product, key="key")

    assert (first.json(), Order.objects.count()) == (second.json(), 1)


def test_one_key_at_two_branches_creates_one_order(branch, product):
    responses = post_concurrently([branch, BranchFactory(workspace=branch.workspace)], product, key="key")

    assert {get_outcome(response) for response in responses} == {(201, None), (409, "idempotency_conflict")}
