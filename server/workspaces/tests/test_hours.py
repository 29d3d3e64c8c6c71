import pytest

from workspaces.hours import Schedule, build_closed_week
from workspaces.tests.factories import ALWAYS_OPEN
from workspaces.tests.schedules import FRIDAY, THURSDAY, parse_qatar_time


def build_schedule(days, overrides=()):
    return Schedule(weekly_hours=build_closed_week() | days, overrides=list(overrides))


@pytest.mark.parametrize(
    ("instant", "expected"), [("14 17:59", False), ("14 18:00", True), ("15 01:30", True), ("15 02:00", False)]
)
def test_overnight_hours_belong_to_opening_day(instant, expected):
    schedule = build_schedule({THURSDAY: {"open": "18:00", "close": "02:00"}})

    assert schedule.is_open_at(parse_qatar_time(instant)) is expected


def test_break_after_midnight_closes_overnight_day():
    schedule = build_schedule(
        {THURSDAY: {"open": "18:00", "close": "04:00", "breaks": [{"start": "01:00", "end": "02:00"}]}}
    )

    assert schedule.find_next_change(parse_qatar_time("14 20:00")) == parse_qatar_time("15 01:00")


def test_consecutive_24_hour_days_close_once():
    all_day = {"open": "06:00", "close": "06:00"}
    schedule = build_schedule({THURSDAY: all_day, FRIDAY: all_day})

    assert schedule.find_next_change(parse_qatar_time("14 12:00")) == parse_qatar_time("16 06:00")


@pytest.mark.parametrize("days", [ALWAYS_OPEN, {}], ids=["always open", "always closed"])
def test_constant_schedule_has_no_next_change(days):
    assert build_schedule(days).find_next_change(parse_qatar_time("14 12:00")) is None


def test_override_replaces_weekly_hours():
    override = {"startDate": "2027-01-14", "endDate": "2027-01-14", "hours": {"open": "17:00", "close": "23:00"}}

    schedule = build_schedule(ALWAYS_OPEN, [override])

    assert schedule.find_next_change(parse_qatar_time("14 12:00")) == parse_qatar_time("14 17:00")


def test_next_opening_follows_long_closure():
    schedule = build_schedule(ALWAYS_OPEN, [{"startDate": "2027-01-01", "endDate": "2027-01-30", "hours": None}])

    assert schedule.find_next_change(parse_qatar_time("02 12:00")) == parse_qatar_time("31 00:00")
