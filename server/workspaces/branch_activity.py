"""Derives activity entries from two states of a branch."""

from datetime import datetime
from typing import Any

from workspaces.hours import DAYS_PER_WEEK, DayHours
from workspaces.models import ActivityEntry, ActivityKind, Branch


def build_branch_entries(old: Branch, new: Branch, *, now: datetime) -> list[ActivityEntry]:
    """Compare what is in effect at `now`, so that ending an expired pause or busy period is no change."""
    entries = [
        _build_hours_entry(old, new),
        _build_overrides_entry(old, new),
        _build_pause_entry(old, new, now),
        _build_busy_entry(old, new, now),
    ]
    return [entry for entry in entries if entry]


def _build_hours_entry(old: Branch, new: Branch) -> ActivityEntry | None:
    weekdays = [
        day
        for day in range(DAYS_PER_WEEK)
        if _normalize_hours(old.hours[str(day)]) != _normalize_hours(new.hours[str(day)])
    ]
    return ActivityEntry(kind=ActivityKind.HOURS_CHANGED, weekdays=weekdays) if weekdays else None


def _build_overrides_entry(old: Branch, new: Branch) -> ActivityEntry | None:
    if _normalize_overrides(old) == _normalize_overrides(new):
        return None
    return ActivityEntry(kind=ActivityKind.HOURS_OVERRIDES_CHANGED)


def _build_pause_entry(old: Branch, new: Branch, now: datetime) -> ActivityEntry | None:
    if not new.is_paused_at(now):
        return ActivityEntry(kind=ActivityKind.RESUMED) if old.is_paused_at(now) else None
    if old.is_paused_at(now) and old.paused_until == new.paused_until:
        return None
    return ActivityEntry(kind=ActivityKind.PAUSED, until=new.paused_until)


def _build_busy_entry(old: Branch, new: Branch, now: datetime) -> ActivityEntry | None:
    if not new.is_busy_at(now):
        return ActivityEntry(kind=ActivityKind.BUSY_ENDED) if old.is_busy_at(now) else None
    if (old.extra_prep_minutes, old.busy_until) == (new.extra_prep_minutes, new.busy_until):
        return None
    return ActivityEntry(
        kind=ActivityKind.BUSY_STARTED, extra_prep_minutes=new.extra_prep_minutes, until=new.busy_until
    )


def _normalize_hours(hours: DayHours | None) -> tuple[Any, ...] | None:
    """`breaks` may be absent, and its order has no meaning."""
    if hours is None:
        return None
    return hours["open"], hours["close"], {(entry["start"], entry["end"]) for entry in hours.get("breaks", [])}


def _normalize_overrides(branch: Branch) -> dict[tuple[str, str], Any]:
    return {
        (override["startDate"], override["endDate"]): _normalize_hours(override["hours"])
        for override in branch.hours_overrides
    }
