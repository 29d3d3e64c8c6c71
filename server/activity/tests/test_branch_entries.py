from datetime import timedelta

import pytest

from activity.tests.requests import list_branch_names, list_kinds, list_values
from workspaces.tests.factories import ALWAYS_OPEN


def test_hours_entry_lists_changed_weekdays(owner_client, branch):
    hours = ALWAYS_OPEN | {"4": {"open": "08:00", "close": "02:00"}, "5": None}

    owner_client.patch(f"/branches/{branch.id}", {"hours": hours})

    assert list_values(owner_client, branch, "kind", "weekdays") == [("hours_changed", [4, 5])]


def test_unchanged_branch_save_leaves_no_entry(owner_client, branch):
    body = {"hours": ALWAYS_OPEN, "hoursOverrides": [], "pickupPaused": False}

    response = owner_client.patch(f"/branches/{branch.id}", body)

    assert (response.status_code, list_kinds(owner_client, branch)) == (200, [])


def test_hours_override_is_recorded(owner_client, branch):
    override = {"startDate": "2030-12-18", "endDate": "2030-12-18", "hours": None}

    owner_client.patch(f"/branches/{branch.id}", {"hoursOverrides": [override]})

    assert list_kinds(owner_client, branch) == ["hours_overrides_changed"]


def test_pause_entry_has_end_time(owner_client, branch):
    response = owner_client.put(f"/branches/{branch.id}/pause", {"minutes": 30})

    assert list_values(owner_client, branch, "kind", "until") == [("paused", response.json()["pausedUntil"])]


def test_repeated_indefinite_pause_is_recorded_once(owner_client, branch):
    owner_client.put(f"/branches/{branch.id}/pause", {"minutes": None})

    owner_client.patch(f"/branches/{branch.id}", {"pickupPaused": True})

    assert list_kinds(owner_client, branch) == ["paused"]


def test_busy_entry_has_extra_minutes(owner_client, branch):
    owner_client.put(f"/branches/{branch.id}/busy", {"extraMinutes": 20})

    assert list_values(owner_client, branch, "kind", "extraPrepMinutes") == [("busy_started", 20)]


@pytest.mark.parametrize(
    ("route", "body", "elapsed_minutes", "expected_kinds"),
    [
        ("pause", {"minutes": 15}, 5, ["resumed", "paused"]),
        ("pause", {"minutes": 15}, 16, ["paused"]),
        ("busy", {"extraMinutes": 10}, 5, ["busy_ended", "busy_started"]),
        ("busy", {"extraMinutes": 10}, 61, ["busy_started"]),
    ],
)
def test_end_is_recorded_only_before_expiry(owner_client, branch, clock, route, body, elapsed_minutes, expected_kinds):
    owner_client.put(f"/branches/{branch.id}/{route}", body)
    clock.shift(timedelta(minutes=elapsed_minutes))

    owner_client.delete(f"/branches/{branch.id}/{route}")

    assert list_kinds(owner_client, branch) == expected_kinds


def test_entry_keeps_name_of_renamed_branch(owner_client, branch):
    owner_client.put(f"/branches/{branch.id}/pause", {"minutes": None})

    owner_client.patch(f"/branches/{branch.id}", {"nameEn": "Katara"})

    assert list_branch_names(owner_client, branch) == [("paused", ["Al Sadd"])]
