"""Writes the activity log, which the `activity` package reads."""

from collections.abc import Collection, Sequence
from typing import TypedDict
from uuid import UUID

from accounts.models import User
from common.models import NamedModel
from workspaces.models import ActivityBranch, ActivityEntry, Branch


class NameSnapshot(TypedDict):
    name_en: str
    name_ar: str


def build_name_snapshot(record: NamedModel) -> NameSnapshot:
    return {"name_en": record.name_en, "name_ar": record.name_ar}


def record_activity(
    *, actor: User, workspace_id: UUID, entries: Sequence[ActivityEntry], branch_ids: Collection[UUID] = ()
) -> None:
    """Save `entries`, each of which concerns all of `branch_ids`. Call it in the transaction of the change."""
    if not entries:
        return
    for entry in entries:
        entry.actor, entry.workspace_id = actor, workspace_id
    ActivityEntry.objects.bulk_create(entries)
    branches = Branch.objects.filter(id__in=branch_ids).only("name_en", "name_ar").order_by("created_at")
    ActivityBranch.objects.bulk_create(
        ActivityBranch(entry=entry, branch=branch, created_at=entry.created_at, **build_name_snapshot(branch))
        for entry in entries
        for branch in branches
    )
