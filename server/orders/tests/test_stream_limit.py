import time

import httpx
import pytest

from orders.stream_slots import SLOT_LIFETIME_FACTOR
from testing.clients import create_token, get_outcome
from testing.servers import RESPONSE_TIMEOUT_SECONDS, start_server

pytestmark = pytest.mark.django_db(transaction=True)

SHORT_LIFETIME_SECONDS = 3
POLL_INTERVAL_SECONDS = 0.1


@pytest.fixture(scope="module")
def limited_server(django_db_setup):
    with start_server(MAX_STREAMS_PER_USER="1") as server:
        yield server


def get_stream_status(server, token):
    headers = {"Authorization": f"Bearer {token}"}
    with httpx.stream("GET", f"{server.url}/orders/stream", headers=headers, trust_env=False) as response:
        return response.status_code


def wait_until_accepted(server, token):
    deadline = time.monotonic() + RESPONSE_TIMEOUT_SECONDS
    while (status := get_stream_status(server, token)) != 200 and time.monotonic() < deadline:
        time.sleep(POLL_INTERVAL_SECONDS)
    return status


def test_limit_counts_streams_of_other_sessions_and_processes(servers, limited_server, staff):
    with servers[0].open_stream(create_token(staff)):
        response = limited_server.request("GET", "/orders/stream", token=create_token(staff))

    assert (get_outcome(response), response.headers["Retry-After"]) == ((429, "too_many_requests"), "15")


def test_limit_does_not_affect_colleague(limited_server, staff, branch):
    with limited_server.open_stream(create_token(staff)):
        assert get_stream_status(limited_server, create_token(branch.workspace.owner)) == 200


def test_closed_and_refused_streams_free_their_slots(limited_server, staff):
    token = create_token(staff)
    with limited_server.open_stream(token):
        assert get_stream_status(limited_server, token) == 429

    assert wait_until_accepted(limited_server, token) == 200


def test_slot_of_crashed_process_expires(limited_server, staff):
    token = create_token(staff)
    with start_server(TAFADDAL_TEST_LIFETIME_SECONDS=str(SHORT_LIFETIME_SECONDS)) as server, server.open_stream(token):
        server.process.kill()
    assert get_stream_status(limited_server, token) == 429

    time.sleep(SHORT_LIFETIME_SECONDS * SLOT_LIFETIME_FACTOR)

    assert get_stream_status(limited_server, token) == 200
