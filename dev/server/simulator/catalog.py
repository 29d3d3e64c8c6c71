"""The branches and menus that the simulator page offers."""

from typing import Any
from uuid import UUID

from django.utils import timezone

from common.models import NamedModel
from common.time import get_qatar_date
from menu.models import Product, VariantGroup
from menu.rules import has_blocking_group, is_sold_out
from menu.selectors import get_available_products, get_sold_quantities, get_unavailable_option_ids
from uploads.media import get_media_url
from workspaces.models import Branch, WorkspaceStatus


def list_branches() -> list[dict[str, Any]]:
    branches = (
        Branch.objects.filter(workspace__status=WorkspaceStatus.ACTIVE, archived=False)
        .select_related("workspace")
        .prefetch_related("workspace__categories__products__variant_groups__options")
        .order_by("workspace__created_at", "workspace_id", "code_prefix")
    )
    return [_describe_branch(branch) for branch in branches]


def _get_name(record: NamedModel) -> str:
    return record.name_en or record.name_ar


def _list_orderable_products(branch: Branch, unavailable_option_ids: set[UUID]) -> list[Product]:
    now = timezone.now()
    product_ids = list(branch.workspace.products.values_list("id", flat=True))
    sold = get_sold_quantities(branch_id=branch.id, day=get_qatar_date(now))
    return [
        product
        for product in get_available_products(branch=branch, product_ids=product_ids, now=now).values()
        if not is_sold_out(daily_limit=product.daily_limit, sold_quantity=sold.get(product.id, 0))
        and not has_blocking_group(product, unavailable_option_ids)
    ]


def _describe_branch(branch: Branch) -> dict[str, Any]:
    unavailable_option_ids = get_unavailable_option_ids(branch_id=branch.id, now=timezone.now())
    orderable_products = _list_orderable_products(branch, unavailable_option_ids)
    categories = [
        {
            "name": _get_name(category),
            "products": [
                _describe_product(product, unavailable_option_ids, is_available=product in orderable_products)
                for product in sorted(category.products.all(), key=lambda product: product.created_at)
                if not product.deleted
            ],
        }
        for category in sorted(branch.workspace.categories.all(), key=lambda category: category.sort_index)
    ]
    return {"id": branch.id, "name": f"{_get_name(branch.workspace)} · {_get_name(branch)}", "categories": categories}


def _describe_product(product: Product, unavailable_option_ids: set[UUID], *, is_available: bool) -> dict[str, Any]:
    return {
        "id": product.id,
        "name": _get_name(product),
        "description": product.desc_en or product.desc_ar,
        "priceQar": product.price_qar,
        "imageUrl": get_media_url(product.image),
        "available": is_available,
        "variantGroups": [_describe_group(group, unavailable_option_ids) for group in product.variant_groups.all()],
    }


def _describe_group(group: VariantGroup, unavailable_option_ids: set[UUID]) -> dict[str, Any]:
    return {
        "id": group.id,
        "name": _get_name(group),
        "required": group.required,
        "min": group.min_selections,
        "max": group.max_selections,
        "options": [
            {"id": option.id, "name": _get_name(option), "priceDeltaQar": option.price_delta_qar}
            for option in group.options.all()
            if option.id not in unavailable_option_ids
        ],
    }
