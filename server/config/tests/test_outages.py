"""An outage is a loopback port that refuses connections, or that accepts them and never answers."""

import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import pytest

from accounts.tests.factories import PASSWORD
from common import rate_limits
from config.tests.permission_table import ROWS, create_actor_client
from orders.tests.streams import place_order
from testing.clients import create_token, get_outcome
from testing.permissions import ACTORS
from testing.servers import start_server

# Several times a process's request threads, so most of these requests wait in its queue.
CONCURRENT_REQUEST_COUNT = 40
MAX_RESPONSE_SECONDS = 5


@contextmanager
def reserve_address(*, is_listening):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        if is_listening:
            reserved_socket.listen()
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


@contextmanager
def assert_prompt():
    started_at = time.monotonic()
    yield
    assert time.monotonic() - started_at < MAX_RESPONSE_SECONDS


@pytest.fixture
def _refuse_redis_connections(settings):
    with reserve_address(is_listening=False) as address:
        settings.REDIS_URL = f"redis://{address}"
        settings.CHANNEL_LAYERS = {
            "default": settings.CHANNEL_LAYERS["default"] | {"CONFIG": {"hosts": [settings.REDIS_URL]}}
        }
        rate_limits._get_client.cache_clear()
        yield
    rate_limits._get_client.cache_clear()


@pytest.fixture(scope="module")
def server_with_unresponsive_redis(django_db_setup):
    with reserve_address(is_listening=True) as address, start_server(REDIS_URL=f"redis://{address}") as server:
        yield server


@pytest.fixture(scope="module", params=[False, True], ids=["refusing", "unresponsive"])
def server_without_postgresql(request):
    with (
        reserve_address(is_listening=request.param) as address,
        start_server(DATABASE_URL=f"postgresql://{address}/postgres") as server,
    ):
        yield server


@pytest.mark.usefixtures("_refuse_redis_connections")
@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.route}")
def test_route_succeeds_promptly_without_redis(row, branch, django_capture_on_commit_callbacks):
    actor = next(actor for actor in ACTORS if row.expected_statuses[actor] < 400)
    client = create_actor_client(actor, branch)
    call = row.prepare_call(branch)

    with assert_prompt(), django_capture_on_commit_callbacks(execute=True):
        response = getattr(client, row.method.lower())(
            row.route.format(id=call.id), call.data, format=call.format, headers=call.headers
        )

    assert response.status_code == row.expected_statuses[actor]


@pytest.mark.django_db(transaction=True)
def test_unresponsive_redis_does_not_block_sign_in(server_with_unresponsive_redis, staff):
    with assert_prompt():
        response = server_with_unresponsive_redis.request(
            "POST", "/auth/login", json={"email": staff.email, "password": PASSWORD}
        )

    assert response.status_code == 200


@pytest.mark.django_db(transaction=True)
def test_unresponsive_redis_does_not_block_order_intake(server_with_unresponsive_redis, branch):
    with assert_prompt():
        order_id = place_order(server_with_unresponsive_redis, branch)

    assert str(branch.orders.get().id) == order_id


@pytest.mark.parametrize("path", ["/me", "/orders/stream"])
def test_valid_token_gets_prompt_503_without_postgresql(server_without_postgresql, staff, path):
    with assert_prompt():
        response = server_without_postgresql.request("GET", path, token=create_token(staff))

    assert get_outcome(response) == (503, "service_unavailable")


def test_queued_requests_get_prompt_503_without_postgresql(server_without_postgresql, staff):
    headers = {"Authorization": f"Bearer {create_token(staff)}"}
    client = httpx.Client(base_url=server_without_postgresql.url, headers=headers, trust_env=False)

    with client, assert_prompt(), ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        responses = list(executor.map(client.get, ["/orders"] * CONCURRENT_REQUEST_COUNT))

    assert {get_outcome(response) for response in responses} == {(503, "service_unavailable")}


def test_health_is_204_without_postgresql(server_without_postgresql):
    response = server_without_postgresql.request("GET", "/health")

    assert response.status_code == 204
