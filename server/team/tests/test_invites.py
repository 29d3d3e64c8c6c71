from datetime import timedelta

import pytest

from accounts.tests.factories import UserFactory
from team.services import invites
from team.tests.factories import create_invite, create_member
from team.tests.requests import list_ids, post_invite
from testing.clients import create_user_client, get_outcome
from testing.mail import deliver_mail, get_html
from workspaces.tests.factories import BranchFactory


@pytest.fixture
def invitee():
    return UserFactory(email="new@example.com")


@pytest.fixture
def invitee_client(invitee):
    return create_user_client(invitee)


def test_invited_manager_sees_only_assigned_branches(owner_client, invitee_client, other_branch):
    post_invite(owner_client, other_branch, email="New@Example.com", role="manager")
    [invite] = invitee_client.get("/invites").json()

    workspace = invitee_client.post(f"/invites/{invite['id']}/accept").json()

    branches = invitee_client.get(f"/workspaces/{workspace['id']}/branches").json()
    assert (workspace["role"], [branch["id"] for branch in branches]) == ("manager", list_ids(other_branch))


def test_received_invite_names_sender_and_branches(owner_client, invitee_client, branch):
    post_invite(owner_client, branch)

    [invite] = invitee_client.get("/invites").json()

    assert invite["invitedByName"] == "Noora"
    assert invite["branches"] == [{"id": str(branch.id), "nameEn": "Al Sadd", "nameAr": ""}]


def test_other_address_sees_no_invite(invitee_client, branch):
    create_invite(branch)

    assert invitee_client.get("/invites").json() == []


def test_unverified_account_cannot_accept(branch):
    user = UserFactory(email_verified=False)

    response = create_user_client(user).post(f"/invites/{create_invite(branch, email=user.email).id}/accept")

    assert get_outcome(response) == (403, "email_not_verified")


def test_revoked_invite_cannot_be_accepted(owner_client, invitee_client, invitee, branch):
    invite = create_invite(branch, email=invitee.email)
    owner_client.delete(f"/invites/{invite.id}")

    assert get_outcome(invitee_client.post(f"/invites/{invite.id}/accept")) == (404, "not_found")


def test_declined_invite_leaves_pending_list(owner_client, invitee_client, invitee, branch):
    invitee_client.post(f"/invites/{create_invite(branch, email=invitee.email).id}/decline")

    assert owner_client.get(f"/workspaces/{branch.workspace_id}/invites").json() == []


def test_removed_member_can_rejoin(owner_client, invitee_client, invitee, branch):
    create_member(branch, user=invitee, status="removed")
    invite_id = post_invite(owner_client, branch).json()["id"]

    assert invitee_client.post(f"/invites/{invite_id}/accept").status_code == 200


def test_duplicate_invite_is_field_error(owner_client, branch):
    create_invite(branch, email="new@example.com")

    response = post_invite(owner_client, branch, email="NEW@example.com")

    assert response.json()["fields"] == {"email": ["This address already has an invitation."]}


def test_inviting_member_is_field_error(owner_client, branch, staff):
    response = post_invite(owner_client, branch, email=staff.email)

    assert response.json()["fields"] == {"email": ["This person is already on the team."]}


def test_archived_branch_cannot_be_assigned(owner_client, branch):
    response = post_invite(owner_client, BranchFactory(workspace=branch.workspace, archived=True))

    assert list(response.json()["fields"]) == ["branchIds"]


def test_manager_cannot_invite_manager(manager_client, branch):
    assert get_outcome(post_invite(manager_client, branch, role="manager")) == (403, "permission_denied")


def test_manager_lists_invites_of_own_branches(manager_client, branch, other_branch):
    create_invite(branch, other_branch)
    create_invite(branch, role="manager")
    create_invite(other_branch)

    rows = manager_client.get(f"/workspaces/{branch.workspace_id}/invites").json()

    assert [(row["branchIds"], row["canEdit"]) for row in rows] == [(list_ids(branch), True), (list_ids(branch), False)]


def test_manager_revocation_preserves_other_branches(manager_client, branch, other_branch):
    invite = create_invite(branch, other_branch)

    manager_client.delete(f"/invites/{invite.id}")

    invite.refresh_from_db()
    assert invite.branch_ids == [other_branch.id]


@pytest.mark.parametrize(
    ("limit_name", "limit", "code"),
    [("MAX_MEMBER_COUNT", 2, "member_limit_reached"), ("MAX_PENDING_INVITE_COUNT", 1, "invite_limit_reached")],
)
def test_invite_over_limit_is_refused(owner_client, branch, monkeypatch, limit_name, limit, code):
    monkeypatch.setattr(invites, limit_name, limit)

    responses = [post_invite(owner_client, branch, email=email) for email in ("a@example.com", "b@example.com")]

    assert [get_outcome(response) for response in responses] == [(201, None), (409, code)]


def test_early_resend_reports_retry_time(owner_client, branch):
    invite = post_invite(owner_client, branch).json()

    response = owner_client.post(f"/invites/{invite['id']}/resend")

    assert (response.status_code, response.json()["retryAt"]) == (429, invite["resendAt"])


def test_resend_mails_once_per_cooldown(owner_client, branch, clock):
    invite = create_invite(branch)
    clock.shift(timedelta(seconds=61))

    statuses = [owner_client.post(f"/invites/{invite.id}/resend").status_code for _ in range(2)]

    assert (statuses, len(deliver_mail())) == ([200, 429], 1)


def test_mail_links_to_page_that_opens_app(owner_client, client, branch):
    post_invite(owner_client, branch)

    assert "http://testserver/invitations" in deliver_mail()[0].body
    assert 'href="tafaddal-partner://invitations"' in client.get("/invitations").text


def test_mail_uses_language_of_registered_recipient(owner_client, branch):
    post_invite(owner_client, branch, email=UserFactory(locale="ar").email)

    assert deliver_mail()[0].subject == "دعوة للانضمام إلى بيت المجبوس في تفضّل للشركاء"


def test_markup_and_line_breaks_in_name_stay_text(owner_client, branch):
    branch.workspace.name_en = "<b>{role}</b>\r\nBcc: x"
    branch.workspace.save()

    post_invite(owner_client, branch)

    [message] = deliver_mail()
    assert message.subject == "You're invited to join <b>{role}</b> Bcc: x on Tafaddal Partner"
    assert "&lt;b&gt;{role}&lt;/b&gt; Bcc: x" in get_html(message)


@pytest.mark.parametrize("invite_count", [1, 10])
def test_lists_have_constant_query_count(
    owner_client, invitee_client, invitee, branch, invite_count, django_assert_num_queries
):
    for _ in range(invite_count):
        create_invite(branch)
        create_invite(BranchFactory(), email=invitee.email, invited_by=branch.workspace.owner)

    with django_assert_num_queries(3):
        owner_client.get(f"/workspaces/{branch.workspace_id}/invites")
    with django_assert_num_queries(3):
        invitee_client.get("/invites")
