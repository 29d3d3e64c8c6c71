from typing import Any
from uuid import UUID

from rest_framework import serializers

from common.models import NAME_MAX_LENGTH, TEXT_MAX_LENGTH
from common.serializers import BoundedListField, InstantField, Serializer
from marketplace.catalog_serializers import MarketplaceRestaurantSerializer
from marketplace.errors import DUPLICATE_OPTION
from marketplace.order_request import ItemRequest
from orders.models import IDEMPOTENCY_KEY_MAX_LENGTH, Order, PaymentStatus
from orders.payloads import build_order_payload
from orders.serializers import OrderSerializer
from workspaces.models import WorkspaceStatus

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_ITEM_COUNT = 100
MAX_ITEM_QUANTITY = 99
MAX_OPTIONS_PER_ITEM = 200


class IdempotencyHeaderSerializer(Serializer):
    def get_fields(self) -> dict[str, Any]:
        return {IDEMPOTENCY_HEADER: serializers.CharField(max_length=IDEMPOTENCY_KEY_MAX_LENGTH)}


class NewOrderItemSerializer(Serializer):
    productId = serializers.UUIDField(source="product_id")
    qty = serializers.IntegerField(min_value=1, max_value=MAX_ITEM_QUANTITY)
    optionIds = BoundedListField(
        source="option_ids", child=serializers.UUIDField(), max_length=MAX_OPTIONS_PER_ITEM, default=list
    )
    note = serializers.CharField(max_length=TEXT_MAX_LENGTH, allow_blank=True, allow_null=True, default=None)

    def validate_optionIds(self, option_ids: list[UUID]) -> list[UUID]:  # noqa: N802
        if len(set(option_ids)) != len(option_ids):
            raise serializers.ValidationError(str(DUPLICATE_OPTION))
        return option_ids

    def validate(self, attrs: dict[str, Any]) -> ItemRequest:
        return ItemRequest(**attrs)


class NewOrderSerializer(Serializer):
    branchId = serializers.UUIDField(source="branch_id")
    customerFirstName = serializers.CharField(source="customer_first_name", max_length=NAME_MAX_LENGTH)
    pickupAt = InstantField(source="pickup_at", allow_null=True, default=None)
    paymentStatus = serializers.ChoiceField(
        PaymentStatus.choices, source="payment_status", allow_null=True, default=None
    )
    items = BoundedListField(child=NewOrderItemSerializer(), min_length=1, max_length=MAX_ITEM_COUNT)


# Describes the output of build_marketplace_order_payload for OpenAPI.
class MarketplaceOrderSerializer(OrderSerializer):
    pickupPin = serializers.CharField()
    pickupToken = serializers.CharField()


def build_marketplace_order_payload(order: Order) -> dict[str, Any]:
    return {**build_order_payload(order), "pickupPin": order.pickup_pin, "pickupToken": order.pickup_token}


class MarketplaceWorkspaceSerializer(MarketplaceRestaurantSerializer):
    status = serializers.ChoiceField(WorkspaceStatus.choices)
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner.display_name")
    ownerEmail = serializers.EmailField(source="owner.email")
    createdAt = InstantField(source="created_at")


class WorkspaceListQuerySerializer(Serializer):
    status = serializers.ChoiceField(WorkspaceStatus.choices, required=False)


class WorkspaceStatusUpdateSerializer(Serializer):
    status = serializers.ChoiceField(WorkspaceStatus.choices)
