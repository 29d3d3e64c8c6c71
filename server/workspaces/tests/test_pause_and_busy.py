from datetime import timedelta

import pytest

from testing.event_log import build_change_event
from testing.instants import format_minutes_from_now
from workspaces.hours import build_closed_week

pytestmark = pytest.mark.usefixtures("frozen_clock")

NOT_PAUSED = (False, None, "open")


@pytest.fixture
def path(branch):
    return f"/branches/{branch.id}"


def get_pause_state(response):
    body = response.json()
    return body["pickupPaused"], body["pausedUntil"], body["openState"]


def get_busy_state(response):
    return response.json()["extraPrepMinutes"], response.json()["busyUntil"]


@pytest.mark.parametrize("minutes", [15, 30, 60])
def test_timed_pause_states_its_end(owner_client, path, minutes):
    response = owner_client.put(f"{path}/pause", {"minutes": minutes})

    assert get_pause_state(response) == (True, format_minutes_from_now(minutes), "paused")


def test_timed_pause_expires_at_its_end(owner_client, path, frozen_clock):
    owner_client.put(f"{path}/pause", {"minutes": 15})

    frozen_clock.shift(timedelta(minutes=15))

    assert get_pause_state(owner_client.get(path)) == NOT_PAUSED


def test_pause_until_resumed_replaces_timed_pause(owner_client, path, frozen_clock):
    owner_client.put(f"{path}/pause", {"minutes": 15})
    owner_client.put(f"{path}/pause", {"minutes": None})

    frozen_clock.shift(timedelta(days=1))

    assert get_pause_state(owner_client.get(path)) == (True, None, "paused")


def test_resume_ends_pause(owner_client, path):
    owner_client.put(f"{path}/pause", {"minutes": 15})

    assert get_pause_state(owner_client.delete(f"{path}/pause")) == NOT_PAUSED


@pytest.mark.parametrize(("is_paused", "expected_state"), [(True, (True, None, "paused")), (False, NOT_PAUSED)])
def test_patch_of_pickup_paused_clears_timer(owner_client, path, is_paused, expected_state):
    owner_client.put(f"{path}/pause", {"minutes": 15})

    assert get_pause_state(owner_client.patch(path, {"pickupPaused": is_paused})) == expected_state


def test_patch_of_other_field_keeps_timer(owner_client, path):
    owner_client.put(f"{path}/pause", {"minutes": 15})

    assert owner_client.patch(path, {"area": "Lusail"}).json()["pausedUntil"] == format_minutes_from_now(15)


@pytest.mark.parametrize("extra_minutes", [10, 20, 30])
def test_busy_period_lasts_one_hour(owner_client, path, extra_minutes):
    response = owner_client.put(f"{path}/busy", {"extraMinutes": extra_minutes})

    assert get_busy_state(response) == (extra_minutes, format_minutes_from_now(60))


def test_busy_period_expires_at_its_end(owner_client, path, frozen_clock):
    owner_client.put(f"{path}/busy", {"extraMinutes": 10})

    frozen_clock.shift(timedelta(hours=1))

    assert get_busy_state(owner_client.get(path)) == (0, None)


def test_busy_period_can_end_early(owner_client, path):
    owner_client.put(f"{path}/busy", {"extraMinutes": 10})

    assert get_busy_state(owner_client.delete(f"{path}/busy")) == (0, None)


@pytest.mark.parametrize(("pause_minutes", "expected_minutes"), [(15, 15), (None, 60)])
def test_state_changes_at_earliest_expiry(owner_client, path, pause_minutes, expected_minutes):
    owner_client.put(f"{path}/busy", {"extraMinutes": 10})

    response = owner_client.put(f"{path}/pause", {"minutes": pause_minutes})

    assert response.json()["openStateChangesAt"] == format_minutes_from_now(expected_minutes)


def test_end_of_busy_period_is_not_an_opening_time(owner_client, path):
    owner_client.patch(path, {"hours": build_closed_week()})

    assert owner_client.put(f"{path}/busy", {"extraMinutes": 10}).json()["nextOpeningAt"] is None


@pytest.mark.parametrize(("control", "field_name"), [("pause", "minutes"), ("busy", "extraMinutes")])
@pytest.mark.parametrize("value", [0, 45, "", "soon", [30]])
def test_unlisted_duration_is_field_error(owner_client, path, control, field_name, value):
    assert list(owner_client.put(f"{path}/{control}", {field_name: value}).json()["fields"]) == [field_name]


def test_pause_publishes_branch_change(event_log, owner_client, branch, path):
    owner_client.put(f"{path}/pause", {"minutes": 15})

    assert event_log.events == [build_change_event("branches", branch.workspace_id)]
