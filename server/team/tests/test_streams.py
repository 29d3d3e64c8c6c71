"""Streams are read from one server process while another process writes."""

import pytest

from accounts.tests.factories import UserFactory
from orders.tests.streams import RECONNECT, place_order
from team.tests.factories import create_invite, create_member
from team.tests.requests import list_ids
from testing.clients import create_token, get_outcome
from testing.event_log import build_change_event

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def send_as_owner(servers, branch):
    token = create_token(branch.workspace.owner)
    return lambda method, path, body=None: servers[1].request(method, path, token=token, json=body)


def test_removed_member_gets_nothing_more(servers, send_as_owner, branch):
    member = create_member(branch)
    token = create_token(member.user)

    with servers[0].open_stream(token) as events:
        send_as_owner("DELETE", f"/memberships/{member.id}")
        order_id = place_order(servers[1], branch)

        assert list(events) == [RECONNECT]
    assert get_outcome(servers[0].request("GET", f"/orders/{order_id}", token=token)) == (404, "not_found")


def test_removed_assignment_delivers_nothing_more(servers, send_as_owner, branch, other_branch):
    member = create_member(branch, other_branch)
    token = create_token(member.user)

    with servers[0].open_stream(token) as events:
        send_as_owner("PATCH", f"/memberships/{member.id}", {"branchIds": list_ids(other_branch)})
        order_id = place_order(servers[1], branch)

        assert list(events) == [RECONNECT]
    assert get_outcome(servers[0].request("GET", f"/orders/{order_id}", token=token)) == (403, "permission_denied")


def test_reopened_stream_has_only_remaining_branch(servers, send_as_owner, branch, other_branch):
    member = create_member(branch, other_branch)
    send_as_owner("PATCH", f"/memberships/{member.id}", {"branchIds": list_ids(other_branch)})

    with servers[0].open_stream(create_token(member.user)) as events:
        place_order(servers[1], branch)
        order_id = place_order(servers[1], other_branch)

        assert next(events).data["id"] == order_id


def test_new_branch_makes_owner_resubscribe(servers, send_as_owner, branch):
    with servers[0].open_stream(create_token(branch.workspace.owner)) as events:
        send_as_owner("POST", f"/workspaces/{branch.workspace_id}/branches", {"nameEn": "Lusail"})

        assert list(events) == [RECONNECT]


def test_archiving_makes_assigned_member_resubscribe(servers, send_as_owner, branch, other_branch, staff):
    with servers[0].open_stream(create_token(staff)) as events:
        send_as_owner("DELETE", f"/branches/{branch.id}")

        assert list(events)[-1] == RECONNECT


def test_team_hears_of_archived_branch(servers, send_as_owner, branch, other_branch, staff):
    with servers[0].open_stream(create_token(staff)) as events:
        send_as_owner("DELETE", f"/branches/{other_branch.id}")

        assert next(events) == build_change_event("branches", branch.workspace_id)


def test_closing_ends_members_streams(servers, send_as_owner, branch, staff):
    with servers[0].open_stream(create_token(staff)) as events:
        send_as_owner("DELETE", f"/workspaces/{branch.workspace_id}")

        assert list(events) == [RECONNECT]


def test_invitee_hears_of_new_invite(servers, send_as_owner, branch):
    user = UserFactory()
    body = {"email": user.email, "role": "staff", "branchIds": list_ids(branch)}

    with servers[0].open_stream(create_token(user)) as events:
        send_as_owner("POST", f"/workspaces/{branch.workspace_id}/invites", body)

        assert next(events) == build_change_event("invites", branch.workspace_id)


def test_invitee_hears_of_revocation(servers, send_as_owner, branch):
    user = UserFactory()
    invite = create_invite(branch, email=user.email)

    with servers[0].open_stream(create_token(user)) as events:
        send_as_owner("DELETE", f"/invites/{invite.id}")

        assert next(events) == build_change_event("invites", branch.workspace_id)


def test_team_hears_of_accepted_invite(servers, branch, staff):
    user = UserFactory()
    invite = create_invite(branch, email=user.email)

    with servers[0].open_stream(create_token(staff)) as events:
        servers[1].request("POST", f"/invites/{invite.id}/accept", token=create_token(user))

        assert next(events) == build_change_event("team", branch.workspace_id)
