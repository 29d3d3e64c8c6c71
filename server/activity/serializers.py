from typing import Any

from rest_framework import serializers

from common.serializers import InstantField, MoneyField, Serializer
from workspaces.models import ActivityEntry, ActivityKind, Role

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class NameSnapshotSerializer(Serializer):
    """The names at the time of the change. One of the two may be empty."""

    nameEn = serializers.CharField(source="name_en")
    nameAr = serializers.CharField(source="name_ar")


class ActivityEntrySerializer(Serializer):
    """A field that does not apply to `kind` is null or an empty list."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ActivityKind.choices)
    createdAt = InstantField(source="created_at")
    actorName = serializers.CharField(source="actor.display_name")
    branches = NameSnapshotSerializer(source="visible_branches", many=True, help_text="Only the caller's branches.")
    product = NameSnapshotSerializer(allow_null=True)
    option = NameSnapshotSerializer(allow_null=True, help_text="Set when the change was to this option of `product`.")
    oldPriceQar = MoneyField(source="old_price_qar", allow_null=True)
    newPriceQar = MoneyField(source="new_price_qar", allow_null=True)
    until = InstantField(allow_null=True, help_text="The end of a timed pause, busy period or unavailability.")
    extraPrepMinutes = serializers.IntegerField(source="extra_prep_minutes", allow_null=True)
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="The changed days. 0 is Sunday.")
    memberName = serializers.CharField(source="member.display_name", allow_null=True)
    inviteEmail = serializers.CharField(
        source="invite_email", allow_null=True, help_text="Also null after the account with that address was deleted."
    )
    role = serializers.ChoiceField(Role.choices, allow_null=True, help_text="The role after the change.")

    def to_representation(self, instance: ActivityEntry) -> dict[str, Any]:
        data = super().to_representation(instance)
        return data | {"inviteEmail": instance.invite_email or None, "role": instance.role or None}


class ActivityPageSerializer(Serializer):
    results = ActivityEntrySerializer(source="entries", many=True)
    next = serializers.UUIDField(source="next_cursor", allow_null=True, help_text="The `cursor` of the next page.")


class ActivityQuerySerializer(Serializer):
    cursor = serializers.UUIDField(required=False)
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE)
