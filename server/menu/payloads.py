"""Builds the API's Product without model instances or DRF serializers, which would dominate a list request.

`menu.serializers` describes the same shapes for OpenAPI, and tests hold the two together.
"""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast
from django.utils import timezone

from common.errors import NotFoundError
from common.time import format_instant, get_qatar_date
from menu.access import filter_products, list_accessible_branch_ids
from menu.models import DailySales, Product, VariantGroup, VariantOption
from menu.rules import is_group_blocking, is_sold_out
from menu.selectors import filter_active_option_unavailabilities, filter_active_unavailabilities
from uploads.media import get_media_url
from workspaces.models import Membership

Payload = dict[str, Any]
# Keyed by the id of each branch where a product or option is switched off. None lasts indefinitely.
EndTimes = dict[str, datetime | None]


def build_menu_payload(*, workspace_id: UUID, branch_ids: list[UUID]) -> list[Payload]:
    """List the products by category, then oldest first. The query count does not depend on their number."""
    products = filter_products().filter(workspace_id=workspace_id)
    return _build_product_payloads(products, workspace_id=workspace_id, branch_ids=branch_ids)


def build_product_payload(membership: Membership, product: Product) -> Payload:
    [payload] = _build_product_payloads(
        Product.objects.filter(id=product.id),
        workspace_id=product.workspace_id,
        branch_ids=list_accessible_branch_ids(membership),
    )
    return payload


def build_group_payload(membership: Membership, group: VariantGroup) -> Payload:
    groups = VariantGroup.objects.filter(id=group.id)
    payloads = _build_group_payloads(groups, list_accessible_branch_ids(membership), timezone.now())
    # Empty if another request has deleted the group since it was read.
    if not payloads:
        raise NotFoundError
    return payloads[0]


def _build_product_payloads(
    products: QuerySet[Product], *, workspace_id: UUID, branch_ids: list[UUID]
) -> list[Payload]:
    now = timezone.now()
    sold_by_product = _get_sold_quantities(products, branch_ids, now)
    unavailable_by_product = _group_end_times(
        filter_active_unavailabilities(now).filter(product__in=products, branch_id__in=branch_ids), "product_id"
    )
    groups_by_product = defaultdict(list)
    for group in _build_group_payloads(VariantGroup.objects.filter(product__in=products), branch_ids, now):
        groups_by_product[group["productId"]].append(group)

    branch_keys = [str(branch_id) for branch_id in branch_ids]
    rows = products.order_by("category__sort_index", "created_at", "id").values(
        "name_en",
        "name_ar",
        "desc_en",
        "desc_ar",
        "image",
        "daily_limit",
        "deleted",
        key=_cast_to_text("id"),
        category_key=_cast_to_text("category_id"),
        price=_cast_to_text("price_qar"),
    )
    payloads = []
    for row in rows:
        sold, unavailable = sold_by_product[row["key"]], unavailable_by_product.get(row["key"], {})
        groups = groups_by_product[row["key"]]
        payloads.append(
            {
                "id": row["key"],
                "workspaceId": workspace_id,
                "categoryId": row["category_key"],
                "nameEn": row["name_en"],
                "nameAr": row["name_ar"],
                "descEn": row["desc_en"],
                "descAr": row["desc_ar"],
                "priceQar": row["price"],
                "imageUrl": get_media_url(row["image"]),
                "availableBranchIds": [key for key in branch_keys if key not in unavailable],
                "unavailableUntil": _format_end_times(unavailable),
                "unorderableBranchIds": sorted(_find_unorderable_branch_ids(groups)),
                "dailyLimit": row["daily_limit"],
                "soldToday": sold,
                "soldOutBranchIds": [
                    key
                    for key in branch_keys
                    if is_sold_out(daily_limit=row["daily_limit"], sold_quantity=sold.get(key, 0))
                ],
                "deleted": row["deleted"],
                "variantGroups": groups,
            }
        )
    return payloads


def _build_group_payloads(groups: QuerySet[VariantGroup], branch_ids: list[UUID], now: datetime) -> list[Payload]:
    unavailable_by_option = _group_end_times(
        filter_active_option_unavailabilities(now).filter(option__group__in=groups, branch_id__in=branch_ids),
        "option_id",
    )
    option_rows = VariantOption.objects.filter(group__in=groups).values_list(
        _cast_to_text("id"), _cast_to_text("group_id"), "name_en", "name_ar", _cast_to_text("price_delta_qar")
    )
    options_by_group = defaultdict(list)
    for option_id, group_id, name_en, name_ar, price_delta in option_rows:
        unavailable = unavailable_by_option.get(option_id, {})
        option = {
            "id": option_id,
            "nameEn": name_en,
            "nameAr": name_ar,
            "priceDeltaQar": price_delta,
            "unavailableBranchIds": list(unavailable),
            "unavailableUntil": _format_end_times(unavailable),
        }
        options_by_group[group_id].append(option)

    group_rows = groups.values_list(
        _cast_to_text("id"),
        _cast_to_text("product_id"),
        "name_en",
        "name_ar",
        "required",
        "min_selections",
        "max_selections",
    )
    return [
        {
            "id": group_id,
            "productId": product_id,
            "nameEn": name_en,
            "nameAr": name_ar,
            "required": required,
            "min": min_selections,
            "max": max_selections,
            "options": options_by_group[group_id],
        }
        for group_id, product_id, name_en, name_ar, required, min_selections, max_selections in group_rows
    ]


def _get_sold_quantities(
    products: QuerySet[Product], branch_ids: list[UUID], now: datetime
) -> defaultdict[str, dict[str, int]]:
    rows = DailySales.objects.filter(product__in=products, branch_id__in=branch_ids, date=get_qatar_date(now))
    quantities: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for product_id, branch_id, quantity in rows.values_list(
        _cast_to_text("product_id"), _cast_to_text("branch_id"), "quantity"
    ):
        quantities[product_id][branch_id] = quantity
    return quantities


def _group_end_times(unavailabilities: QuerySet[Any], id_column: str) -> dict[str, EndTimes]:
    """Key the rows by `id_column`, which holds the id of the product or option."""
    rows = unavailabilities.order_by("branch_id").values_list(
        _cast_to_text(id_column), _cast_to_text("branch_id"), "until"
    )
    end_times: dict[str, EndTimes] = {}
    for record_id, branch_id, until in rows:
        end_times.setdefault(record_id, {})[branch_id] = until
    return end_times


def _format_end_times(end_times: EndTimes) -> dict[str, str]:
    return {branch_id: format_instant(until) for branch_id, until in end_times.items() if until}


def _find_unorderable_branch_ids(groups: list[Payload]) -> set[str]:
    branch_ids = set()
    for group in groups:
        unavailable_ids = [branch_id for option in group["options"] for branch_id in option["unavailableBranchIds"]]
        for branch_id in set(unavailable_ids):
            available_count = len(group["options"]) - unavailable_ids.count(branch_id)
            if is_group_blocking(
                required=group["required"], min_selections=group["min"], available_count=available_count
            ):
                branch_ids.add(branch_id)
    return branch_ids


def _cast_to_text(column: str) -> Cast:
    """PostgreSQL's text for a UUID or an amount is already the API's, which saves parsing it in Python."""
    return Cast(column, TextField())
