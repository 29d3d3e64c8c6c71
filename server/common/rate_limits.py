"""Counters in Redis, shared by all server processes. `settings.RATE_LIMITS` defines each limit by name."""

import hashlib
import ipaddress
import logging
from datetime import timedelta
from functools import cache

from django.conf import settings
from django.http import HttpRequest
from django.utils import timezone
from redis import Redis, RedisError

from common.errors import TooManyRequestsError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
# One subscriber controls a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


def consume_rate_limit(name: str, *, subject: str) -> None:
    """Count one use by `subject`, and raise TooManyRequestsError over the limit. The first use starts the window."""
    max_count, window = settings.RATE_LIMITS[name]
    key = _build_key(name, subject)
    try:
        pipeline = _get_client().pipeline()
        pipeline.set(key, 0, ex=window, nx=True)
        pipeline.incr(key)
        pipeline.pttl(key)
        _, count, remaining_ms = pipeline.execute()
    except RedisError as error:
        # A Redis outage must not keep a restaurant from signing in.
        logger.warning("Rate limit %s was not checked: %s", name, error)
        return
    if count > max_count:
        raise TooManyRequestsError(retry_at=timezone.now() + timedelta(milliseconds=remaining_ms))


def reset_rate_limit(name: str, *, subject: str) -> None:
    try:
        _get_client().delete(_build_key(name, subject))
    except RedisError as error:
        logger.warning("Rate limit %s was not reset: %s", name, error)


def get_client_address(request: HttpRequest) -> str:
    """Return the subject of a per-IP limit.

    X-Forwarded-For is never read here: uvicorn applies it to REMOTE_ADDR, and only from FORWARDED_ALLOW_IPS.
    """
    remote_address: str = request.META.get("REMOTE_ADDR", "")
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def _build_key(name: str, subject: str) -> str:
    # Hashing keeps e-mail and IP addresses out of Redis.
    return f"{settings.RATE_LIMIT_KEY_PREFIX}:{name}:{hashlib.sha256(subject.encode()).hexdigest()}"


@cache
def _get_client() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
    )
