import time
from functools import partial

import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import ProductFactory
from orders.tests.factories import OrderFactory
from team.tests.factories import create_invite
from testing.clients import get_outcome
from testing.races import WRITE_DELAY_SECONDS, run_concurrently


@pytest.fixture
def close_workspace(owner_client, branch):
    return partial(owner_client.delete, f"/workspaces/{branch.workspace_id}")


@pytest.fixture
def place_order(marketplace_client, branch):
    return partial(post_order, marketplace_client, branch, build_item(ProductFactory(workspace=branch.workspace)))


@pytest.mark.parametrize("status", ["new", "accepted", "preparing", "ready"])
def test_open_order_prevents_closing(close_workspace, branch, status):
    OrderFactory(branch=branch, status=status)

    assert get_outcome(close_workspace()) == (409, "has_open_orders")


def test_members_lose_workspace(close_workspace, staff_client):
    close_workspace()

    assert staff_client.get("/workspaces").json() == []


def test_invites_are_revoked(close_workspace, branch):
    create_invite(branch)

    close_workspace()

    assert not branch.workspace.memberships.exists()


def test_marketplace_still_reads_past_order(close_workspace, marketplace_client, branch):
    order = OrderFactory(branch=branch, status="picked_up")

    close_workspace()

    assert marketplace_client.get(f"/marketplace/orders/{order.id}").json()["code"] == order.code


def test_intake_is_refused(close_workspace, place_order):
    close_workspace()

    assert get_outcome(place_order()) == (422, "workspace_not_active")


def test_operator_cannot_reopen(close_workspace, marketplace_client, branch):
    close_workspace()

    response = marketplace_client.put(f"/marketplace/workspaces/{branch.workspace_id}/status", {"status": "active"})

    assert (response.status_code, marketplace_client.get("/marketplace/workspaces").json()) == (404, [])


def test_former_owner_creates_another_workspace(close_workspace, owner_client):
    close_workspace()

    assert owner_client.post("/workspaces", {"nameEn": "Sidra", "phone": "44123456"}).status_code == 201


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("close_delay_seconds", [0, WRITE_DELAY_SECONDS])
def test_closing_and_intake_exclude_each_other(close_workspace, place_order, close_delay_seconds):
    def close_after_delay():
        time.sleep(close_delay_seconds)
        return close_workspace()

    responses = run_concurrently(close_after_delay, place_order)

    assert [response.status_code for response in responses] in ([204, 422], [409, 201])
