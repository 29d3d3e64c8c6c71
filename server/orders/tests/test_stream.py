"""Streams are read from one server process while another process, or the test itself, writes."""

import socket

import pytest
from django.conf import settings

from accounts.tests.factories import UserFactory
from common.events import close_user_streams
from orders.tests.factories import OrderFactory
from orders.tests.requests import build_status_body
from orders.tests.streams import RECONNECT, place_order
from testing.clients import create_token, get_outcome
from testing.event_log import build_change_event
from testing.schema import assert_matches_component
from testing.servers import RESPONSE_TIMEOUT_SECONDS, start_server
from workspaces.events import Resource, publish_resource_change
from workspaces.tests.factories import BranchFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(staff):
    return create_token(staff)


def test_new_order_reaches_stream_in_another_process(servers, branch, token):
    with servers[0].open_stream(token) as events:
        order_id = place_order(servers[1], branch)
        event = next(events)

    assert (event.name, event.data["id"]) == ("order.created", order_id)
    assert_matches_component(event.data, "Order")


def test_status_change_reaches_streams_in_both_processes(servers, branch, token):
    order = OrderFactory(branch=branch)
    body = build_status_body(order, "accepted")

    with servers[0].open_stream(token) as first_events, servers[1].open_stream(token) as second_events:
        accepted = servers[1].request("PATCH", f"/orders/{order.id}/status", token=token, json=body).json()

        assert [next(first_events), next(second_events)] == [("order.updated", accepted)] * 2


def test_stream_omits_orders_of_other_branches(servers, branch, token):
    with servers[0].open_stream(token) as events:
        place_order(servers[1], BranchFactory(workspace=branch.workspace))
        place_order(servers[1], BranchFactory())
        order_id = place_order(servers[1], branch)

        assert next(events).data["id"] == order_id


def test_orders_placed_while_disconnected_are_listed_once(servers, branch, token):
    with servers[0].open_stream(token):
        pass
    order_ids = [place_order(servers[1], branch) for _ in range(2)]

    with servers[0].open_stream(token):
        page = servers[0].request("GET", "/orders", token=token).json()

    assert [order["id"] for order in page["results"]] == order_ids


def test_resource_change_reaches_workspace_member(servers, branch, token):
    with servers[0].open_stream(token) as events:
        publish_resource_change(workspace_id=branch.workspace_id, resource=Resource.MENU)
        event = next(events)

    assert event == build_change_event("menu", branch.workspace_id)
    assert_matches_component(event.data, "ResourceChange")


def test_sign_out_ends_only_that_sessions_streams(servers, branch, staff, token):
    with servers[0].open_stream(token) as events, servers[0].open_stream(create_token(staff)) as other_events:
        servers[1].request("POST", "/auth/logout", token=token)
        assert list(events) == [RECONNECT]

        place_order(servers[1], branch)
        assert next(other_events).name == "order.created"


def test_access_change_ends_stream_before_later_events(servers, branch, staff, token):
    with servers[0].open_stream(token) as events:
        close_user_streams(user_id=staff.id)
        place_order(servers[1], branch)

        assert list(events) == [RECONNECT]


@pytest.mark.parametrize("bearer", [None, "malformed", settings.MARKETPLACE_API_KEY])
def test_stream_needs_partner_token(servers, bearer):
    response = servers[0].request("GET", "/orders/stream", token=bearer, headers={"Accept-Language": "ar"})

    assert response.status_code == 401
    assert response.json() == {"code": "not_authenticated", "message": "سجّل الدخول للمتابعة."}


def test_stream_refuses_revoked_session(servers, staff, token):
    staff.sessions.all().delete()

    assert get_outcome(servers[0].request("GET", "/orders/stream", token=token)) == (401, "not_authenticated")


def test_stream_refuses_unverified_account(servers):
    response = servers[0].request("GET", "/orders/stream", token=create_token(UserFactory(email_verified=False)))

    assert get_outcome(response) == (403, "email_not_verified")


def test_stream_pings_until_lifetime_ends(token):
    with (
        start_server(TAFADDAL_TEST_PING_SECONDS="0.1", TAFADDAL_TEST_LIFETIME_SECONDS="1") as server,
        server.open_stream(token) as events,
    ):
        *earlier_events, last_event = events

    assert ({event.name for event in earlier_events}, last_event) == ({"ping"}, RECONNECT)


def test_shutdown_ends_streams_and_process(token):
    with start_server() as server, server.open_stream(token) as events:
        server.process.terminate()

        assert list(events) == [RECONNECT]
        server.process.wait(RESPONSE_TIMEOUT_SECONDS)


def test_without_redis_stream_is_503_and_writes_succeed(branch, token):
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        with start_server(REDIS_URL=f"redis://127.0.0.1:{closed_port.getsockname()[1]}") as server:
            stream_response = server.request("GET", "/orders/stream", token=token)
            order_id = place_order(server, branch)

    assert get_outcome(stream_response) == (503, "service_unavailable")
    assert str(branch.orders.get().id) == order_id
