from typing import Any
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.models import User
from common.serializers import validate_input
from orders import selectors, services
from orders.access import get_order_for_user
from orders.cursors import encode_cursor
from orders.payloads import build_order_payload
from orders.serializers import (
    OrderDelaySerializer,
    OrderHistoryEntrySerializer,
    OrderListQuerySerializer,
    OrderPageSerializer,
    OrderScopeQuerySerializer,
    OrderSerializer,
    OrderStatusUpdateSerializer,
    OrderSummarySerializer,
    PickupVerificationSerializer,
    WorkspaceSetupSerializer,
)
from orders.setup_checklist import get_setup_checklist
from workspaces.access import BranchScope, list_branch_scopes


def _list_requested_scopes(user: User, query: dict[str, Any]) -> list[BranchScope]:
    return list_branch_scopes(user=user, workspace_id=query.get("workspace_id"), branch_id=query.get("branch_id"))


class OrderListView(APIView):
    @extend_schema(operation_id="listOrders", parameters=[OrderListQuerySerializer], responses=OrderPageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """List open orders by pickup time, or done orders newest first. Ids narrow the caller's branches."""
        query = validate_input(OrderListQuerySerializer, request.query_params)
        scopes = _list_requested_scopes(request.user, query)
        criteria = {"search": query["search"], "cursor": query.get("cursor"), "limit": query["limit"]}
        if query["state"] == "done":
            page = selectors.list_done_orders(scopes=scopes, day=query.get("day"), **criteria)
        else:
            page = selectors.list_open_orders(scopes=scopes, **criteria)
        return Response(
            {
                "results": [build_order_payload(row) for row in page.rows],
                "next": encode_cursor(page.next_cursor) if page.next_cursor else None,
            }
        )


class OrderSummaryView(APIView):
    @extend_schema(
        operation_id="getOrderSummary", parameters=[OrderScopeQuerySerializer], responses=OrderSummarySerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        scopes = _list_requested_scopes(request.user, validate_input(OrderScopeQuerySerializer, request.query_params))
        return Response(OrderSummarySerializer(selectors.get_order_summary(scopes=scopes, now=timezone.now())).data)


class OrderView(APIView):
    @extend_schema(operation_id="getOrder", responses=OrderSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(build_order_payload(get_order_for_user(order_id=id, user=request.user)))


class OrderHistoryView(APIView):
    @extend_schema(operation_id="listOrderHistory", responses=OrderHistoryEntrySerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the order's status changes and delays, oldest first."""
        order = get_order_for_user(order_id=id, user=request.user)
        return Response(OrderHistoryEntrySerializer(selectors.list_order_history(order), many=True).data)


class OrderStatusView(APIView):
    @extend_schema(operation_id="updateOrderStatus", request=OrderStatusUpdateSerializer, responses=OrderSerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Move the order. A stale `updatedAt` or a refused move is 409 `order_changed` with the current `order`."""
        body = validate_input(OrderStatusUpdateSerializer, request.data)
        return Response(build_order_payload(services.update_order_status(order_id=id, user=request.user, **body)))


class OrderDelayView(APIView):
    @extend_schema(operation_id="delayOrder", request=OrderDelaySerializer, responses=OrderSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add `minutes` to the `estimatedReadyAt` of an accepted or preparing order.

        Fails with 409 `order_changed`, or with 422 `delay_limit_reached` beyond 60 minutes after `pickupAt`.
        """
        body = validate_input(OrderDelaySerializer, request.data)
        return Response(build_order_payload(services.delay_order(order_id=id, user=request.user, **body)))


class PickupVerificationView(APIView):
    @extend_schema(operation_id="verifyPickup", request=PickupVerificationSerializer, responses=OrderSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Mark a ready order as picked up. Fails with 409 `order_changed`, 422 `code_mismatch` or 423 `pin_locked`."""
        body = validate_input(PickupVerificationSerializer, request.data)
        if "pin" in body:
            order = services.verify_pickup_by_pin(order_id=id, user=request.user, pin=body["pin"])
        else:
            order = services.verify_pickup_by_token(order_id=id, user=request.user, token=body["token"])
        return Response(build_order_payload(order))


class WorkspaceSetupView(APIView):
    @extend_schema(operation_id="getWorkspaceSetup", responses=WorkspaceSetupSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(WorkspaceSetupSerializer(get_setup_checklist(user=request.user, workspace_id=id)).data)
