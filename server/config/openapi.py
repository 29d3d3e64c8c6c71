"""The parts of the OpenAPI document that no single view declares: errors, security schemes and the stream."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from common.serializers import InstantField, Serializer
from orders.serializers import OrderSerializer
from orders.stream import STREAM_PATH
from workspaces.events import Resource

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
ERROR_RESPONSES = {
    "4XX": {"description": "The request was refused; `code` gives the reason.", "content": ERROR_CONTENT},
    "5XX": {"description": "The server failed or is unavailable.", "content": ERROR_CONTENT},
}


class ErrorBodySerializer(Serializer):
    """Decide by `code`. `message` is for display, in the language of Accept-Language."""

    def get_fields(self) -> dict[str, Any]:
        # Declared here because `fields` is also an attribute of Serializer.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.ListField(child=serializers.CharField()), required=False),
            "order": OrderSerializer(required=False),
            "attemptsRemaining": serializers.IntegerField(required=False),
            "lockedUntil": InstantField(required=False),
            "retryAt": InstantField(required=False),
            "productId": serializers.UUIDField(required=False),
        }


class OperationSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            self.resolve_serializer(ErrorBodySerializer(), "response")
            operation["responses"].update(ERROR_RESPONSES)
        return operation


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class MarketplaceKeyScheme(OpenApiAuthenticationExtension):
    target_class = "marketplace.authentication.MarketplaceKeyAuthentication"
    name = "marketplaceKey"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return {"type": "http", "scheme": "bearer"}


def add_stream_operation(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Postprocessing hook. The stream is a Channels consumer, which the generator does not discover."""
    result["components"]["schemas"]["ResourceChange"] = {
        "type": "object",
        "properties": {
            "resource": {"type": "string", "enum": [resource.value for resource in Resource]},
            "workspaceId": {"type": "string", "format": "uuid"},
            "productId": {
                "type": ["string", "null"],
                "format": "uuid",
                "description": "Set when the write created, changed or deleted only this product.",
            },
        },
        "required": ["resource", "workspaceId", "productId"],
    }
    stream_response = {
        "description": "`order.created` and `order.updated` carry an Order, and `resource.changed` a ResourceChange. "
        "`ready`, `ping` and `reconnect` carry `{}`.",
        "content": {"text/event-stream": {"schema": {"type": "string"}}},
    }
    result["paths"][STREAM_PATH] = {
        "get": {
            "operationId": "streamOrders",
            "description": "Server-sent events for all of the caller's branches.",
            "tags": ["orders"],
            "security": [{SessionTokenScheme.name: []}],
            "responses": {"200": stream_response, **ERROR_RESPONSES},
        }
    }
    return result
