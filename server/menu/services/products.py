from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from activity.services import PriceChange, record_price_changes
from menu import access
from menu.errors import UNKNOWN_CATEGORY, ProductLimitError
from menu.events import publish_product_change
from menu.limits import MAX_PRODUCT_COUNT
from menu.models import Category, Product
from menu.services.availability import (
    resolve_availability_changes,
    resolve_available_branch_ids,
    save_availability,
    save_changed_availability,
)
from menu.services.variants import replace_variant_groups
from workspaces.errors import FieldError
from workspaces.models import Membership
from workspaces.rules import apply_changes


@transaction.atomic
def create_product(
    *,
    user: User,
    workspace_id: UUID,
    variant_groups: list[dict[str, Any]] | None = None,
    available_branch_ids: list[UUID] | None = None,
    **values: Any,
) -> tuple[Membership, Product]:
    membership = access.lock_menu_for_editor(user=user, workspace_id=workspace_id)
    if access.filter_products().filter(workspace_id=workspace_id).count() >= MAX_PRODUCT_COUNT:
        raise ProductLimitError
    _check_category(category_id=values["category_id"], workspace_id=workspace_id)
    if available_branch_ids is None:
        available_branch_ids = access.list_accessible_branch_ids(membership)
    # The author has no say at other branches, so the product starts switched off there.
    availability = dict.fromkeys(access.list_workspace_branch_ids(workspace_id), False)
    availability |= resolve_available_branch_ids(membership, available_branch_ids)

    product = Product.objects.create(workspace_id=workspace_id, **values)
    save_availability(product, availability)
    if variant_groups:
        replace_variant_groups(product, variant_groups, actor=user)
    publish_product_change(product)
    return membership, product


@transaction.atomic
def update_product(
    *,
    user: User,
    product_id: UUID,
    variant_groups: list[dict[str, Any]] | None = None,
    available_branch_ids: list[UUID] | None = None,
    availability_changes: list[dict[str, Any]] | None = None,
    **changes: Any,
) -> tuple[Membership, Product]:
    membership, product = access.lock_record_for_editor(
        user=user, records=access.filter_products(), record_id=product_id
    )
    old_price_qar = product.price_qar
    apply_changes(product, changes)
    if "category_id" in changes:
        _check_category(category_id=changes["category_id"], workspace_id=product.workspace_id)
    availability: dict[UUID, bool] = {}
    if available_branch_ids is not None:
        availability |= resolve_available_branch_ids(membership, available_branch_ids)
    if availability_changes:
        availability |= resolve_availability_changes(membership, availability_changes)

    product.save(update_fields=changes.keys())
    price_change = PriceChange(product, old_price_qar, product.price_qar)
    record_price_changes(actor=user, workspace_id=product.workspace_id, changes=[price_change])
    if availability:
        save_changed_availability(product, availability, actor=user)
    if variant_groups is not None:
        replace_variant_groups(product, variant_groups, actor=user)
    publish_product_change(product)
    return membership, product


@transaction.atomic
def delete_product(*, user: User, product_id: UUID) -> None:
    """The row stays, because sold counts reference it and an open order can still be accepted."""
    _, product = access.lock_record_for_editor(user=user, records=access.filter_products(), record_id=product_id)
    product.deleted = True
    product.save(update_fields=["deleted"])
    publish_product_change(product)


def _check_category(*, category_id: UUID, workspace_id: UUID) -> None:
    if not Category.objects.filter(id=category_id, workspace_id=workspace_id).exists():
        raise FieldError("categoryId", UNKNOWN_CATEGORY)
