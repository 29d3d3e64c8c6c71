import time
from functools import partial

import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import ProductFactory
from orders.tests.factories import OrderFactory
from team.tests.factories import create_invite, create_manager, create_member
from testing.clients import create_user_client, get_outcome
from testing.races import WRITE_DELAY_SECONDS, run_concurrently
from workspaces.tests.factories import BranchFactory


@pytest.fixture
def other_branch(branch):
    return BranchFactory(workspace=branch.workspace)


@pytest.fixture
def archive_branch(owner_client, branch, other_branch):
    return partial(owner_client.delete, f"/branches/{branch.id}")


def get_branch_ids_by_id(client, workspace_id, resource):
    return {entry["id"]: entry["branchIds"] for entry in client.get(f"/workspaces/{workspace_id}/{resource}").json()}


def test_archived_branch_leaves_list(archive_branch, owner_client, other_branch):
    archive_branch()

    branches = owner_client.get(f"/workspaces/{other_branch.workspace_id}/branches").json()
    assert [entry["id"] for entry in branches] == [str(other_branch.id)]


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_archived_branch_is_not_found(archive_branch, owner_client, branch, method):
    archive_branch()

    assert getattr(owner_client, method)(f"/branches/{branch.id}").status_code == 404


@pytest.mark.parametrize("status", ["new", "accepted", "preparing", "ready"])
def test_open_order_prevents_archiving(archive_branch, branch, status):
    OrderFactory(branch=branch, status=status)

    assert get_outcome(archive_branch()) == (409, "has_open_orders")


def test_open_order_at_other_branch_allows_archiving(archive_branch, other_branch):
    OrderFactory(branch=other_branch)

    assert archive_branch().status_code == 204


def test_last_branch_is_refused(archive_branch, owner_client, other_branch):
    archive_branch()

    assert get_outcome(owner_client.delete(f"/branches/{other_branch.id}")) == (409, "last_branch")


def test_owner_keeps_past_orders(archive_branch, owner_client, branch):
    order = OrderFactory(branch=branch, status="picked_up")

    assert archive_branch().status_code == 204
    assert [entry["id"] for entry in owner_client.get("/orders?state=done").json()["results"]] == [str(order.id)]


def test_members_stay_with_remaining_branches(archive_branch, owner_client, branch, other_branch):
    members = [create_member(branch), create_member(branch, other_branch)]

    archive_branch()

    branch_ids = get_branch_ids_by_id(owner_client, branch.workspace_id, "memberships")
    assert [branch_ids[str(member.id)] for member in members] == [[], [str(other_branch.id)]]


def test_member_without_branch_sees_only_owner_and_self(archive_branch, branch, other_branch):
    manager = create_manager(branch)
    create_member(branch, other_branch)
    owner = branch.workspace.memberships.get(role="owner")

    archive_branch()

    members = get_branch_ids_by_id(create_user_client(manager.user), branch.workspace_id, "memberships")
    assert list(members) == [str(owner.id), str(manager.id)]


def test_owner_reassigns_member_without_branch(archive_branch, owner_client, branch, other_branch):
    member = create_member(branch)
    archive_branch()

    response = owner_client.patch(f"/memberships/{member.id}", {"branchIds": [str(other_branch.id)]})

    assert response.json()["branchIds"] == [str(other_branch.id)]


def test_only_invites_with_another_branch_remain(archive_branch, owner_client, branch, other_branch):
    create_invite(branch)
    invite = create_invite(branch, other_branch)

    archive_branch()

    invites = get_branch_ids_by_id(owner_client, branch.workspace_id, "invites")
    assert invites == {str(invite.id): [str(other_branch.id)]}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("archive_delay_seconds", [0, WRITE_DELAY_SECONDS])
def test_archiving_and_intake_exclude_each_other(archive_branch, marketplace_client, branch, archive_delay_seconds):
    item = build_item(ProductFactory(workspace=branch.workspace))

    def archive_after_delay():
        time.sleep(archive_delay_seconds)
        return archive_branch()

    responses = run_concurrently(archive_after_delay, partial(post_order, marketplace_client, branch, item))

    assert [response.status_code for response in responses] in ([204, 422], [409, 201])


@pytest.mark.django_db(transaction=True)
def test_parallel_archiving_leaves_one_branch(archive_branch, other_branch):
    second_client = create_user_client(other_branch.workspace.owner)

    responses = run_concurrently(archive_branch, partial(second_client.delete, f"/branches/{other_branch.id}"))

    assert sorted(response.status_code for response in responses) == [204, 409]
