from functools import partial

import pytest

from accounts.tests.factories import PASSWORD
from orders.tests.factories import OrderFactory
from orders.tests.requests import build_status_body
from team.tests.factories import create_invite, create_manager, create_member
from team.tests.requests import post_transfer
from testing.clients import create_user_client, get_outcome
from testing.races import run_concurrently
from workspaces.tests.factories import BranchFactory


def submit_page(client, user, **fields):
    return client.post("/delete-account", {"email": user.email, "password": PASSWORD, **fields})


def is_deleted(user):
    user.refresh_from_db()
    return not user.has_usable_password()


def test_deletion_revokes_token(staff_client):
    staff_client.delete("/me")

    assert get_outcome(staff_client.get("/me")) == (401, "not_authenticated")


def test_deletion_leaves_every_workspace(staff, staff_client):
    create_member(BranchFactory(), user=staff)

    staff_client.delete("/me")

    assert list(staff.memberships.values_list("status", flat=True)) == ["removed", "removed"]


def test_deletion_revokes_sent_invites(branch):
    user = create_manager(branch).user
    create_invite(branch, invited_by=user)

    create_user_client(user).delete("/me")

    assert not user.sent_invites.exists()


def test_deletion_removes_only_invites_to_own_address(staff, staff_client):
    other_branch = BranchFactory()
    create_invite(other_branch, email=staff.email)
    create_invite(other_branch, email="colleague@example.com")

    staff_client.delete("/me")

    invites = create_user_client(other_branch.workspace.owner).get(f"/workspaces/{other_branch.workspace_id}/invites")
    assert [invite["email"] for invite in invites.json()] == ["colleague@example.com"]


def test_order_history_loses_name(staff_client, owner_client, branch):
    order = OrderFactory(branch=branch)
    staff_client.patch(f"/orders/{order.id}/status", build_status_body(order, "accepted"))

    staff_client.delete("/me")

    assert owner_client.get(f"/orders/{order.id}/history").json()[-1]["actorName"] == "Deleted account"


def test_owner_is_refused(owner_client):
    assert get_outcome(owner_client.delete("/me")) == (409, "owns_workspace")


@pytest.mark.django_db(transaction=True)
def test_deleted_account_never_becomes_owner(owner_client, branch):
    manager = create_manager(branch)

    responses = run_concurrently(
        partial(post_transfer, owner_client, branch.workspace, manager),
        partial(create_user_client(manager.user).delete, "/me"),
    )

    assert [response.status_code for response in responses] in ([200, 409], [400, 204])


def test_page_is_available_in_arabic(client):
    assert "<h1>حذف الحساب</h1>" in client.get("/delete-account?lang=ar").text


def test_page_deletes_member(client, staff):
    assert (submit_page(client, staff).status_code, is_deleted(staff)) == (200, True)


@pytest.mark.parametrize("password", ["wrong password", "", "a\x00b"])
def test_page_refuses_wrong_password(client, staff, password):
    assert (submit_page(client, staff, password=password).status_code, is_deleted(staff)) == (400, False)


def test_page_shares_failed_sign_in_limit(client, staff, settings):
    max_count, _ = settings.RATE_LIMITS["failed_sign_in"]
    for _ in range(max_count):
        submit_page(client, staff, password="wrong password")

    assert submit_page(client, staff).status_code == 429


def test_page_offers_owner_managers_as_text(client, branch):
    manager = create_manager(branch, user__display_name="<b>Karim</b>")

    response = submit_page(client, branch.workspace.owner)

    assert f'<option value="{manager.id}">Transfer to &lt;b&gt;Karim&lt;/b&gt;' in response.text


def test_page_ignores_unlisted_successor(client, branch):
    owner = branch.workspace.owner

    assert (submit_page(client, owner, successor=create_member(branch).id).status_code, is_deleted(owner)) == (
        409,
        False,
    )


def test_page_transfers_then_deletes(client, branch):
    owner, manager = branch.workspace.owner, create_manager(branch)

    submit_page(client, owner, successor=manager.id)

    assert (is_deleted(owner), branch.workspace.memberships.get(status="active").user) == (True, manager.user)


def test_page_closes_then_deletes(client, branch):
    submit_page(client, branch.workspace.owner, successor="close")

    assert (is_deleted(branch.workspace.owner), branch.workspace.memberships.count()) == (True, 0)


def test_page_explains_open_orders(client, branch):
    OrderFactory(branch=branch)

    response = submit_page(client, branch.workspace.owner, successor="close")

    assert "Finish or reject the open orders" in response.text
    assert not is_deleted(branch.workspace.owner)
