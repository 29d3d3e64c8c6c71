import pytest

from menu.tests.factories import ProductFactory
from team.tests.factories import create_invite, create_member
from testing.clients import create_user_client
from workspaces.hours import build_closed_week
from workspaces.tests.factories import BranchFactory, WorkspaceFactory


def list_completed_steps(workspace):
    checklist = create_user_client(workspace.owner).get(f"/workspaces/{workspace.id}/setup").json()
    return [step for step, is_complete in checklist.items() if is_complete]


def test_new_workspace_has_no_completed_step():
    assert list_completed_steps(WorkspaceFactory()) == []


def test_branch_that_never_opens_has_no_hours():
    assert list_completed_steps(BranchFactory(hours=build_closed_week()).workspace) == ["hasBranch"]


@pytest.mark.parametrize("add_person", [create_member, create_invite])
def test_prepared_workspace_completes_every_step(add_person):
    branch = BranchFactory(workspace__logo="logo.jpg")
    ProductFactory(workspace=branch.workspace)
    add_person(branch)

    assert list_completed_steps(branch.workspace) == ["hasLogo", "hasBranch", "hasHours", "hasProduct", "hasTeam"]


def test_removed_records_complete_no_step():
    branch = BranchFactory(archived=True)
    ProductFactory(workspace=branch.workspace, deleted=True)
    create_member(branch, status="removed")

    assert list_completed_steps(branch.workspace) == []
