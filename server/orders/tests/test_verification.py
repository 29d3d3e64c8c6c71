from datetime import timedelta

import pytest
from django.utils import timezone

from common.time import format_instant
from orders.models import OrderStatus
from orders.tests.factories import OrderFactory
from orders.tests.requests import verify_pickup
from testing.clients import get_outcome
from testing.schema import assert_matches_component

WRONG_PIN = "000000"


@pytest.fixture
def order(branch):
    return OrderFactory(branch=branch, status="ready", pickup_pin="123456")


@pytest.fixture
def locked_until(staff_client, order):
    responses = [verify_pickup(staff_client, order, pin=WRONG_PIN) for _ in range(5)]
    return responses[-1].json()["lockedUntil"]


@pytest.mark.parametrize("pin", ["123456", "١٢٣٤٥٦", "۱۲۳۴۵۶"])
def test_correct_pin_completes_pickup(staff, staff_client, order, pin):
    body = verify_pickup(staff_client, order, pin=pin).json()

    assert (body["status"], body["verifiedBy"]) == ("picked_up", str(staff.id))


def test_correct_token_completes_pickup(staff, staff_client, order):
    verify_pickup(staff_client, order, token=order.pickup_token)

    order.refresh_from_db()
    assert (order.status, order.verified_by) == ("picked_up", staff)


def test_wrong_pins_count_down_remaining_attempts(staff_client, order):
    responses = [verify_pickup(staff_client, order, pin=WRONG_PIN) for _ in range(4)]

    assert {get_outcome(response) for response in responses} == {(422, "code_mismatch")}
    assert [response.json()["attemptsRemaining"] for response in responses] == [4, 3, 2, 1]


def test_fifth_wrong_pin_locks_entry_for_10_minutes(branch, staff_client, time_machine):
    order = OrderFactory(branch=branch, status="ready", failed_pin_count=4)
    now = timezone.now().replace(microsecond=0) + timedelta(seconds=1)
    time_machine.move_to(now, tick=False)

    response = verify_pickup(staff_client, order, pin=WRONG_PIN)

    assert get_outcome(response) == (423, "pin_locked")
    assert response.json()["lockedUntil"] == format_instant(now + timedelta(minutes=10))
    assert_matches_component(response.json(), "ErrorBody")


def test_lock_is_published_as_new_version(event_log, order, locked_until):
    [event] = event_log.events

    assert (event.name, event.data["pinLockedUntil"]) == ("order.updated", locked_until)
    assert event.data["updatedAt"] > format_instant(order.updated_at)


@pytest.mark.parametrize("pin", ["123456", WRONG_PIN])
def test_locked_entry_refuses_any_pin_without_extending_lock(staff_client, order, locked_until, clock, pin):
    clock.shift(timedelta(minutes=9))

    response = verify_pickup(staff_client, order, pin=pin)

    assert (response.status_code, response.json()["lockedUntil"]) == (423, locked_until)


def test_token_works_while_pin_is_locked(staff_client, order, locked_until):
    body = verify_pickup(staff_client, order, token=order.pickup_token).json()

    assert (body["status"], body["pinLockedUntil"]) == ("picked_up", None)


def test_lock_expiry_resets_count(staff_client, order, locked_until, clock):
    clock.shift(timedelta(minutes=10))

    assert verify_pickup(staff_client, order, pin=WRONG_PIN).json()["attemptsRemaining"] == 4


def test_expired_lock_is_not_reported(staff_client, order, locked_until, clock):
    clock.shift(timedelta(minutes=10))

    assert staff_client.get(f"/orders/{order.id}").json()["pinLockedUntil"] is None


def test_token_of_another_order_does_not_match(branch, staff_client, order):
    other_order = OrderFactory(branch=branch, status="ready")

    assert get_outcome(verify_pickup(staff_client, order, token=other_order.pickup_token)) == (422, "code_mismatch")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"token": "رمز"}, 422),
        ({"pin": "12345"}, 400),
        ({"pin": "12345a"}, 400),
        ({"pin": "１２３４５６"}, 400),
        ({}, 400),
        ({"pin": WRONG_PIN, "token": "token"}, 400),
    ],
)
def test_wrong_token_or_malformed_pin_is_not_attempt(staff_client, order, body, expected_status):
    response = verify_pickup(staff_client, order, **body)

    order.refresh_from_db()
    assert (response.status_code, order.failed_pin_count) == (expected_status, 0)


@pytest.mark.parametrize("status", [status for status in OrderStatus.values if status != "ready"])
@pytest.mark.parametrize("field_name", ["pin", "token"])
def test_order_that_is_not_ready_cannot_be_verified(branch, staff_client, status, field_name):
    order = OrderFactory(branch=branch, status=status)

    response = verify_pickup(staff_client, order, **{field_name: getattr(order, f"pickup_{field_name}")})

    assert (get_outcome(response), response.json()["order"]["status"]) == ((409, "order_changed"), status)
