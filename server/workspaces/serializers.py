from typing import Any

from rest_framework import serializers

from common.serializers import InstantField, Serializer
from uploads.serializers import MediaUrlField
from workspaces.hours import DAYS_PER_WEEK, BranchOpenState, DayHours
from workspaces.models import Role, WorkspaceStatus

CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


# Serializes the caller's Membership, because the response includes their role.
class WorkspaceSerializer(Serializer):
    id = serializers.UUIDField(source="workspace.id")
    nameEn = serializers.CharField(source="workspace.name_en")
    nameAr = serializers.CharField(source="workspace.name_ar")
    logoUrl = MediaUrlField(source="workspace.logo")
    bannerUrl = MediaUrlField(source="workspace.banner")
    phone = serializers.CharField(source="workspace.phone")
    status = serializers.ChoiceField(WorkspaceStatus.choices, source="workspace.status")
    ownerId = serializers.UUIDField(source="workspace.owner_id")
    createdAt = InstantField(source="workspace.created_at")
    role = serializers.ChoiceField(Role.choices)


class HoursBreakSerializer(Serializer):
    start = serializers.RegexField(CLOCK_TIME_PATTERN)
    end = serializers.RegexField(CLOCK_TIME_PATTERN)


class DayHoursSerializer(Serializer):
    """Qatar clock times. A `close` at or before `open` falls on the next day."""

    open = serializers.RegexField(CLOCK_TIME_PATTERN)
    close = serializers.RegexField(CLOCK_TIME_PATTERN)
    breaks = HoursBreakSerializer(many=True)

    def to_representation(self, instance: DayHours) -> dict[str, Any]:
        return super().to_representation({"breaks": [], **instance})


class WeeklyHoursSerializer(Serializer):
    """Day 0 is Sunday. A closed day is null."""

    def get_fields(self) -> dict[str, Any]:
        return {str(day_index): DayHoursSerializer(allow_null=True) for day_index in range(DAYS_PER_WEEK)}


class HoursOverrideSerializer(Serializer):
    """Replaces the weekly hours from `startDate` to `endDate` inclusive. Null `hours` closes those days."""

    startDate = serializers.DateField()
    endDate = serializers.DateField()
    hours = DayHoursSerializer(allow_null=True)


# Serializes a BranchWithState.
class BranchSerializer(Serializer):
    id = serializers.UUIDField(source="branch.id")
    workspaceId = serializers.UUIDField(source="branch.workspace_id")
    nameEn = serializers.CharField(source="branch.name_en")
    nameAr = serializers.CharField(source="branch.name_ar")
    area = serializers.CharField(source="branch.area")
    addressText = serializers.CharField(source="branch.address_text")
    lat = serializers.FloatField(source="branch.lat", allow_null=True)
    lng = serializers.FloatField(source="branch.lng", allow_null=True)
    hours = WeeklyHoursSerializer(source="branch.hours")
    hoursOverrides = HoursOverrideSerializer(source="branch.hours_overrides", many=True)
    prepMinutes = serializers.IntegerField(source="branch.prep_minutes")
    pickupPaused = serializers.BooleanField(source="branch.pickup_paused")
    openState = serializers.ChoiceField(BranchOpenState.choices, source="open_state")
    nextOpeningAt = InstantField(source="next_opening_at", allow_null=True, help_text="Set only while closed.")
    openStateChangesAt = InstantField(
        source="changes_at", allow_null=True, help_text="When `openState` next changes by the clock."
    )
