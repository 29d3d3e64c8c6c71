import pytest

from team.tests.factories import create_invite, create_manager, create_member
from team.tests.requests import post_transfer
from testing.clients import get_outcome
from workspaces.tests.factories import BranchFactory, WorkspaceFactory


def test_manager_becomes_owner(owner_client, manager_client, manager, branch):
    post_transfer(owner_client, branch.workspace, manager)

    workspace = manager_client.get(f"/workspaces/{branch.workspace_id}").json()
    assert (workspace["role"], workspace["ownerId"]) == ("owner", str(manager.user_id))


def test_former_owner_manages_every_branch(owner_client, manager, branch, other_branch):
    response = post_transfer(owner_client, branch.workspace, manager)

    assert response.json()["role"] == "manager"
    assert branch.workspace.owner.memberships.get().branch_ids == [branch.id, other_branch.id]


@pytest.mark.parametrize(
    "create_target",
    [
        create_member,
        lambda branch: create_invite(branch, role="manager"),
        lambda branch: create_manager(branch, status="removed"),
        lambda branch: create_manager(BranchFactory()),
    ],
    ids=["staff", "invited", "removed", "other_workspace"],
)
def test_only_active_manager_can_receive(owner_client, branch, create_target):
    response = post_transfer(owner_client, branch.workspace, create_target(branch))

    assert list(response.json()["fields"]) == ["membershipId"]


def test_owner_of_another_workspace_cannot_receive(owner_client, manager, branch):
    WorkspaceFactory(owner=manager.user)

    assert get_outcome(post_transfer(owner_client, branch.workspace, manager)) == (409, "manager_owns_workspace")
