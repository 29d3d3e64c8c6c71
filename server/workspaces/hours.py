"""Opening-hours arithmetic. Clock times are "HH:MM" in Qatar, and intervals are [start, end)."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import NamedTuple, NotRequired, TypedDict

from django.db import models

from common.time import QATAR_TIMEZONE, get_qatar_date

DAYS_PER_WEEK = 7
MAX_LOOKAHEAD_DAYS = 400
MINUTES_PER_DAY = 24 * 60
ONE_DAY = timedelta(days=1)


class Break(TypedDict):
    start: str
    end: str


class DayHours(TypedDict):
    open: str
    close: str
    breaks: NotRequired[list[Break]]


class HoursOverride(TypedDict):
    """Replaces the weekly hours from `startDate` to `endDate` inclusive. `hours` of None closes those days."""

    startDate: str
    endDate: str
    hours: DayHours | None


# Keyed "0" (Sunday) to "6".
WeeklyHours = dict[str, DayHours | None]


class BranchOpenState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    PAUSED = "paused"


class Interval(NamedTuple):
    start: datetime
    end: datetime


def build_closed_week() -> WeeklyHours:
    return {str(day_index): None for day_index in range(DAYS_PER_WEEK)}


def count_minutes_between(start_time: str, end_time: str) -> int:
    """Count forward from `start_time`, past midnight if needed. Equal times give 0."""
    start, end = time.fromisoformat(start_time), time.fromisoformat(end_time)
    return ((end.hour - start.hour) * 60 + end.minute - start.minute) % MINUTES_PER_DAY


@dataclass(frozen=True)
class Schedule:
    weekly_hours: WeeklyHours
    overrides: list[HoursOverride]

    def is_open_at(self, instant: datetime) -> bool:
        day = get_qatar_date(instant)
        return any(start <= instant < end for start, end in self._list_intervals(day - ONE_DAY, day))

    def find_next_change(self, instant: datetime) -> datetime | None:
        """Return the first opening or closing after `instant`, or None if the state never changes."""
        today = get_qatar_date(instant)
        last_override_day = max([today, *(date.fromisoformat(override["endDate"]) for override in self.overrides)])
        # After the last override the schedule repeats, so one more full week decides.
        day_count = min((last_override_day - today).days + DAYS_PER_WEEK + 2, MAX_LOOKAHEAD_DAYS)
        last_day = today + timedelta(days=day_count)
        horizon = _combine(last_day, "00:00")
        boundaries = (boundary for interval in self._list_intervals(today - ONE_DAY, last_day) for boundary in interval)
        return next((boundary for boundary in boundaries if instant < boundary < horizon), None)

    def _get_day_hours(self, day: date) -> DayHours | None:
        for override in self.overrides:
            if override["startDate"] <= day.isoformat() <= override["endDate"]:
                return override["hours"]
        return self.weekly_hours.get(str(day.isoweekday() % DAYS_PER_WEEK))

    def _list_intervals(self, first_day: date, last_day: date) -> list[Interval]:
        intervals: list[Interval] = []
        for offset in range((last_day - first_day).days + 1):
            day = first_day + timedelta(days=offset)
            if day_hours := self._get_day_hours(day):
                intervals += _list_day_intervals(day, day_hours)
        return _merge_intervals(intervals)


def _combine(day: date, clock_time: str) -> datetime:
    return datetime.combine(day, time.fromisoformat(clock_time), QATAR_TIMEZONE)


def _build_interval(day: date, start_time: str, end_time: str) -> Interval:
    end_day = day if end_time > start_time else day + ONE_DAY
    return Interval(_combine(day, start_time), _combine(end_day, end_time))


def _list_day_intervals(day: date, day_hours: DayHours) -> list[Interval]:
    start, closing = _build_interval(day, day_hours["open"], day_hours["close"])
    # On an overnight day, a break that starts before the opening time falls after midnight.
    is_overnight = day_hours["close"] <= day_hours["open"]
    breaks = sorted(
        _build_interval(
            day + ONE_DAY if is_overnight and entry["start"] < day_hours["open"] else day, entry["start"], entry["end"]
        )
        for entry in day_hours.get("breaks", [])
    )
    intervals = []
    for break_start, break_end in breaks:
        intervals.append(Interval(start, min(break_start, closing)))
        start = max(start, break_end)
    intervals.append(Interval(start, closing))
    return [interval for interval in intervals if interval.start < interval.end]


def _merge_intervals(intervals: list[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged
