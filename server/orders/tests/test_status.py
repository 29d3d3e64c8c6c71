from datetime import UTC, date, datetime, timedelta
from itertools import product

import pytest
from channels_redis.core import RedisChannelLayer
from django.utils import timezone
from redis import RedisError

from menu.models import DailySales
from menu.tests.factories import ProductFactory
from orders.models import OrderStatus
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from testing.clients import create_user_client, get_outcome
from testing.schema import assert_matches_component

ALLOWED_MOVES = [
    ("new", "accepted"),
    ("new", "rejected"),
    ("accepted", "preparing"),
    ("preparing", "ready"),
    ("ready", "no_show"),
]
REFUSED_MOVES = [move for move in product(OrderStatus.values, repeat=2) if move not in ALLOWED_MOVES]


def create_overdue_order(branch, status):
    return OrderFactory(branch=branch, status=status, pickup_at=timezone.now() - timedelta(hours=2))


@pytest.mark.parametrize(("source", "target"), ALLOWED_MOVES)
def test_allowed_move_is_saved(branch, staff_client, source, target):
    order = create_overdue_order(branch, source)

    response = patch_status(staff_client, order, target, rejectReason="Too busy")

    assert response.json()["status"] == target
    assert staff_client.get(f"/orders/{order.id}").json() == response.json()


@pytest.mark.parametrize(("source", "target"), REFUSED_MOVES)
def test_refused_move_returns_unchanged_order(branch, staff_client, source, target):
    response = patch_status(staff_client, create_overdue_order(branch, source), target, rejectReason="Too busy")

    assert (get_outcome(response), response.json()["order"]["status"]) == ((409, "order_changed"), source)


def test_stale_version_returns_fresh_order(branch, staff_client):
    order = OrderFactory(branch=branch)
    accepted = patch_status(staff_client, order, "accepted").json()

    response = patch_status(staff_client, order, "preparing")

    assert response.json() == {"code": "order_changed", "message": "Order already changed", "order": accepted}
    assert_matches_component(response.json(), "ErrorBody")


def test_version_increases_when_clock_is_behind(branch, staff_client):
    order = OrderFactory(branch=branch, updated_at=datetime(2100, 1, 1, tzinfo=UTC))

    assert patch_status(staff_client, order, "accepted").json()["updatedAt"] == "2100-01-01T00:00:00.001Z"


@pytest.mark.parametrize(("delay", "expected"), [(timedelta(minutes=59, seconds=59), 409), (timedelta(hours=1), 200)])
def test_no_show_is_allowed_60_minutes_after_pickup_time(branch, staff_client, time_machine, delay, expected):
    order = OrderFactory(branch=branch, status="ready")
    time_machine.move_to(order.pickup_at + delay, tick=False)

    assert patch_status(staff_client, order, "no_show").status_code == expected


@pytest.mark.parametrize("reason", [None, " ", "a" * 501])
def test_reject_needs_valid_reason(branch, staff_client, reason):
    response = patch_status(staff_client, OrderFactory(branch=branch), "rejected", rejectReason=reason)

    assert list(response.json()["fields"]) == ["rejectReason"]


@pytest.mark.parametrize(("status", "expected"), [("rejected", "Too busy"), ("accepted", None)])
def test_reason_is_kept_only_for_rejection(branch, staff_client, status, expected):
    response = patch_status(staff_client, OrderFactory(branch=branch), status, rejectReason="Too busy")

    assert response.json()["rejectReason"] == expected


def test_suspended_workspace_can_process_open_orders(branch, staff_client):
    branch.workspace.status = "suspended"
    branch.workspace.save()

    assert patch_status(staff_client, OrderFactory(branch=branch), "accepted").status_code == 200


def test_repeated_accept_counts_quantity_once(branch, staff_client):
    order = OrderFactory(branch=branch, qty=2)

    patch_status(staff_client, order, "accepted")
    patch_status(staff_client, order, "accepted")

    assert DailySales.objects.get().quantity == 2


def test_accept_counts_each_product_separately(branch, staff_client):
    first, second = OrderFactory(branch=branch, qty=2), OrderFactory(branch=branch, qty=3)
    order = OrderFactory(branch=branch, items=first.items + second.items + first.items)

    patch_status(staff_client, order, "accepted")

    sold = {str(sales.product_id): sales.quantity for sales in DailySales.objects.all()}
    assert sold == {first.items[0]["productId"]: 4, second.items[0]["productId"]: 3}


def test_sales_count_on_qatar_date(branch, time_machine):
    menu_product = ProductFactory(workspace=branch.workspace)

    for instant in (datetime(2027, 1, 14, 20, 59, tzinfo=UTC), datetime(2027, 1, 14, 21, 1, tzinfo=UTC)):
        time_machine.move_to(instant)
        client = create_user_client(branch.workspace.owner)
        patch_status(client, OrderFactory(branch=branch, product=menu_product), "accepted")

    assert dict(DailySales.objects.values_list("date", "quantity")) == {date(2027, 1, 14): 1, date(2027, 1, 15): 1}


@pytest.mark.parametrize("daily_limit", [None, 5])
def test_accept_publishes_only_the_order(event_log, branch, staff_client, daily_limit):
    patch_status(staff_client, OrderFactory(branch=branch, product__daily_limit=daily_limit), "accepted")

    assert [event.name for event in event_log.events] == ["order.updated"]


def test_failed_publish_does_not_fail_write(transactional_db, branch, staff_client, monkeypatch, caplog):
    async def raise_redis_error(*args):
        raise RedisError

    monkeypatch.setattr(RedisChannelLayer, "group_send", raise_redis_error)

    assert patch_status(staff_client, OrderFactory(branch=branch), "accepted").status_code == 200
    assert "Failed to publish" in caplog.text
