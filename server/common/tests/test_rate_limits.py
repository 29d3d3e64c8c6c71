import time
from datetime import timedelta
from unittest.mock import Mock

import pytest
from redis import Redis, RedisError

from accounts.tests.factories import UserFactory
from accounts.tests.requests import sign_in
from common.errors import TooManyRequestsError
from common.rate_limits import consume_rate_limit, get_client_address


def test_limit_ends_after_reported_delay(settings):
    settings.RATE_LIMITS = {"example": (1, timedelta(seconds=1))}
    consume_rate_limit("example", subject="noora")
    with pytest.raises(TooManyRequestsError) as refusal:
        consume_rate_limit("example", subject="noora")

    # The window is a Redis expiry, which the test clock cannot advance.
    time.sleep(refusal.value.retry_after_seconds + 0.01)

    assert consume_rate_limit("example", subject="noora") is None


def test_sign_in_works_without_redis(monkeypatch):
    monkeypatch.setattr(Redis, "pipeline", Mock(side_effect=RedisError))
    monkeypatch.setattr(Redis, "delete", Mock(side_effect=RedisError))

    assert sign_in(UserFactory().email).status_code == 200


@pytest.mark.parametrize(
    ("remote_address", "expected_subject"),
    [("192.0.2.1", "192.0.2.1"), ("::ffff:192.0.2.1", "192.0.2.1"), ("2001:db8:0:1::5", "2001:db8:0:1::/64")],
)
def test_client_is_ipv4_address_or_ipv6_network(rf, remote_address, expected_subject):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected_subject
