"""The branches and menus that the simulator page offers."""

from typing import Any

from django.utils import timezone

from common.models import NamedModel
from common.time import get_qatar_date
from menu.models import Product, VariantGroup
from menu.selectors import get_available_products, get_sold_quantities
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


def _list_orderable_products(branch: Branch) -> list[Product]:
    now = timezone.now()
    product_ids = list(branch.workspace.products.values_list("id", flat=True))
    sold = get_sold_quantities(branch_id=branch.id, day=get_qatar_date(now))
    return [
        product
        for product in get_available_products(branch=branch, product_ids=product_ids, now=now).values()
        if product.daily_limit is None or sold.get(product.id, 0) < product.daily_limit
    ]


def _describe_branch(branch: Branch) -> dict[str, Any]:
    orderable_products = _list_orderable_products(branch)
    categories = [
        {
            "name": _get_name(category),
            "products": [
                _describe_product(product, is_available=product in orderable_products)
                for product in sorted(category.products.all(), key=lambda product: product.created_at)
                if not product.deleted
            ],
        }
        for category in sorted(branch.workspace.categories.all(), key=lambda category: category.sort_index)
    ]
    return {"id": branch.id, "name": f"{_get_name(branch.workspace)} · {_get_name(branch)}", "categories": categories}


def _describe_product(product: Product, *, is_available: bool) -> dict[str, Any]:
    return {
        "id": product.id,
        "name": _get_name(product),
        "description": product.desc_en or product.desc_ar,
        "priceQar": product.price_qar,
        "imageUrl": get_media_url(product.image),
        "available": is_available,
        "variantGroups": [_describe_group(group) for group in product.variant_groups.all()],
    }


def _describe_group(group: VariantGroup) -> dict[str, Any]:
    return {
        "id": group.id,
        "name": _get_name(group),
        "required": group.required,
        "min": group.min_selections,
        "max": group.max_selections,
        "options": [
            {"id": option.id, "name": _get_name(option), "priceDeltaQar": option.price_delta_qar}
            for option in group.options.all()
        ],
    }
