"""The lifecycle of a server-sent event stream. A stream holds no thread and no database connection."""

import asyncio
import logging
import random
from contextlib import suppress
from functools import cache
from typing import Any

from channels.consumer import AsyncConsumer, get_handler_name
from channels.exceptions import StopConsumer
from channels.layers import get_channel_layer
from channels.utils import await_many_dispatch
from django.conf import settings
from django.db import OperationalError
from redis import RedisError

from common.asgi import send_error
from common.errors import ApiError, ServiceUnavailableError
from common.events import encode_event
from common.stream_router import StreamRouter

logger = logging.getLogger(__name__)

RESPONSE_HEADERS = [
    (b"content-type", b"text/event-stream; charset=utf-8"),
    (b"cache-control", b"no-store"),
    (b"x-accel-buffering", b"no"),
]
# A client that falls this far behind must reconnect and refetch.
MAX_QUEUED_MESSAGE_COUNT = 1000


@cache
def _get_router() -> StreamRouter:
    return StreamRouter(get_channel_layer())


def close_all_streams() -> None:
    _get_router().close_streams()


class EventStreamConsumer(AsyncConsumer):
    def __init__(self) -> None:
        self._groups: list[str] = []
        self._messages: asyncio.Queue[dict[str, Any]] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self._closing = asyncio.Event()
        self._keepalive_task: asyncio.Task[None] | None = None
        self._has_responded = False

    async def subscribe(self) -> None:
        """Authorize the request and call `join_group`, or raise an ApiError."""
        raise NotImplementedError

    async def join_group(self, group: str) -> None:
        await _get_router().join_group(group, self.channel_name)
        self._groups.append(group)

    def enqueue_message(self, message: dict[str, Any]) -> None:
        try:
            self._messages.put_nowait(message)
        except asyncio.QueueFull:
            self.close()

    def close(self) -> None:
        """Deliver nothing more, send `reconnect` and end the response."""
        self._closing.set()

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        """Like the base method, except that the channel's messages come from the router."""
        self.scope = scope
        self.base_send = send
        self.channel_name = await _get_router().add_stream(self)
        try:
            with suppress(StopConsumer):
                # The stub wrongly expects each callable to return another callable.
                await await_many_dispatch([receive, self._messages.get], self.dispatch)  # type: ignore[list-item]
        finally:
            _get_router().remove_stream(self.channel_name, self._groups)
            self.close()
            if self._keepalive_task:
                await self._keepalive_task

    async def dispatch(self, message: Any) -> None:
        # The base method switches to a thread for every message, to close database connections that no handler holds.
        await getattr(self, get_handler_name(message))(message)

    async def http_request(self, message: dict[str, Any]) -> None:
        if self._has_responded:
            return
        try:
            await self.subscribe()
        except ApiError as error:
            await send_error(self.scope, self.base_send, error)
            raise StopConsumer from error
        except (OperationalError, RedisError) as error:
            logger.error("Failed to open a stream: %r", error)
            await send_error(self.scope, self.base_send, ServiceUnavailableError())
            raise StopConsumer from error
        self._has_responded = True
        await self.send({"type": "http.response.start", "status": 200, "headers": RESPONSE_HEADERS})
        await self._send_frame(encode_event("ready", {}))
        self._keepalive_task = asyncio.create_task(self._ping_until_closed())

    async def http_disconnect(self, message: dict[str, Any]) -> None:
        raise StopConsumer

    async def stream_event(self, message: dict[str, Any]) -> None:
        if not self._closing.is_set():
            await self._send_frame(message["frame"])

    async def _ping_until_closed(self) -> None:
        # Jitter spreads the reconnections of clients that connected together.
        lifetime_seconds = settings.STREAM_LIFETIME_SECONDS * random.uniform(0.9, 1.1)  # noqa: S311
        lifetime_timer = asyncio.get_running_loop().call_later(lifetime_seconds, self.close)
        while not self._closing.is_set():
            try:
                async with asyncio.timeout(settings.STREAM_PING_SECONDS):
                    await self._closing.wait()
            except TimeoutError:
                await self._send_frame(encode_event("ping", {}))
        lifetime_timer.cancel()
        await self._send_frame(encode_event("reconnect", {}), is_last=True)

    async def _send_frame(self, frame: bytes, *, is_last: bool = False) -> None:
        # ASGI servers may raise OSError after a disconnect, which `http_disconnect` handles.
        with suppress(OSError):
            await self.send({"type": "http.response.body", "body": frame, "more_body": not is_last})
