from functools import partial

import pytest

from testing.clients import create_user_client
from testing.event_log import build_change_event
from testing.races import run_concurrently
from workspaces.hours import build_closed_week
from workspaces.tests.schedules import FRIDAY, THURSDAY, build_day, build_override, parse_qatar_time

PIN = {"lat": 25.3889, "lng": 51.5275}


def patch_branch(client, branch, **fields):
    return client.patch(f"/branches/{branch.id}", fields)


@pytest.fixture
def update_branch(owner_client, branch):
    return partial(patch_branch, owner_client, branch)


@pytest.fixture
def get_branch(owner_client, branch):
    return lambda: owner_client.get(f"/branches/{branch.id}").json()


@pytest.fixture
def get_state_at(branch, time_machine):
    def get_state(qatar_time):
        time_machine.move_to(parse_qatar_time(qatar_time).timestamp(), tick=False)
        body = create_user_client(branch.workspace.owner).get(f"/branches/{branch.id}").json()
        return body["openState"], body["nextOpeningAt"]

    return get_state


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"nameAr": "لوسيل", "area": "Lusail", "addressText": "Shop 7", "prepMinutes": 20},
        {"hoursOverrides": [build_override("2020-02-08", "2020-03-09", build_day("17:30", "03:00"))]},
        PIN,
    ],
)
def test_only_sent_fields_change(update_branch, get_branch, fields):
    expected = get_branch() | fields

    response = update_branch(**fields)

    assert response.json() == get_branch() == expected


def test_hours_replace_whole_week(update_branch):
    hours = {FRIDAY: build_day("08:00", "23:00")}

    assert update_branch(hours=hours).json()["hours"] == build_closed_week() | hours


def test_pause_overrides_open_hours(update_branch):
    assert update_branch(pickupPaused=True).json()["openState"] == "paused"


def test_null_coordinates_remove_pin(update_branch):
    update_branch(**PIN)

    updated = update_branch(lat=None, lng=None).json()

    assert (updated["lat"], updated["lng"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "path"),
    [
        ({"nameEn": " "}, "nameEn"),
        ({"lng": None}, "lng"),
        ({"hours": None}, "hours"),
        ({"hours": {FRIDAY: {"open": "08:00"}}}, "hours.5.close"),
        ({"hours": {FRIDAY: build_day("08:00", "23:00", ("07:00", "09:00"))}}, "hours.5.breaks.0"),
    ],
)
def test_invalid_change_stores_nothing(update_branch, get_branch, fields, path):
    expected = update_branch(**PIN).json()

    response = update_branch(area="Lusail", **fields)

    assert (list(response.json()["fields"]), get_branch()) == ([path], expected)


def test_change_is_published(update_branch, branch, event_log):
    update_branch(pickupPaused=True)

    assert event_log.events == [build_change_event("branches", branch.workspace_id)]


@pytest.mark.django_db(transaction=True)
def test_parallel_edits_keep_one_name(update_branch, branch):
    update_branch(nameAr="السد")
    clients = {name: create_user_client(branch.workspace.owner) for name in ("nameEn", "nameAr")}

    responses = run_concurrently(*(partial(patch_branch, clients[name], branch, **{name: ""}) for name in clients))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(
    ("qatar_time", "expected"), [("15 01:30", ("open", None)), ("15 02:00", ("closed", "2027-01-21T15:00:00.000Z"))]
)
def test_overnight_thursday_extends_into_closed_friday(update_branch, get_state_at, qatar_time, expected):
    update_branch(hours={THURSDAY: build_day("18:00", "02:00"), FRIDAY: None})

    assert get_state_at(qatar_time) == expected


def test_friday_break_is_closed_until_its_end(update_branch, get_state_at):
    update_branch(hours={FRIDAY: build_day("08:00", "23:00", ("11:00", "13:00"))})

    assert get_state_at("15 12:00") == ("closed", "2027-01-15T10:00:00.000Z")
