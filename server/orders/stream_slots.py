"""Counts each user's open streams across server processes, in a Redis sorted set scored by expiry time."""

import time
from contextlib import suppress
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

from django.conf import settings
from django.utils import timezone
from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis

from common.errors import ServiceUnavailableError, TooManyRequestsError

# Longer than any stream lives, so only a slot that a crashed process did not release expires.
SLOT_LIFETIME_FACTOR = 1.2
RETRY_DELAY = timedelta(seconds=15)
REDIS_CONNECTION_COUNT = 4
REDIS_TIMEOUT_SECONDS = 2


class StreamSlot:
    def __init__(self, user_id: UUID) -> None:
        self._key = f"{settings.REDIS_KEY_PREFIX}:stream-slots:{user_id}"
        self._member = uuid4().hex

    async def acquire(self) -> None:
        """Raise TooManyRequestsError above MAX_STREAMS_PER_USER. Call `release` whether or not it raises."""
        now = time.time()
        lifetime = timedelta(seconds=settings.STREAM_LIFETIME_SECONDS * SLOT_LIFETIME_FACTOR)
        pipeline = _get_client().pipeline()
        pipeline.zremrangebyscore(self._key, "-inf", now)
        pipeline.zadd(self._key, {self._member: now + lifetime.total_seconds()})
        pipeline.pexpire(self._key, lifetime)
        pipeline.zcard(self._key)
        try:
            *_, slot_count = await pipeline.execute()
        except RedisError as error:
            raise ServiceUnavailableError from error
        if slot_count > settings.MAX_STREAMS_PER_USER:
            raise TooManyRequestsError(retry_at=timezone.now() + RETRY_DELAY)

    async def release(self) -> None:
        # A slot that cannot be removed expires.
        with suppress(RedisError):
            await _get_client().zrem(self._key, self._member)


@cache
def _get_client() -> Redis:
    """All streams of the process share these connections, on its one event loop."""
    pool = BlockingConnectionPool.from_url(
        settings.REDIS_URL,
        max_connections=REDIS_CONNECTION_COUNT,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Redis(connection_pool=pool)
