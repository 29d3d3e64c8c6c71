from datetime import UTC, datetime

import pytest

from testing.clients import create_user_client
from testing.schema import assert_matches_component
from workspaces.hours import build_closed_week
from workspaces.tests.factories import BranchFactory, MembershipFactory, WorkspaceFactory

FRIDAY_HOURS = {"open": "08:00", "close": "23:00", "breaks": [{"start": "11:00", "end": "13:00"}]}


def list_branch_ids(client, workspace):
    return [branch["id"] for branch in client.get(f"/workspaces/{workspace.id}/branches").json()]


def read_branch(branch):
    return create_user_client(branch.workspace.owner).get(f"/branches/{branch.id}").json()


def test_workspaces_carry_callers_role(branch, staff, staff_client):
    owned_workspace = WorkspaceFactory(owner=staff)
    WorkspaceFactory()

    roles = [(workspace["id"], workspace["role"]) for workspace in staff_client.get("/workspaces").json()]

    assert roles == [(str(branch.workspace_id), "staff"), (str(owned_workspace.id), "owner")]


def test_owner_lists_all_branches_except_archived(branch, owner_client):
    second_branch = BranchFactory(workspace=branch.workspace)
    BranchFactory(workspace=branch.workspace, archived=True)

    assert list_branch_ids(owner_client, branch.workspace) == [str(branch.id), str(second_branch.id)]


@pytest.mark.parametrize("role", ["manager", "staff"])
def test_member_lists_only_assigned_branches(branch, role):
    BranchFactory(workspace=branch.workspace)
    member = MembershipFactory(workspace=branch.workspace, role=role, branch_ids=[branch.id]).user

    assert list_branch_ids(create_user_client(member), branch.workspace) == [str(branch.id)]


def test_archived_branch_is_404():
    assert read_branch(BranchFactory(archived=True))["code"] == "not_found"


@pytest.mark.parametrize(
    ("utc_hour", "is_paused", "expected"),
    [
        (6, False, ("open", None, "2027-01-15T08:00:00.000Z")),
        (9, False, ("closed", "2027-01-15T10:00:00.000Z", "2027-01-15T10:00:00.000Z")),
        (6, True, ("paused", None, None)),
    ],
    ids=["before Friday break", "during Friday break", "paused"],
)
def test_branch_reports_open_state(time_machine, utc_hour, is_paused, expected):
    time_machine.move_to(datetime(2027, 1, 15, utc_hour, tzinfo=UTC))

    body = read_branch(BranchFactory(hours=build_closed_week() | {"5": FRIDAY_HOURS}, pickup_paused=is_paused))

    assert (body["openState"], body["nextOpeningAt"], body["openStateChangesAt"]) == expected


def test_branch_with_overrides_and_pin_matches_schema():
    overrides = [
        {"startDate": "2027-02-08", "endDate": "2027-03-08", "hours": FRIDAY_HOURS},
        {"startDate": "2027-03-09", "endDate": "2027-03-11", "hours": None},
    ]

    body = read_branch(BranchFactory(hours=build_closed_week(), hours_overrides=overrides, lat=25.28, lng=51.53))

    assert_matches_component(body, "Branch")
    assert body["hoursOverrides"] == overrides
