from datetime import timedelta

import pytest

from marketplace.tests.requests import build_item, post_order
from testing.clients import get_outcome
from testing.instants import format_minutes_from_now

pytestmark = pytest.mark.usefixtures("frozen_clock")


@pytest.fixture
def place_order(marketplace_client, branch, product):
    return lambda **fields: post_order(marketplace_client, branch, build_item(product), **fields)


@pytest.fixture
def _pause_for_15_minutes(frozen_clock, owner_client, branch):
    owner_client.put(f"/branches/{branch.id}/pause", {"minutes": 15})


@pytest.fixture
def _add_20_busy_minutes(frozen_clock, owner_client, branch):
    owner_client.put(f"/branches/{branch.id}/busy", {"extraMinutes": 20})


@pytest.mark.usefixtures("_pause_for_15_minutes")
@pytest.mark.parametrize(("elapsed_minutes", "expected_outcome"), [(14, (422, "branch_paused")), (15, (201, None))])
def test_timed_pause_refuses_orders_until_its_end(place_order, frozen_clock, elapsed_minutes, expected_outcome):
    frozen_clock.shift(timedelta(minutes=elapsed_minutes))

    assert get_outcome(place_order()) == expected_outcome


@pytest.mark.usefixtures("_pause_for_15_minutes")
def test_listing_shows_end_of_pause(marketplace_client):
    [listing] = marketplace_client.get("/marketplace/branches").json()

    assert (listing["pausedUntil"], listing["earliestPickupAt"]) == (format_minutes_from_now(15), None)


@pytest.mark.usefixtures("_add_20_busy_minutes")
@pytest.mark.parametrize(("elapsed_minutes", "expected_lead_minutes"), [(59, 35), (60, 15)])
def test_busy_period_delays_default_pickup_until_its_end(
    place_order, frozen_clock, elapsed_minutes, expected_lead_minutes
):
    frozen_clock.shift(timedelta(minutes=elapsed_minutes))

    assert place_order().json()["pickupAt"] == format_minutes_from_now(expected_lead_minutes)


@pytest.mark.usefixtures("_add_20_busy_minutes")
def test_pickup_within_extra_time_is_too_early(place_order):
    assert get_outcome(place_order(pickupAt=format_minutes_from_now(34))) == (422, "pickup_too_early")


@pytest.mark.usefixtures("_add_20_busy_minutes")
def test_earliest_pickup_includes_extra_time(marketplace_client):
    [listing] = marketplace_client.get("/marketplace/branches").json()

    assert listing["earliestPickupAt"] == format_minutes_from_now(35)
