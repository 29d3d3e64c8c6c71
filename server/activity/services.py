from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from accounts.models import User
from common.models import NamedModel
from workspaces.activity import build_name_snapshot, record_activity
from workspaces.models import ActivityEntry, ActivityKind


class PriceChange(NamedTuple):
    """With `option`, the prices are that option's price delta."""

    product: NamedModel
    old_price_qar: Decimal
    new_price_qar: Decimal
    option: NamedModel | None = None


def record_price_changes(*, actor: User, workspace_id: UUID, changes: Iterable[PriceChange]) -> None:
    """Write one entry for each change whose prices differ, in one query."""
    entries = [
        ActivityEntry(
            kind=ActivityKind.PRICE_CHANGED,
            product=build_name_snapshot(change.product),
            option=build_name_snapshot(change.option) if change.option else None,
            old_price_qar=change.old_price_qar,
            new_price_qar=change.new_price_qar,
        )
        for change in changes
        if change.old_price_qar != change.new_price_qar
    ]
    record_activity(actor=actor, workspace_id=workspace_id, entries=entries)


def erase_invite_email(email: str) -> None:
    ActivityEntry.objects.filter(invite_email=email).update(invite_email="")
