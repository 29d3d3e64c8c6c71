"""Connects all the streams of a process to the channel layer, over a fixed number of Redis connections.

With the layer's own `receive`, the consumers take turns reading the queue that they share. A client that disconnects
during its turn cancels the read, which can lose a message that Redis has already popped for other streams.
"""

import asyncio
import logging
from collections.abc import Callable, Coroutine
from contextlib import suppress
from contextvars import Context
from typing import Any, Protocol

from redis import RedisError

from common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

# The layer opens one Redis connection for each concurrent command, and keeps it.
MAX_CONCURRENT_JOIN_COUNT = 4
JOIN_TIMEOUT_SECONDS = 5


class Stream(Protocol):
    def enqueue_message(self, message: dict[str, Any]) -> None: ...

    def close(self) -> None: ...


class StreamRouter:
    def __init__(self, layer: Any) -> None:
        """`layer` is a channels_redis.core.RedisChannelLayer."""
        self._layer = layer
        self._streams_by_channel: dict[str, Stream] = {}
        self._join_semaphore = asyncio.Semaphore(MAX_CONCURRENT_JOIN_COUNT)
        self._ended_subscriptions: list[tuple[str, str]] = []
        self._tasks_by_function: dict[object, asyncio.Task[None]] = {}

    async def add_stream(self, stream: Stream) -> str:
        """Return the name of a new channel whose messages go to `stream`."""
        channel: str = await self._layer.new_channel()
        self._streams_by_channel[channel] = stream
        self._ensure_running(self._route_messages)
        return channel

    async def join_group(self, group: str, channel: str) -> None:
        try:
            async with asyncio.timeout(JOIN_TIMEOUT_SECONDS), self._join_semaphore:
                await self._layer.group_add(group, channel)
        except TimeoutError as error:
            raise ServiceUnavailableError from error

    def remove_stream(self, channel: str, groups: list[str]) -> None:
        """Leave `groups` in the background, so that a shutdown does not wait for Redis."""
        del self._streams_by_channel[channel]
        self._ended_subscriptions += [(group, channel) for group in groups]
        self._ensure_running(self._discard_ended_subscriptions)

    def close_streams(self) -> None:
        for stream in self._streams_by_channel.values():
            stream.close()

    def _ensure_running(self, function: Callable[[], Coroutine[None, None, None]]) -> None:
        task = self._tasks_by_function.get(function)
        if task is None or task.done():
            # An empty context, because the task outlives the request that starts it.
            self._tasks_by_function[function] = asyncio.create_task(function(), context=Context())

    async def _route_messages(self) -> None:
        shared_channel = self._layer.non_local_name(await self._layer.new_channel())
        try:
            while True:
                channels, message = await self._layer.receive_single(shared_channel)
                # `group_send` addresses a list of channels, and `send` a single one.
                for channel in [channels] if isinstance(channels, str) else channels:
                    if stream := self._streams_by_channel.get(channel):
                        stream.enqueue_message(message)
        except RedisError as error:
            logger.warning("Closing all streams after a Redis failure: %s", error)
        finally:
            # A restarted Redis has lost every subscription. The next stream starts a new task.
            self.close_streams()

    async def _discard_ended_subscriptions(self) -> None:
        with suppress(RedisError):
            while self._ended_subscriptions:
                await self._layer.group_discard(*self._ended_subscriptions.pop())
        # A subscription that cannot be removed expires after the layer's `group_expiry`.
        self._ended_subscriptions.clear()
