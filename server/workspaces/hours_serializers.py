"""Opening hours in responses and requests. Validated values have the shapes that `workspaces.hours` stores."""

from collections.abc import Mapping
from itertools import pairwise
from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from common.serializers import BoundedListField, Serializer
from workspaces import errors
from workspaces.fields import ClockTimeField
from workspaces.hours import MINUTES_PER_DAY, DayHours, HoursOverride, build_closed_week, count_minutes_between
from workspaces.limits import MAX_BREAKS_PER_DAY


class HoursBreakSerializer(Serializer):
    start = ClockTimeField()
    end = ClockTimeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["start"] == attrs["end"]:
            raise serializers.ValidationError({"end": str(errors.EMPTY_BREAK)})
        return attrs


class DayHoursSerializer(Serializer):
    """Qatar clock times. A `close` at or before `open` falls on the next day."""

    open = ClockTimeField()
    close = ClockTimeField()
    breaks = HoursBreakSerializer(many=True)

    def to_representation(self, instance: DayHours) -> dict[str, Any]:
        return super().to_representation({"breaks": [], **instance})


class WeeklyHoursSerializer(Serializer):
    """Day 0 is Sunday. A closed day is null."""

    def get_fields(self) -> dict[str, Any]:
        return {day: DayHoursSerializer(allow_null=True) for day in build_closed_week()}


class HoursOverrideSerializer(Serializer):
    """Replaces the weekly hours from `startDate` to `endDate` inclusive. Null `hours` closes those days."""

    startDate = serializers.DateField()
    endDate = serializers.DateField()
    hours = DayHoursSerializer(allow_null=True)


@extend_schema_serializer(component_name="DayHours")
class DayHoursInputSerializer(Serializer):
    """A `close` at or before `open` falls on the next day. Breaks lie within the hours and do not overlap."""

    open = ClockTimeField()
    close = ClockTimeField()
    breaks = BoundedListField(child=HoursBreakSerializer(), max_length=MAX_BREAKS_PER_DAY, default=list)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        open_minutes = count_minutes_between(attrs["open"], attrs["close"]) or MINUTES_PER_DAY
        # In minutes since opening, so that a break after midnight sorts last.
        spans = []
        for index, entry in enumerate(attrs["breaks"]):
            start = count_minutes_between(attrs["open"], entry["start"])
            end = start + count_minutes_between(entry["start"], entry["end"])
            if end > open_minutes:
                raise serializers.ValidationError({f"breaks.{index}": str(errors.BREAK_OUTSIDE_HOURS)})
            spans.append((start, end))
        if any(next_start < end for (_, end), (next_start, _) in pairwise(sorted(spans))):
            raise serializers.ValidationError({"breaks": str(errors.OVERLAPPING_BREAKS)})
        return attrs


@extend_schema_serializer(component_name="WeeklyHours")
class WeeklyHoursInputSerializer(Serializer):
    """Day 0 is Sunday. A null or omitted day is closed."""

    def get_fields(self) -> dict[str, Any]:
        return {day: DayHoursInputSerializer(allow_null=True, required=False) for day in build_closed_week()}

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        # An ignored key such as "7" or "sunday" would close that day without a warning.
        if isinstance(data, Mapping) and data.keys() - self.fields.keys():
            raise serializers.ValidationError([str(errors.UNKNOWN_WEEKDAY)])
        return {**build_closed_week(), **super().to_internal_value(data)}


@extend_schema_serializer(component_name="HoursOverride")
class HoursOverrideInputSerializer(Serializer):
    """Replaces the weekly hours from `startDate` to `endDate` inclusive. Null `hours` closes those days."""

    startDate = serializers.DateField()
    endDate = serializers.DateField()
    hours = DayHoursInputSerializer(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["endDate"] < attrs["startDate"]:
            raise serializers.ValidationError({"endDate": str(errors.REVERSED_DATES)})
        return {**attrs, "startDate": attrs["startDate"].isoformat(), "endDate": attrs["endDate"].isoformat()}


def validate_disjoint_overrides(overrides: list[HoursOverride]) -> None:
    ordered = sorted(overrides, key=lambda override: override["startDate"])
    if any(later["startDate"] <= earlier["endDate"] for earlier, later in pairwise(ordered)):
        raise serializers.ValidationError(str(errors.OVERLAPPING_OVERRIDES))
