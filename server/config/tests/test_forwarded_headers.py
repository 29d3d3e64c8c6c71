"""Real server processes, because uvicorn applies the forwarded headers before Django sees the request."""

from uuid import uuid4

import pytest
from django.conf import settings

from testing.servers import start_server

pytestmark = pytest.mark.django_db(transaction=True)

MAX_REQUEST_COUNT = settings.RATE_LIMITS["reset_mail_per_ip"][0]
LIMITED_STATUSES = [202] * MAX_REQUEST_COUNT + [429]


def start_isolated_server(trusted_proxy):
    """Its own run id gives the server its own rate-limit counters."""
    return start_server(FORWARDED_ALLOW_IPS=trusted_proxy, TAFADDAL_TEST_RUN_ID=uuid4().hex)


@pytest.fixture(scope="module")
def proxied_server(django_db_setup):
    """The test connects from the trusted address, and sends the header as a proxy that appends to it would."""
    with start_isolated_server(trusted_proxy="127.0.0.1") as server:
        yield server


def request_reset(server, forwarded_for):
    body = {"email": f"{uuid4().hex}@example.com"}
    return server.request("POST", "/auth/forgot", json=body, headers={"X-Forwarded-For": forwarded_for}).status_code


def exceed_limit(server, header_template):
    return [request_reset(server, header_template.format(index=index)) for index in range(MAX_REQUEST_COUNT + 1)]


def test_header_from_untrusted_peer_is_ignored():
    with start_isolated_server(trusted_proxy="192.0.2.1") as server:
        assert exceed_limit(server, "198.51.100.{index}") == LIMITED_STATUSES


def test_entries_forged_before_proxy_entry_are_ignored(proxied_server):
    assert exceed_limit(proxied_server, "198.51.100.{index}, 127.0.0.1, 203.0.113.1") == LIMITED_STATUSES


def test_clients_behind_proxy_have_separate_limits(proxied_server):
    exceed_limit(proxied_server, "203.0.113.2")

    assert [request_reset(proxied_server, address) for address in ("203.0.113.2", "203.0.113.3")] == [429, 202]


def test_addresses_of_one_ipv6_network_share_limit(proxied_server):
    assert exceed_limit(proxied_server, "2001:db8::{index}") == LIMITED_STATUSES
