import pytest

from accounts.tests.factories import UserFactory
from activity.tests.requests import get_activity, list_branch_names, list_kinds, list_values
from team.tests.factories import create_invite, create_manager, create_member
from team.tests.requests import post_transfer
from testing.clients import create_user_client


def send_invite(client, branch, email):
    body = {"email": email, "role": "staff", "branchIds": [branch.id]}
    return client.post(f"/workspaces/{branch.workspace_id}/invites", body).json()


def test_invite_entry_has_address_and_role(owner_client, branch):
    send_invite(owner_client, branch, "sami@example.com")

    assert list_values(owner_client, branch, "kind", "inviteEmail", "role") == [
        ("invite_sent", "sami@example.com", "staff")
    ]


@pytest.mark.parametrize(("action", "expected_kind"), [("accept", "member_joined"), ("decline", "invite_declined")])
def test_answer_to_invite_is_attributed_to_invitee(owner_client, branch, action, expected_kind):
    invitee = UserFactory(display_name="Sami")

    create_user_client(invitee).post(f"/invites/{create_invite(branch, email=invitee.email).id}/{action}")

    assert list_values(owner_client, branch, "kind", "actorName") == [(expected_kind, "Sami")]


def test_revocation_by_manager_concerns_only_their_branch(owner_client, manager_client, branch, other_branch):
    manager_client.delete(f"/invites/{create_invite(branch, other_branch).id}")

    assert list_branch_names(owner_client, branch) == [("invite_revoked", ["Al Sadd"])]


def test_role_change_has_member_and_new_role(owner_client, branch):
    member = create_member(branch, user__display_name="Maria")

    owner_client.patch(f"/memberships/{member.id}", {"role": "manager"})

    assert list_values(owner_client, branch, "kind", "memberName", "role") == [("role_changed", "Maria", "manager")]


def test_reassignment_has_an_entry_for_each_direction(owner_client, branch, other_branch):
    owner_client.patch(f"/memberships/{create_member(branch).id}", {"branchIds": [other_branch.id]})

    assert list_branch_names(owner_client, branch) == [
        ("member_assigned", ["Lusail"]),
        ("member_unassigned", ["Al Sadd"]),
    ]


def test_unchanged_member_save_leaves_no_entry(owner_client, branch):
    response = owner_client.patch(
        f"/memberships/{create_member(branch).id}", {"role": "staff", "branchIds": [branch.id]}
    )

    assert (response.status_code, list_kinds(owner_client, branch)) == (200, [])


def test_removal_also_records_invites_that_it_revokes(owner_client, branch):
    manager = create_manager(branch)
    create_invite(branch, invited_by=manager.user)

    owner_client.delete(f"/memberships/{manager.id}")

    assert list_branch_names(owner_client, branch) == [("invite_revoked", ["Al Sadd"]), ("member_removed", ["Al Sadd"])]


def test_leaving_is_recorded(owner_client, branch):
    member = create_member(branch)

    create_user_client(member.user).delete(f"/memberships/{member.id}")

    assert list_kinds(owner_client, branch) == ["member_left"]


def test_archiving_records_lost_assignments(owner_client, branch, other_branch):
    create_member(branch, other_branch)
    create_invite(other_branch)

    owner_client.delete(f"/branches/{other_branch.id}")

    assert list_branch_names(owner_client, branch) == [
        ("member_unassigned", ["Lusail"]),
        ("invite_revoked", ["Lusail"]),
    ]


def test_every_manager_sees_ownership_transfer(owner_client, manager_client, branch, other_branch):
    post_transfer(owner_client, branch.workspace, create_manager(other_branch, user__display_name="Hessa"))

    assert list_values(manager_client, branch, "kind", "memberName") == [("ownership_transferred", "Hessa")]


def test_account_deletion_erases_name_and_address(owner_client, branch):
    user = UserFactory(display_name="Sami Khalil", email="sami@example.com")
    client = create_user_client(user)
    client.post(f"/invites/{send_invite(owner_client, branch, user.email)['id']}/accept")

    client.delete("/me")

    assert list_kinds(owner_client, branch) == ["member_left", "member_joined", "invite_sent"]
    assert "sami" not in get_activity(owner_client, branch).text.lower()


def test_closing_workspace_deletes_its_entries(owner_client, branch):
    send_invite(owner_client, branch, "sami@example.com")

    response = owner_client.delete(f"/workspaces/{branch.workspace_id}")

    assert (response.status_code, branch.workspace.activity_entries.count()) == (204, 0)
