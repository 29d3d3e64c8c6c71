from datetime import timedelta

import pytest

from common.time import format_instant
from orders.models import OrderStatus
from orders.tests.factories import OrderFactory
from orders.tests.requests import post_delay
from testing.clients import get_outcome


@pytest.fixture
def order(branch):
    return OrderFactory(branch=branch, status="accepted")


@pytest.mark.parametrize("status", ["accepted", "preparing"])
@pytest.mark.parametrize("minutes", [5, 10, 15])
def test_marketplace_sees_later_estimate_and_same_pickup(staff_client, marketplace_client, branch, status, minutes):
    order = OrderFactory(branch=branch, status=status)

    post_delay(staff_client, order, minutes)

    body = marketplace_client.get(f"/marketplace/orders/{order.id}").json()
    assert body["estimatedReadyAt"] == format_instant(order.pickup_at + timedelta(minutes=minutes))
    assert (body["pickupAt"], body["status"]) == (format_instant(order.pickup_at), status)


def test_delay_is_recorded_with_its_actor(staff_client, staff, order):
    post_delay(staff_client, order, 10)

    [entry] = staff_client.get(f"/orders/{order.id}/history").json()
    assert (entry["status"], entry["delayMinutes"], entry["actorName"]) == ("accepted", 10, staff.display_name)


def test_delay_publishes_new_version(event_log, staff_client, order):
    response = post_delay(staff_client, order, 5)

    assert event_log.events == [("order.updated", response.json())]


def test_repeated_request_is_conflict_with_current_order(staff_client, order):
    first = post_delay(staff_client, order, 5)

    second = post_delay(staff_client, order, 5)

    assert (get_outcome(second), second.json()["order"]) == ((409, "order_changed"), first.json())


@pytest.mark.parametrize("status", sorted(set(OrderStatus.values) - {"accepted", "preparing"}))
def test_other_status_is_conflict(staff_client, branch, status):
    response = post_delay(staff_client, OrderFactory(branch=branch, status=status), 5)

    assert get_outcome(response) == (409, "order_changed")


@pytest.mark.parametrize(("minutes", "expected_outcome"), [(10, (200, None)), (15, (422, "delay_limit_reached"))])
def test_delays_total_at_most_60_minutes(staff_client, order, minutes, expected_outcome):
    order.estimated_ready_at = order.pickup_at + timedelta(minutes=50)
    order.save()

    assert get_outcome(post_delay(staff_client, order, minutes)) == expected_outcome


@pytest.mark.parametrize("minutes", [0, -5, 20, None, "soon"])
def test_unlisted_delay_is_field_error(staff_client, order, minutes):
    assert list(post_delay(staff_client, order, minutes).json()["fields"]) == ["minutes"]
