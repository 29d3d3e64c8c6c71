from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.serializers import validate_input
from marketplace.authentication import MarketplaceKeyAuthentication
from marketplace.catalog import build_orderable_categories, get_branch_listing, list_branch_listings
from marketplace.catalog_serializers import MarketplaceBranchSerializer, MarketplaceMenuSerializer
from marketplace.order_request import OrderRequest
from marketplace.serializers import (
    IDEMPOTENCY_HEADER,
    IdempotencyHeaderSerializer,
    MarketplaceOrderSerializer,
    MarketplaceWorkspaceSerializer,
    NewOrderSerializer,
    WorkspaceListQuerySerializer,
    WorkspaceStatusUpdateSerializer,
    build_marketplace_order_payload,
)
from marketplace.services import place_order
from orders.access import get_order
from orders.services import cancel_order
from workspaces.selectors import list_open_workspaces
from workspaces.services import set_workspace_status


class MarketplaceView(APIView):
    authentication_classes = [MarketplaceKeyAuthentication]
    permission_classes = []


class BranchListView(MarketplaceView):
    @extend_schema(operation_id="listMarketplaceBranches", responses=MarketplaceBranchSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the branches of active restaurants, oldest first. Archived branches are omitted."""
        return Response(MarketplaceBranchSerializer(list_branch_listings(now=timezone.now()), many=True).data)


class BranchMenuView(MarketplaceView):
    @extend_schema(operation_id="getMarketplaceMenu", responses=MarketplaceMenuSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """List what can be ordered now. `categories` is empty while `branch.earliestPickupAt` is null."""
        now = timezone.now()
        listing = get_branch_listing(branch_id=id, now=now)
        categories = build_orderable_categories(listing=listing, now=now)
        return Response({"branch": MarketplaceBranchSerializer(listing).data, "categories": categories})


class OrderIntakeView(MarketplaceView):
    @extend_schema(
        operation_id="placeMarketplaceOrder",
        parameters=[OpenApiParameter(IDEMPOTENCY_HEADER, location=OpenApiParameter.HEADER, required=True)],
        request=NewOrderSerializer,
        responses={201: MarketplaceOrderSerializer},
    )
    def post(self, request: Request) -> Response:
        """Place an order. A retry with the same key and body returns the same order. A refusal is 422."""
        idempotency_key = validate_input(IdempotencyHeaderSerializer, request.headers)[IDEMPOTENCY_HEADER]
        order_request = OrderRequest(**validate_input(NewOrderSerializer, request.data))
        order = place_order(idempotency_key=idempotency_key, request=order_request)
        return Response(build_marketplace_order_payload(order), status=201)


class OrderView(MarketplaceView):
    @extend_schema(operation_id="getMarketplaceOrder", responses=MarketplaceOrderSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(build_marketplace_order_payload(get_order(id)))


class OrderCancellationView(MarketplaceView):
    @extend_schema(operation_id="cancelMarketplaceOrder", request=None, responses=MarketplaceOrderSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Cancel a `new` order. Any other status is 409 `order_changed` with the current `order`."""
        return Response(build_marketplace_order_payload(cancel_order(order_id=id)))


class WorkspaceListView(MarketplaceView):
    @extend_schema(
        operation_id="listMarketplaceWorkspaces",
        parameters=[WorkspaceListQuerySerializer],
        responses=MarketplaceWorkspaceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List the workspaces that are not closed, oldest first."""
        workspaces = list_open_workspaces(**validate_input(WorkspaceListQuerySerializer, request.query_params))
        return Response(MarketplaceWorkspaceSerializer(workspaces, many=True).data)


class WorkspaceStatusView(MarketplaceView):
    @extend_schema(
        operation_id="setMarketplaceWorkspaceStatus",
        request=WorkspaceStatusUpdateSerializer,
        responses=MarketplaceWorkspaceSerializer,
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Approve or suspend a workspace. On a change, its owner gets a mail."""
        values = validate_input(WorkspaceStatusUpdateSerializer, request.data)
        return Response(MarketplaceWorkspaceSerializer(set_workspace_status(workspace_id=id, **values)).data)
