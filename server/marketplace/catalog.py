"""What a customer can see and order. Pickup times and stock come from the functions that intake applies."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from common.errors import NotFoundError
from marketplace.intake_rules import find_earliest_pickup, get_remaining_quantities
from menu.payloads import Payload, build_menu_payload
from menu.selectors import list_categories
from workspaces.models import Branch, WorkspaceStatus
from workspaces.selectors import BranchWithState, compute_branch_state

PUBLIC_PRODUCT_KEYS = ("id", "nameEn", "nameAr", "descEn", "descAr", "priceQar", "imageUrl")
PUBLIC_OPTION_KEYS = ("id", "nameEn", "nameAr", "priceDeltaQar")


@dataclass(frozen=True)
class BranchListing(BranchWithState):
    earliest_pickup_at: datetime | None


def list_branch_listings(*, now: datetime) -> list[BranchListing]:
    branches = _filter_visible_branches().order_by("created_at", "id")
    return [_build_listing(branch, now) for branch in branches]


def get_branch_listing(*, branch_id: UUID, now: datetime) -> BranchListing:
    try:
        return _build_listing(_filter_visible_branches().get(id=branch_id), now)
    except Branch.DoesNotExist as error:
        raise NotFoundError from error


def build_orderable_categories(*, listing: BranchListing, now: datetime) -> list[Payload]:
    """List the categories that have a product which intake would accept, each with those products."""
    if listing.earliest_pickup_at is None:
        return []
    products = _group_orderable_products(listing.branch, now)
    return [
        {"id": category.id, "nameEn": category.name_en, "nameAr": category.name_ar, "products": products[category.id]}
        for category in list_categories(listing.branch.workspace_id)
        if category.id in products
    ]


def _filter_visible_branches() -> QuerySet[Branch]:
    return Branch.objects.filter(workspace__status=WorkspaceStatus.ACTIVE, archived=False).select_related("workspace")


def _build_listing(branch: Branch, now: datetime) -> BranchListing:
    state = compute_branch_state(branch, now)
    return BranchListing(**vars(state), earliest_pickup_at=find_earliest_pickup(branch=branch, now=now))


def _group_orderable_products(branch: Branch, now: datetime) -> dict[UUID, list[Payload]]:
    """Key the products by category id."""
    products = _get_available_products(branch)
    limits = {product_id: product["dailyLimit"] for product_id, product in products.items()}
    remaining = get_remaining_quantities(branch=branch, daily_limits=limits, now=now)
    products_by_category = defaultdict(list)
    for product_id, product in products.items():
        if remaining.get(product_id) != 0:
            payload = {key: product[key] for key in PUBLIC_PRODUCT_KEYS} | {
                "remainingQty": remaining.get(product_id),
                "variantGroups": _build_selectable_groups(product["variantGroups"]),
            }
            products_by_category[UUID(product["categoryId"])].append(payload)
    return products_by_category


def _get_available_products(branch: Branch) -> dict[UUID, Payload]:
    return {
        UUID(product["id"]): product
        for product in build_menu_payload(workspace_id=branch.workspace_id, branch_ids=[branch.id])
        if product["availableBranchIds"] and not product["unorderableBranchIds"]
    }


def _build_selectable_groups(groups: list[Payload]) -> list[Payload]:
    """Omit the switched-off options, and each optional group that they leave without a valid selection."""
    selectable_groups: list[Payload] = []
    for group in groups:
        options = [
            {key: option[key] for key in PUBLIC_OPTION_KEYS}
            for option in group["options"]
            if not option["unavailableBranchIds"]
        ]
        if len(options) >= max(group["min"], 1):
            selectable_groups.append({**group, "options": options, "max": min(group["max"], len(options))})
    return selectable_groups
