from typing import Any

from django.utils import timezone
from rest_framework import serializers

from common.models import TEXT_MAX_LENGTH
from common.serializers import BoundedListField, InstantField, MoneyField, Serializer
from menu.errors import END_TIME_IN_PAST, END_TIME_WHILE_AVAILABLE
from menu.limits import MAX_CATEGORY_COUNT, MAX_DAILY_LIMIT, MAX_GROUPS_PER_PRODUCT, MAX_OPTIONS_PER_GROUP
from uploads.serializers import MediaUrlField, MediaUrlInputField
from workspaces.limits import MAX_BRANCH_COUNT
from workspaces.serializers import NamesInputSerializer, RequiredNameInputSerializer


class NamedRecordSerializer(Serializer):
    id = serializers.UUIDField()
    nameEn = serializers.CharField(source="name_en")
    nameAr = serializers.CharField(source="name_ar")


class CategorySerializer(NamedRecordSerializer):
    workspaceId = serializers.UUIDField(source="workspace_id")
    sortIndex = serializers.IntegerField(source="sort_index")


class UnavailableUntilField(serializers.DictField):
    child = InstantField()

    def __init__(self) -> None:
        super().__init__(help_text="When it becomes available by itself, keyed by branch id. No event announces that.")


# The next three only describe the output of menu.payloads for OpenAPI.
class VariantOptionSerializer(NamedRecordSerializer):
    priceDeltaQar = MoneyField()
    unavailableBranchIds = serializers.ListField(child=serializers.UUIDField())
    unavailableUntil = UnavailableUntilField()


class VariantGroupSerializer(NamedRecordSerializer):
    productId = serializers.UUIDField()
    required = serializers.BooleanField()  # type: ignore[assignment]
    min = serializers.IntegerField()
    max = serializers.IntegerField()
    options = VariantOptionSerializer(many=True)


class ProductSerializer(NamedRecordSerializer):
    """Its branch ids are limited to the caller's branches."""

    workspaceId = serializers.UUIDField()
    categoryId = serializers.UUIDField()
    descEn = serializers.CharField()
    descAr = serializers.CharField()
    priceQar = MoneyField()
    imageUrl = MediaUrlField()
    availableBranchIds = serializers.ListField(child=serializers.UUIDField())
    unavailableUntil = UnavailableUntilField()
    unorderableBranchIds = serializers.ListField(
        child=serializers.UUIDField(), help_text="Where a required group has fewer available options than its `min`."
    )
    dailyLimit = serializers.IntegerField(allow_null=True, help_text="Per branch and Qatar date. Null is unlimited.")
    soldToday = serializers.DictField(
        child=serializers.IntegerField(), help_text="Keyed by branch id. A branch without sales is left out."
    )
    soldOutBranchIds = serializers.ListField(child=serializers.UUIDField())
    deleted = serializers.BooleanField()
    variantGroups = VariantGroupSerializer(many=True)


class NewCategorySerializer(RequiredNameInputSerializer):
    """Needs a name in at least one language."""


class CategoryUpdateSerializer(NamesInputSerializer):
    """At least one name must remain."""


class CategoryOrderSerializer(Serializer):
    ids = BoundedListField(source="category_ids", child=serializers.UUIDField(), max_length=MAX_CATEGORY_COUNT)


class VariantOptionInputSerializer(RequiredNameInputSerializer):
    """A whole option. With `id` it replaces that option of its group; without, it is new."""

    id = serializers.UUIDField(required=False)
    priceDeltaQar = MoneyField(source="price_delta_qar", required=False)


class VariantGroupUpdateSerializer(NamesInputSerializer):
    """Any subset. `options` is the whole list: those left out are deleted."""

    required = serializers.BooleanField(required=False)  # type: ignore[assignment]
    min = serializers.IntegerField(source="min_selections", min_value=0, required=False)
    max = serializers.IntegerField(source="max_selections", min_value=1, required=False)
    options = BoundedListField(
        child=VariantOptionInputSerializer(), min_length=1, max_length=MAX_OPTIONS_PER_GROUP, required=False
    )


class VariantGroupInputSerializer(VariantGroupUpdateSerializer, RequiredNameInputSerializer):
    """A whole group, by default optional with `min` 0 and `max` 1. With `id` it replaces that group of its product."""

    id = serializers.UUIDField(required=False)
    options = BoundedListField(child=VariantOptionInputSerializer(), min_length=1, max_length=MAX_OPTIONS_PER_GROUP)


class AvailabilityChangeSerializer(Serializer):
    branchId = serializers.UUIDField(source="branch_id")
    available = serializers.BooleanField()


class AvailabilityUpdateSerializer(AvailabilityChangeSerializer):
    unavailableUntil = InstantField(
        source="until", allow_null=True, required=False, help_text="When it becomes available by itself."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        until = attrs.get("until")
        if until and attrs["available"]:
            raise serializers.ValidationError({"unavailableUntil": str(END_TIME_WHILE_AVAILABLE)})
        if until and until <= timezone.now():
            raise serializers.ValidationError({"unavailableUntil": str(END_TIME_IN_PAST)})
        return attrs


class ProductInputSerializer(NamesInputSerializer):
    descEn = serializers.CharField(source="desc_en", max_length=TEXT_MAX_LENGTH, allow_blank=True, required=False)
    descAr = serializers.CharField(source="desc_ar", max_length=TEXT_MAX_LENGTH, allow_blank=True, required=False)
    imageUrl = MediaUrlInputField(source="image")
    dailyLimit = serializers.IntegerField(
        source="daily_limit", min_value=0, max_value=MAX_DAILY_LIMIT, allow_null=True, required=False
    )
    availableBranchIds = BoundedListField(
        source="available_branch_ids", child=serializers.UUIDField(), max_length=MAX_BRANCH_COUNT, required=False
    )
    variantGroups = BoundedListField(
        source="variant_groups", child=VariantGroupInputSerializer(), max_length=MAX_GROUPS_PER_PRODUCT, required=False
    )


class NewProductSerializer(ProductInputSerializer, RequiredNameInputSerializer):
    """Needs a name in at least one language. `availableBranchIds` defaults to all of the caller's branches."""

    categoryId = serializers.UUIDField(source="category_id")
    priceQar = MoneyField(source="price_qar")


class ProductUpdateSerializer(ProductInputSerializer):
    """Any subset. `variantGroups` is the whole list: those left out are deleted.

    `availableBranchIds` sets every branch of the caller, and `availabilityChanges` only those that it names.
    """

    categoryId = serializers.UUIDField(source="category_id", required=False)
    priceQar = MoneyField(source="price_qar", required=False)
    availabilityChanges = BoundedListField(
        source="availability_changes", child=AvailabilityChangeSerializer(), max_length=MAX_BRANCH_COUNT, required=False
    )
