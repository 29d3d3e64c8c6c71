"""Compares the hours arithmetic with a model that marks every open minute and uses no dates or intervals."""

from datetime import timedelta
from typing import NamedTuple

from hypothesis import given, settings, strategies

from common.serializers import validate_input
from workspaces.hours import MINUTES_PER_DAY, Schedule
from workspaces.serializers import BranchUpdateSerializer
from workspaces.tests.schedules import build_day, build_override, parse_qatar_time

# A Sunday. The model counts days and minutes from here.
ORIGIN = parse_qatar_time("10 00:00")
SAMPLED_DAY_COUNT = 14
# Two further weeks contain every change that can follow a sampled minute.
MODEL_DAY_COUNT = SAMPLED_DAY_COUNT + 15

seeded = settings(derandomize=True, deadline=None, max_examples=200)


class DayModel(NamedTuple):
    """In minutes since the opening day's midnight, so that values after the next midnight exceed 1,440."""

    hours: range
    breaks: list[range]


class ScheduleModel(NamedTuple):
    week: list[DayModel | None]
    overrides: list[tuple[range, DayModel | None]]


@strategies.composite
def draw_disjoint_ranges(draw, bounds, max_count):
    points = sorted(draw(strategies.lists(bounds, max_size=2 * max_count)))
    return [range(start, stop) for start, stop in zip(points[::2], points[1::2], strict=False) if start < stop]


@strategies.composite
def draw_day(draw):
    # The fixed values make adjacent days touch, and days start or end at midnight.
    opening = draw(strategies.sampled_from([0, 360, 1080]) | strategies.integers(0, MINUTES_PER_DAY - 1))
    duration = draw(strategies.sampled_from([360, 720, MINUTES_PER_DAY]) | strategies.integers(1, MINUTES_PER_DAY))
    breaks = draw(draw_disjoint_ranges(strategies.integers(opening, opening + duration), max_count=4))
    valid_breaks = [minutes for minutes in breaks if len(minutes) < MINUTES_PER_DAY]
    return DayModel(range(opening, opening + duration), draw(strategies.permutations(valid_breaks)))


@strategies.composite
def draw_schedule(draw):
    days = strategies.none() | draw_day()
    periods = draw(draw_disjoint_ranges(strategies.integers(0, SAMPLED_DAY_COUNT), max_count=3))
    return ScheduleModel([draw(days) for _ in range(7)], [(period, draw(days)) for period in periods])


def collect_open_minutes(model):
    open_minutes = set()
    for day_index in range(-1, MODEL_DAY_COUNT + 1):
        day = next((day for period, day in model.overrides if day_index in period), model.week[day_index % 7])
        if day:
            open_minutes |= {day_index * MINUTES_PER_DAY + minute for minute in set(day.hours).difference(*day.breaks)}
    return open_minutes


def list_changes(open_minutes):
    minutes = range(MODEL_DAY_COUNT * MINUTES_PER_DAY)
    return [minute for minute in minutes if (minute in open_minutes) != (minute - 1 in open_minutes)]


def sample_minutes(changes):
    """Return both sides of every change, and the middle of every day."""
    limit = SAMPLED_DAY_COUNT * MINUTES_PER_DAY
    boundaries = [minute + offset for minute in changes if 0 < minute < limit for offset in (-1, 0)]
    return [*boundaries, *range(MINUTES_PER_DAY // 2, limit, MINUTES_PER_DAY)]


def get_instant(minute):
    return ORIGIN + timedelta(minutes=minute)


def format_clock_times(minutes):
    return [f"{get_instant(minute):%H:%M}" for minute in (minutes.start, minutes.stop)]


def format_day(day):
    return build_day(*format_clock_times(day.hours), *map(format_clock_times, day.breaks)) if day else None


def format_date(day_index):
    return get_instant(day_index * MINUTES_PER_DAY).date().isoformat()


def parse_schedule(model):
    """Pass the model through the request serializer, which must accept it."""
    body = {
        "hours": {str(day_index): format_day(day) for day_index, day in enumerate(model.week)},
        "hoursOverrides": [
            build_override(format_date(period[0]), format_date(period[-1]), format_day(day))
            for period, day in model.overrides
        ],
    }
    values = validate_input(BranchUpdateSerializer, body)
    return Schedule(values["hours"], values["hours_overrides"])


@seeded
@given(draw_schedule())
def test_open_state_equals_model(model):
    schedule, open_minutes = parse_schedule(model), collect_open_minutes(model)

    for minute in sample_minutes(list_changes(open_minutes)):
        assert schedule.is_open_at(get_instant(minute)) == (minute in open_minutes)


@seeded
@given(draw_schedule())
def test_next_change_equals_model(model):
    schedule, changes = parse_schedule(model), list_changes(collect_open_minutes(model))

    for minute in sample_minutes(changes):
        expected = next((get_instant(change) for change in changes if change > minute), None)
        assert schedule.find_next_change(get_instant(minute)) == expected
