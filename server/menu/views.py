from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.serializers import validate_input
from menu.access import filter_products, filter_variant_groups, get_record, list_accessible_branch_ids
from menu.models import Category
from menu.payloads import build_group_payload, build_menu_payload, build_product_payload
from menu.selectors import list_categories
from menu.serializers import (
    AvailabilityUpdateSerializer,
    CategoryOrderSerializer,
    CategorySerializer,
    CategoryUpdateSerializer,
    NewCategorySerializer,
    NewProductSerializer,
    ProductSerializer,
    ProductUpdateSerializer,
    VariantGroupSerializer,
    VariantGroupUpdateSerializer,
)
from menu.services import availability, categories, products, variants
from workspaces.access import get_membership


class CategoryListView(APIView):
    @extend_schema(operation_id="listCategories", responses=CategorySerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        membership = get_membership(user=request.user, workspace_id=id)
        return Response(CategorySerializer(list_categories(membership.workspace_id), many=True).data)

    @extend_schema(operation_id="createCategory", request=NewCategorySerializer, responses={201: CategorySerializer})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add a category at the end of the menu. Fails with 409 `limit_reached`."""
        values = validate_input(NewCategorySerializer, request.data)
        category = categories.create_category(user=request.user, workspace_id=id, values=values)
        return Response(CategorySerializer(category).data, status=201)


class CategoryOrderView(APIView):
    @extend_schema(
        operation_id="reorderCategories", request=CategoryOrderSerializer, responses=CategorySerializer(many=True)
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Fails with 409 `categories_changed` unless `ids` lists each current category once."""
        body = validate_input(CategoryOrderSerializer, request.data)
        reordered = categories.reorder_categories(user=request.user, workspace_id=id, **body)
        return Response(CategorySerializer(reordered, many=True).data)


class CategoryView(APIView):
    @extend_schema(operation_id="getCategory", responses=CategorySerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        _, category = get_record(user=request.user, records=Category.objects.all(), record_id=id)
        return Response(CategorySerializer(category).data)

    @extend_schema(operation_id="updateCategory", request=CategoryUpdateSerializer, responses=CategorySerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        changes = validate_input(CategoryUpdateSerializer, request.data)
        category = categories.update_category(user=request.user, category_id=id, changes=changes)
        return Response(CategorySerializer(category).data)

    @extend_schema(operation_id="deleteCategory", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Fails with 409 `category_not_empty`."""
        categories.delete_category(user=request.user, category_id=id)
        return Response(status=204)


class ProductListView(APIView):
    @extend_schema(operation_id="listProducts", responses=ProductSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the products by category, then oldest first."""
        branch_ids = list_accessible_branch_ids(get_membership(user=request.user, workspace_id=id))
        return Response(build_menu_payload(workspace_id=id, branch_ids=branch_ids))

    @extend_schema(operation_id="createProduct", request=NewProductSerializer, responses={201: ProductSerializer})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add a product with its variant groups. Fails with 409 `limit_reached`."""
        body = validate_input(NewProductSerializer, request.data)
        membership, product = products.create_product(user=request.user, workspace_id=id, **body)
        return Response(build_product_payload(membership, product), status=201)


class ProductView(APIView):
    @extend_schema(operation_id="getProduct", responses=ProductSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        membership, product = get_record(user=request.user, records=filter_products(), record_id=id)
        return Response(build_product_payload(membership, product))

    @extend_schema(operation_id="updateProduct", request=ProductUpdateSerializer, responses=ProductSerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = validate_input(ProductUpdateSerializer, request.data)
        membership, product = products.update_product(user=request.user, product_id=id, **body)
        return Response(build_product_payload(membership, product))

    @extend_schema(operation_id="deleteProduct", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Take the product off the menu. Existing orders do not change."""
        products.delete_product(user=request.user, product_id=id)
        return Response(status=204)


class ProductAvailabilityView(APIView):
    @extend_schema(
        operation_id="setProductAvailability", request=AvailabilityUpdateSerializer, responses=ProductSerializer
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Switch the product on or off at one of the caller's branches. Staff may do this too."""
        body = validate_input(AvailabilityUpdateSerializer, request.data)
        membership, product = availability.set_availability(user=request.user, product_id=id, **body)
        return Response(build_product_payload(membership, product))


class OptionAvailabilityView(APIView):
    @extend_schema(
        operation_id="setOptionAvailability", request=AvailabilityUpdateSerializer, responses=ProductSerializer
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Switch the option on or off at one of the caller's branches, and return its product. Staff may do this."""
        body = validate_input(AvailabilityUpdateSerializer, request.data)
        membership, product = availability.set_option_availability(user=request.user, option_id=id, **body)
        return Response(build_product_payload(membership, product))


class VariantGroupView(APIView):
    @extend_schema(operation_id="getVariantGroup", responses=VariantGroupSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        membership, group = get_record(user=request.user, records=filter_variant_groups(), record_id=id)
        return Response(build_group_payload(membership, group))

    @extend_schema(
        operation_id="updateVariantGroup", request=VariantGroupUpdateSerializer, responses=VariantGroupSerializer
    )
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = validate_input(VariantGroupUpdateSerializer, request.data)
        membership, group = variants.update_variant_group(user=request.user, group_id=id, **body)
        return Response(build_group_payload(membership, group))

    @extend_schema(operation_id="deleteVariantGroup", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        variants.delete_variant_group(user=request.user, group_id=id)
        return Response(status=204)
