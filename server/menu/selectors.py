from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from menu.models import Category, DailySales, OptionUnavailability, Product, ProductUnavailability
from workspaces.models import Branch


def filter_active_unavailabilities(now: datetime) -> QuerySet[ProductUnavailability]:
    return ProductUnavailability.objects.filter(_match_active(now))


def filter_active_option_unavailabilities(now: datetime) -> QuerySet[OptionUnavailability]:
    return OptionUnavailability.objects.filter(_match_active(now))


def get_unavailable_option_ids(*, branch_id: UUID, now: datetime) -> set[UUID]:
    return set(
        filter_active_option_unavailabilities(now).filter(branch_id=branch_id).values_list("option_id", flat=True)
    )


def get_available_products(*, branch: Branch, product_ids: Collection[UUID], now: datetime) -> dict[UUID, Product]:
    """Return those of `product_ids` that are on the menu and switched on at `branch`, with their options loaded."""
    unavailabilities = filter_active_unavailabilities(now).filter(branch=branch)
    products = (
        Product.objects.filter(id__in=product_ids, workspace_id=branch.workspace_id, deleted=False)
        .exclude(id__in=unavailabilities.values("product_id"))
        .prefetch_related("variant_groups__options")
    )
    return {product.id: product for product in products}


def get_sold_quantities(*, branch_id: UUID, day: date) -> dict[UUID, int]:
    return dict(DailySales.objects.filter(branch_id=branch_id, date=day).values_list("product_id", "quantity"))


def list_categories(workspace_id: UUID) -> list[Category]:
    return list(Category.objects.filter(workspace_id=workspace_id).order_by("sort_index", "id"))


def _match_active(now: datetime) -> Q:
    return Q(until__isnull=True) | Q(until__gt=now)
