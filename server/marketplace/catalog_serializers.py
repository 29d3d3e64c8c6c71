from rest_framework import serializers

from common.serializers import InstantField, MoneyField, Serializer
from menu.serializers import NamedRecordSerializer, VariantGroupSerializer
from uploads.serializers import MediaUrlField
from workspaces.serializers import BranchSerializer


class MarketplaceRestaurantSerializer(NamedRecordSerializer):
    logoUrl = MediaUrlField(source="logo")
    bannerUrl = MediaUrlField(source="banner")
    phone = serializers.CharField()


# Serializes a BranchListing.
class MarketplaceBranchSerializer(BranchSerializer):
    restaurant = MarketplaceRestaurantSerializer(source="branch.workspace")
    earliestPickupAt = InstantField(
        source="earliest_pickup_at",
        allow_null=True,
        help_text="Null while the branch is paused, or closed for the next 12 hours.",
    )


# The remaining serializers only describe the output of marketplace.catalog for OpenAPI.
class MarketplaceVariantOptionSerializer(NamedRecordSerializer):
    priceDeltaQar = MoneyField()


class MarketplaceVariantGroupSerializer(VariantGroupSerializer):
    options = MarketplaceVariantOptionSerializer(many=True)  # type: ignore[assignment]


class MarketplaceProductSerializer(NamedRecordSerializer):
    descEn = serializers.CharField()
    descAr = serializers.CharField()
    priceQar = MoneyField()
    imageUrl = MediaUrlField()
    remainingQty = serializers.IntegerField(allow_null=True, help_text="Units left today. Null is unlimited.")
    variantGroups = MarketplaceVariantGroupSerializer(many=True)


class MarketplaceCategorySerializer(NamedRecordSerializer):
    products = MarketplaceProductSerializer(many=True)


class MarketplaceMenuSerializer(Serializer):
    branch = MarketplaceBranchSerializer()
    categories = MarketplaceCategorySerializer(many=True)
