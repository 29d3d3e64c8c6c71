from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async

from accounts.access import get_active_session, require_verified_email
from accounts.tokens import decode_claims
from common.asgi import get_header
from common.events import get_branch_group, get_user_group, get_workspace_group
from common.sse import EventStreamConsumer
from orders.stream_slots import StreamSlot
from workspaces.access import filter_accessible_branches, filter_active_memberships

STREAM_PATH = "/orders/stream"


class OrderStreamConsumer(EventStreamConsumer):
    """Streams the events of all the caller's branches. Access is read once; `close_user_streams` forces a re-read."""

    session_id: UUID
    _slot: StreamSlot | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        finally:
            if self._slot:
                await self._slot.release()

    async def subscribe(self) -> None:
        claims = decode_claims(get_header(self.scope, b"authorization"))
        self.session_id = claims.session_id
        # Joining before the database read means that an access change is either read or delivered, never missed.
        await self.join_group(get_user_group(claims.user_id))
        groups = await database_sync_to_async(_list_authorized_groups)(claims.session_id)
        # After the session check, so that a revoked token cannot occupy the user's slots.
        self._slot = StreamSlot(claims.user_id)
        await self._slot.acquire()
        for group in groups:
            await self.join_group(group)

    async def stream_close(self, message: dict[str, Any]) -> None:
        if message["session_id"] in (None, str(self.session_id)):
            self.close()


def _list_authorized_groups(session_id: UUID) -> list[str]:
    user = get_active_session(session_id).user
    require_verified_email(user)
    memberships = list(filter_active_memberships(user))
    branch_ids = filter_accessible_branches(memberships).values_list("id", flat=True)
    return [
        *(get_workspace_group(membership.workspace_id) for membership in memberships),
        *(get_branch_group(branch_id) for branch_id in branch_ids),
    ]
