import pytest

from reports.tests.factories import NOON, add_history_entry, create_done_order
from reports.tests.requests import get_export_rows, get_report, request_report
from testing.clients import create_user_client
from workspaces.tests.factories import BranchFactory, MembershipFactory


@pytest.fixture(autouse=True)
def other_branch(branch):
    """`branch` sells 1 unit, an archived branch of its workspace 2, and another workspace 4."""
    other_branch = BranchFactory(workspace=branch.workspace, archived=True)
    for seller, qty in [(branch, 1), (other_branch, 2), (BranchFactory(), 4)]:
        add_history_entry(create_done_order(seller, qty=qty), "accepted", after_seconds=10 * qty)
    return other_branch


@pytest.fixture
def manager(branch):
    return MembershipFactory(workspace=branch.workspace, role="manager", branch_ids=[branch.id]).user


def summarize_report(report):
    return report["totalQar"], [row["quantity"] for row in report["topProducts"]], report["medianAcceptSeconds"]


def test_owner_report_covers_every_branch_of_workspace(owner_client, branch):
    assert summarize_report(get_report(owner_client, branch)) == ("76.50", [2, 1], 15)


def test_branch_id_narrows_report(owner_client, branch, other_branch):
    assert summarize_report(get_report(owner_client, branch, branchId=other_branch.id)) == ("51.00", [2], 20)


def test_branch_of_another_workspace_is_not_found(owner_client, branch):
    assert request_report(owner_client, branch, branchId=BranchFactory().id).status_code == 404


def test_manager_report_covers_assigned_branches(manager, branch):
    assert summarize_report(get_report(create_user_client(manager), branch)) == ("25.50", [1], 10)


def test_manager_export_covers_assigned_branches(manager, branch):
    assert [row["Quantity"] for row in get_export_rows(create_user_client(manager), branch)] == ["1"]


def test_manager_takings_cover_assigned_branches(manager, branch, time_machine):
    time_machine.move_to(NOON)

    response = create_user_client(manager).get(f"/workspaces/{branch.workspace_id}/reports/today")

    assert response.json()["totalQar"] == "25.50"
