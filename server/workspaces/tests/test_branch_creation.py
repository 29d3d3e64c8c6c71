from functools import partial

import pytest

from testing.clients import create_user_client, get_outcome
from testing.races import run_concurrently
from workspaces.hours import build_closed_week
from workspaces.models import Branch
from workspaces.services import CODE_PREFIXES
from workspaces.tests.factories import BranchFactory
from workspaces.tests.schedules import build_day, build_override


def post_branch(client, workspace_id, **fields):
    return client.post(f"/workspaces/{workspace_id}/branches", {"nameEn": "Lusail", **fields})


@pytest.fixture
def create_branch(owner_client, branch):
    return partial(post_branch, owner_client, branch.workspace_id)


def fill_workspace(workspace, branch_count, **fields):
    for prefix in CODE_PREFIXES[1:branch_count]:
        BranchFactory(workspace=workspace, code_prefix=prefix, **fields)


def test_name_alone_gives_closed_branch(create_branch):
    created = create_branch().json()

    assert (created["hours"], created["prepMinutes"], created["openState"]) == (build_closed_week(), 15, "closed")


def test_every_field_is_stored(create_branch, owner_client):
    fields = {
        "nameAr": "لوسيل",
        "area": "Lusail",
        "addressText": "Shop 7",
        "lat": 25.3889,
        "lng": 51.5275,
        "hours": build_closed_week() | {"5": build_day("08:00", "23:00", ("11:15", "12:45"))},
        "hoursOverrides": [build_override("2027-02-08", "2027-03-09", build_day("17:30", "03:00"))],
        "prepMinutes": 20,
        "pickupPaused": True,
    }

    stored = owner_client.get(f"/branches/{create_branch(**fields).json()['id']}").json()

    assert {name: stored[name] for name in fields} == fields


def test_clock_time_accepts_arabic_digits(create_branch):
    response = create_branch(hours={"0": {"open": "٠٨:٣٠", "close": "٢٣:٠٠"}})

    assert response.json()["hours"]["0"] == build_day("08:30", "23:00")


@pytest.mark.parametrize(
    "day",
    [
        build_day("18:00", "02:00", ("23:30", "00:30"), ("01:00", "01:15")),
        build_day("06:00", "06:00", ("03:00", "06:00")),
        build_day("08:00", "23:00", ("12:00", "13:00"), ("11:00", "12:00")),
    ],
    ids=["overnight", "all_day", "adjacent"],
)
def test_breaks_within_hours_are_accepted(create_branch, day):
    assert create_branch(hours={"0": day}).status_code == 201


@pytest.mark.parametrize(
    ("day", "path"),
    [
        (build_day("24:00", "02:00"), "open"),
        (build_day("08:00", "9:00"), "close"),
        (build_day("08:00", "23:00", ("12:00", "12:00")), "breaks.0.end"),
        (build_day("08:00", "23:00", ("07:00", "09:00")), "breaks.0"),
        (build_day("08:00", "23:00", ("13:00", "11:00")), "breaks.0"),
        (build_day("18:00", "02:00", ("01:30", "02:30")), "breaks.0"),
        (build_day("08:00", "23:00", ("12:00", "14:00"), ("11:00", "12:01")), "breaks"),
        (build_day("08:00", "23:00", *[(f"1{hour}:00", f"1{hour}:30") for hour in range(5)]), "breaks"),
    ],
)
def test_invalid_day_is_field_error(create_branch, day, path):
    assert list(create_branch(hours={"5": day}).json()["fields"]) == [f"hours.5.{path}"]


@pytest.mark.parametrize(
    ("fields", "path"),
    [
        ({"nameEn": ""}, "nameEn"),
        ({"hours": {"7": None}}, "hours"),
        ({"hours": []}, "hours"),
        ({"hoursOverrides": [build_override("2027-03-02", "2027-03-01")]}, "hoursOverrides.0.endDate"),
        ({"hoursOverrides": [build_override("2027-02-30", "2027-03-01")]}, "hoursOverrides.0.startDate"),
        ({"hoursOverrides": [build_override("2027-03-01", "2027-03-01")] * 2}, "hoursOverrides"),
        ({"lat": 25.3}, "lng"),
        ({"lat": "NaN", "lng": 51.5}, "lat"),
        ({"lat": 25.3, "lng": 181}, "lng"),
        ({"prepMinutes": 0}, "prepMinutes"),
        ({"prepMinutes": 181}, "prepMinutes"),
    ],
)
def test_invalid_field_is_field_error(create_branch, fields, path):
    assert list(create_branch(**fields).json()["fields"]) == [path]


def test_prefix_after_archived_z_is_aa(create_branch, branch):
    fill_workspace(branch.workspace, 26, archived=True)

    assert Branch.objects.get(id=create_branch().json()["id"]).code_prefix == "AA"


def test_hundredth_branch_is_the_last(create_branch, branch):
    fill_workspace(branch.workspace, 99)

    assert [get_outcome(create_branch()) for _ in range(2)] == [(201, None), (409, "limit_reached")]


@pytest.mark.django_db(transaction=True)
def test_parallel_branches_get_distinct_prefixes(branch):
    workspace = branch.workspace

    run_concurrently(*(partial(post_branch, create_user_client(workspace.owner), workspace.id) for _ in range(2)))

    assert sorted(workspace.branches.values_list("code_prefix", flat=True)) == ["A", "B", "C"]
