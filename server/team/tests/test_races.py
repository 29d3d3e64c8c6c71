from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from team.tests.factories import create_invite, create_manager
from team.tests.requests import post_invite, post_transfer
from testing.clients import create_user_client
from testing.races import run_concurrently
from workspaces.tests.factories import BranchFactory

pytestmark = pytest.mark.django_db(transaction=True)


def list_statuses(*actions):
    return sorted(response.status_code for response in run_concurrently(*actions))


def build_transfer(workspace, manager):
    return partial(post_transfer, create_user_client(workspace.owner), workspace, manager)


def test_parallel_transfers_leave_one_owner(branch):
    workspace = branch.workspace

    statuses = list_statuses(*(build_transfer(workspace, create_manager(branch)) for _ in range(2)))

    workspace.refresh_from_db()
    assert (statuses, workspace.memberships.get(role="owner").user) == ([200, 403], workspace.owner)


def test_manager_receives_only_one_of_two_workspaces():
    user = UserFactory()
    branches = BranchFactory.create_batch(2)

    statuses = list_statuses(*(build_transfer(item.workspace, create_manager(item, user=user)) for item in branches))

    assert statuses == [200, 409]


def test_transfer_and_leaving_exclude_each_other(branch, manager, manager_client):
    leave = partial(manager_client.delete, f"/memberships/{manager.id}")

    assert list_statuses(build_transfer(branch.workspace, manager), leave) in ([200, 403], [204, 400])


def test_double_accept_succeeds_once(branch):
    user = UserFactory()
    path = f"/invites/{create_invite(branch, email=user.email).id}/accept"

    assert list_statuses(*(partial(create_user_client(user).post, path) for _ in range(2))) == [200, 404]


def test_accept_and_revoke_exclude_each_other(branch, owner_client):
    user = UserFactory()
    path = f"/invites/{create_invite(branch, email=user.email).id}"

    statuses = list_statuses(
        partial(create_user_client(user).post, f"{path}/accept"), partial(owner_client.delete, path)
    )

    assert (statuses, user.memberships.count()) in (([200, 404], 1), ([204, 404], 0))


def test_parallel_invites_to_one_address_create_one(branch, owner_client, manager_client):
    statuses = list_statuses(partial(post_invite, owner_client, branch), partial(post_invite, manager_client, branch))

    assert statuses == [201, 400]
