"""Publishes to open streams, in any server process, after the current transaction commits."""

import asyncio
import logging
from contextvars import ContextVar
from functools import cache, partial
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from common.json import encode_json

logger = logging.getLogger(__name__)

# Bounds the queue of unsent messages while Redis accepts connections but does not answer.
PUBLISH_TIMEOUT_SECONDS = 30

# Set for each HTTP request. The channel layer keeps its Redis connections per event loop,
# so publishing on the server's loop avoids a new connection for every event.
server_loop: ContextVar[asyncio.AbstractEventLoop | None] = ContextVar("server_loop", default=None)


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_workspace_group(workspace_id: UUID) -> str:
    return f"workspace.{workspace_id}"


def get_branch_group(branch_id: UUID) -> str:
    return f"branch.{branch_id}"


def encode_event(name: str, data: Any) -> bytes:
    return b"event: %b\ndata: %b\n\n" % (name.encode(), encode_json(data))


def publish_event(*, group: str, name: str, data: Any) -> None:
    message = {"type": "stream.event", "frame": encode_event(name, data)}
    transaction.on_commit(partial(send_group_message, group, message))


def close_user_streams(*, user_id: UUID, session_id: UUID | None = None) -> None:
    """End the user's streams, or only those of `session_id`. Call it after any change to what the user may see."""
    message = {"type": "stream.close", "session_id": str(session_id) if session_id else None}
    transaction.on_commit(partial(send_group_message, get_user_group(user_id), message))


def send_group_message(group: str, message: dict[str, Any]) -> None:
    if loop := server_loop.get():
        asyncio.run_coroutine_threadsafe(_send_in_order(group, message), loop)
    else:
        async_to_sync(_send_or_log)(group, message)


async def wait_for_pending_messages() -> None:
    """Return once every message that is queued on this loop has been sent or dropped."""
    async with _get_send_lock(asyncio.get_running_loop()):
        pass


@cache
def _get_send_lock(loop: asyncio.AbstractEventLoop) -> asyncio.Lock:
    return asyncio.Lock()


async def _send_in_order(group: str, message: dict[str, Any]) -> None:
    """asyncio.Lock is first in, first out, so an event never overtakes the `stream.close` committed before it."""
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS), _get_send_lock(asyncio.get_running_loop()):
            await _send_or_log(group, message)
    except TimeoutError:
        logger.error("Dropped %s for group %s after %s s", message["type"], group, PUBLISH_TIMEOUT_SECONDS)


async def _send_or_log(group: str, message: dict[str, Any]) -> None:
    try:
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)
    except Exception:
        # The write is committed, and clients refetch when they reconnect.
        logger.exception("Failed to publish %s to group %s", message["type"], group)
