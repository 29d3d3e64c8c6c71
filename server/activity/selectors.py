from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Prefetch, QuerySet

from accounts.models import User
from activity.errors import UNKNOWN_CURSOR
from common.errors import PermissionDeniedError
from workspaces.access import get_membership
from workspaces.errors import FieldError
from workspaces.models import IS_WORKSPACE_WIDE, ActivityBranch, ActivityEntry, Role


class ActivityPage(NamedTuple):
    entries: Sequence[ActivityEntry]
    next_cursor: UUID | None


def list_activity(*, user: User, workspace_id: UUID, limit: int, cursor: UUID | None = None) -> ActivityPage:
    """List the newest entries that precede the entry with the id `cursor`. Each has only the caller's branches."""
    caller = get_membership(user=user, workspace_id=workspace_id)
    if caller.role == Role.STAFF:
        raise PermissionDeniedError
    entries = ActivityEntry.objects.filter(workspace_id=workspace_id)
    cursor_entry = _get_cursor_entry(entries, cursor) if cursor else None

    def select_page_ids(rows: QuerySet[Any], id_field: str) -> QuerySet[Any, Any]:
        if cursor_entry:
            instant = cursor_entry.created_at
            rows = rows.filter(created_at__lte=instant).exclude(created_at=instant, **{f"{id_field}__gte": cursor})
        return rows.order_by("-created_at", f"-{id_field}").values(id_field)[: limit + 1]

    branches = ActivityBranch.objects.order_by("id")
    if caller.role == Role.OWNER:
        page_ids = select_page_ids(entries, "id")
    else:
        # One short index scan for each branch. A single `branch_id IN (...)` would sort their whole history.
        branch_page_ids = [
            select_page_ids(branches.filter(branch_id=branch_id), "entry_id") for branch_id in caller.branch_ids
        ]
        page_ids = select_page_ids(entries.filter(IS_WORKSPACE_WIDE), "id").union(*branch_page_ids, all=True)
        branches = branches.filter(branch_id__in=caller.branch_ids)

    candidates = list(
        ActivityEntry.objects.filter(id__in=page_ids)
        .select_related("actor", "member")
        .prefetch_related(Prefetch("branches", branches, to_attr="visible_branches"))
        .order_by("-created_at", "-id")[: limit + 1]
    )
    return ActivityPage(candidates[:limit], candidates[limit - 1].id if len(candidates) > limit else None)


def _get_cursor_entry(entries: QuerySet[ActivityEntry], cursor: UUID) -> ActivityEntry:
    try:
        return entries.get(id=cursor)
    except ActivityEntry.DoesNotExist as error:
        raise FieldError("cursor", UNKNOWN_CURSOR) from error
