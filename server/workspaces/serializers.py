from typing import Any

from rest_framework import serializers

from common.models import NAME_MAX_LENGTH, TEXT_MAX_LENGTH
from common.serializers import BoundedListField, InstantField, Serializer
from uploads.serializers import MediaUrlField, MediaUrlInputField
from workspaces.errors import NAME_REQUIRED
from workspaces.fields import CoordinateField, QatarPhoneField
from workspaces.hours import BranchOpenState
from workspaces.hours_serializers import (
    HoursOverrideInputSerializer,
    HoursOverrideSerializer,
    WeeklyHoursInputSerializer,
    WeeklyHoursSerializer,
    validate_disjoint_overrides,
)
from workspaces.limits import MAX_HOURS_OVERRIDE_COUNT, MAX_PREP_MINUTES
from workspaces.models import BusyExtraMinutes, PauseMinutes, Role, WorkspaceStatus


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
    pickupPaused = serializers.BooleanField(source="is_paused")
    pausedUntil = InstantField(source="paused_until", allow_null=True, help_text="Set only during a timed pause.")
    extraPrepMinutes = serializers.IntegerField(
        source="extra_prep_minutes", help_text="Added to `prepMinutes` while busy, otherwise 0."
    )
    busyUntil = InstantField(source="busy_until", allow_null=True, help_text="Set only while busy.")
    openState = serializers.ChoiceField(BranchOpenState.choices, source="open_state")
    nextOpeningAt = InstantField(source="next_opening_at", allow_null=True, help_text="Set only while closed.")
    openStateChangesAt = InstantField(
        source="changes_at",
        allow_null=True,
        help_text="When the clock next changes `openState` or ends the busy period.",
    )


class NamesInputSerializer(Serializer):
    nameEn = serializers.CharField(source="name_en", max_length=NAME_MAX_LENGTH, allow_blank=True, required=False)
    nameAr = serializers.CharField(source="name_ar", max_length=NAME_MAX_LENGTH, allow_blank=True, required=False)


class RequiredNameInputSerializer(NamesInputSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not (attrs.get("name_en") or attrs.get("name_ar")):
            raise serializers.ValidationError({"nameEn": str(NAME_REQUIRED)})
        return attrs


class WorkspaceUpdateSerializer(NamesInputSerializer):
    phone = QatarPhoneField(required=False)
    logoUrl = MediaUrlInputField(source="logo", required=False)
    bannerUrl = MediaUrlInputField(source="banner", required=False)


class NewWorkspaceSerializer(WorkspaceUpdateSerializer, RequiredNameInputSerializer):
    """Needs a name in at least one language."""

    phone = QatarPhoneField()


class BranchUpdateSerializer(NamesInputSerializer):
    """An omitted field keeps its value. `hours` replaces the whole week, and `hoursOverrides` the whole list."""

    area = serializers.CharField(max_length=NAME_MAX_LENGTH, allow_blank=True, required=False)
    addressText = serializers.CharField(
        source="address_text", max_length=TEXT_MAX_LENGTH, allow_blank=True, required=False
    )
    lat = CoordinateField(max_degrees=90)
    lng = CoordinateField(max_degrees=180)
    hours = WeeklyHoursInputSerializer(required=False)
    hoursOverrides = BoundedListField(
        source="hours_overrides",
        child=HoursOverrideInputSerializer(),
        max_length=MAX_HOURS_OVERRIDE_COUNT,
        validators=[validate_disjoint_overrides],
        required=False,
    )
    prepMinutes = serializers.IntegerField(
        source="prep_minutes", min_value=1, max_value=MAX_PREP_MINUTES, required=False
    )
    pickupPaused = serializers.BooleanField(
        source="pickup_paused", required=False, help_text="Either value clears `pausedUntil`."
    )


class NewBranchSerializer(BranchUpdateSerializer, RequiredNameInputSerializer):
    """Needs a name in at least one language. Without `hours` the branch is closed every day."""


class BranchPauseSerializer(Serializer):
    minutes = serializers.ChoiceField(PauseMinutes.choices, allow_null=True, help_text="Null pauses until resumed.")


class BranchBusySerializer(Serializer):
    extraMinutes = serializers.ChoiceField(BusyExtraMinutes.choices, source="extra_minutes")
