import pytest

from team.tests.factories import create_invite, create_manager, create_member
from team.tests.requests import list_ids
from testing.clients import create_user_client, get_outcome
from workspaces.tests.factories import BranchFactory


def list_members(client, branch):
    return client.get(f"/workspaces/{branch.workspace_id}/memberships").json()


def get_owner_membership(branch):
    return branch.workspace.memberships.get(role="owner")


def test_list_has_only_active_members(owner_client, branch):
    member = create_member(branch)
    create_member(branch, status="removed")
    create_invite(branch)

    assert [row["id"] for row in list_members(owner_client, branch)] == list_ids(get_owner_membership(branch), member)


def test_manager_sees_owner_and_own_branches_only(manager_client, branch, other_branch):
    create_member(branch, other_branch)
    create_member(other_branch)

    rows = list_members(manager_client, branch)

    assert [(row["role"], row["branchIds"], row["canEdit"]) for row in rows] == [
        ("owner", [], False),
        ("manager", list_ids(branch), False),
        ("staff", list_ids(branch), True),
    ]


def test_staff_see_no_email_addresses(staff_client, branch):
    assert [row["email"] for row in list_members(staff_client, branch)] == [None, None]


@pytest.mark.parametrize("member_count", [1, 20])
def test_list_has_constant_query_count(owner_client, branch, member_count, django_assert_num_queries):
    for _ in range(member_count):
        create_member(branch)

    with django_assert_num_queries(3):
        list_members(owner_client, branch)


def test_owner_changes_role_and_branches(owner_client, branch, other_branch):
    member = create_member(branch)

    owner_client.patch(f"/memberships/{member.id}", {"role": "manager", "branchIds": list_ids(other_branch) * 2})

    member.refresh_from_db()
    assert (member.role, member.branch_ids) == ("manager", [other_branch.id])


@pytest.mark.parametrize("body", [{"role": "owner"}, {"role": ["staff"]}, {"branchIds": []}, {"branchIds": ["x"]}])
def test_invalid_change_is_field_error(owner_client, branch, body):
    response = owner_client.patch(f"/memberships/{create_member(branch).id}", body)

    assert [path.split(".")[0] for path in response.json()["fields"]] == list(body)


def test_branch_of_another_workspace_is_refused(owner_client, branch):
    response = owner_client.patch(f"/memberships/{create_member(branch).id}", {"branchIds": list_ids(BranchFactory())})

    assert list(response.json()["fields"]) == ["branchIds"]


def test_manager_edit_preserves_other_branches(branch, other_branch):
    third_branch = BranchFactory(workspace=branch.workspace)
    member = create_member(branch, other_branch)
    client = create_user_client(create_manager(branch, third_branch).user)

    response = client.patch(f"/memberships/{member.id}", {"branchIds": list_ids(third_branch)})

    member.refresh_from_db()
    assert member.branch_ids == [other_branch.id, third_branch.id]
    assert response.json()["branchIds"] == list_ids(third_branch)


def test_manager_removal_preserves_other_branches(manager_client, branch, other_branch):
    member = create_member(branch, other_branch)

    manager_client.delete(f"/memberships/{member.id}")

    member.refresh_from_db()
    assert (member.status, member.branch_ids) == ("active", [other_branch.id])


def test_manager_cannot_assign_unassigned_branch(manager_client, branch, other_branch):
    response = manager_client.patch(f"/memberships/{create_member(branch).id}", {"branchIds": list_ids(other_branch)})

    assert get_outcome(response) == (403, "permission_denied")


def test_manager_cannot_promote_staff(manager_client, branch):
    assert manager_client.patch(f"/memberships/{create_member(branch).id}", {"role": "manager"}).status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_manager_cannot_change_another_manager(manager_client, branch, method):
    response = getattr(manager_client, method)(f"/memberships/{create_manager(branch).id}", {"role": "staff"})

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize("client_name", ["owner_client", "manager_client"])
def test_nobody_changes_or_removes_owner(request, branch, client_name, method):
    send_request = getattr(request.getfixturevalue(client_name), method)

    assert send_request(f"/memberships/{get_owner_membership(branch).id}", {"role": "staff"}).status_code == 403


def test_member_leaves(staff, staff_client):
    staff_client.delete(f"/memberships/{staff.memberships.get().id}")

    assert staff_client.get("/workspaces").json() == []


def test_removal_revokes_only_invites_that_member_sent(owner_client, branch, manager):
    create_invite(branch, invited_by=manager.user)
    owner_invite = create_invite(branch, invited_by=branch.workspace.owner)

    owner_client.delete(f"/memberships/{manager.id}")

    assert list(branch.workspace.memberships.filter(status="invited")) == [owner_invite]


def test_demotion_revokes_sent_invites(owner_client, branch, manager):
    create_invite(branch, invited_by=manager.user)

    owner_client.patch(f"/memberships/{manager.id}", {"role": "staff"})

    assert not branch.workspace.memberships.filter(status="invited").exists()


def test_lost_branch_revokes_only_invites_to_it(owner_client, branch, other_branch):
    manager = create_manager(branch, other_branch)
    kept_invite = create_invite(branch, invited_by=manager.user)
    create_invite(other_branch, invited_by=manager.user)

    owner_client.patch(f"/memberships/{manager.id}", {"branchIds": list_ids(branch)})

    assert list(branch.workspace.memberships.filter(status="invited")) == [kept_invite]
