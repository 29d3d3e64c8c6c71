from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from menu.access import (
    filter_products,
    filter_variant_options,
    list_accessible_branch_ids,
    lock_record_for_member,
    require_branches,
)
from menu.events import publish_product_change
from menu.models import OptionUnavailability, Product, ProductUnavailability, VariantOption
from menu.selectors import filter_active_option_unavailabilities, filter_active_unavailabilities
from workspaces.activity import build_name_snapshot, record_activity
from workspaces.models import ActivityEntry, ActivityKind, Membership


@transaction.atomic
def set_availability(
    *, user: User, product_id: UUID, branch_id: UUID, available: bool, until: datetime | None = None
) -> tuple[Membership, Product]:
    membership, product = lock_record_for_member(user=user, records=filter_products(), record_id=product_id)
    require_branches(membership, {"branchId": branch_id})
    unavailabilities = filter_active_unavailabilities(timezone.now()).filter(product=product, branch_id=branch_id)
    if _is_change(unavailabilities, available=available, until=until):
        _record_availability(product, actor=user, branch_ids=[branch_id], available=available, until=until)
    save_availability(product, {branch_id: available}, until=until)
    publish_product_change(product)
    return membership, product


@transaction.atomic
def set_option_availability(
    *, user: User, option_id: UUID, branch_id: UUID, available: bool, until: datetime | None = None
) -> tuple[Membership, Product]:
    membership, option = lock_record_for_member(user=user, records=filter_variant_options(), record_id=option_id)
    require_branches(membership, {"branchId": branch_id})
    product = option.group.product
    unavailabilities = filter_active_option_unavailabilities(timezone.now()).filter(option=option, branch_id=branch_id)
    if _is_change(unavailabilities, available=available, until=until):
        _record_availability(
            product, actor=user, branch_ids=[branch_id], available=available, until=until, option=option
        )
    if available:
        option.unavailabilities.filter(branch_id=branch_id).delete()
    else:
        OptionUnavailability.objects.bulk_create(
            [OptionUnavailability(option=option, branch_id=branch_id, until=until)],
            update_conflicts=True,
            unique_fields=["option", "branch"],
            update_fields=["until"],
        )
    publish_product_change(product)
    return membership, product


def resolve_available_branch_ids(membership: Membership, branch_ids: list[UUID]) -> dict[UUID, bool]:
    """Return the availability that `availableBranchIds` requests at each of the caller's branches."""
    require_branches(membership, {f"availableBranchIds.{index}": value for index, value in enumerate(branch_ids)})
    return {branch_id: branch_id in branch_ids for branch_id in list_accessible_branch_ids(membership)}


def resolve_availability_changes(membership: Membership, changes: list[dict[str, Any]]) -> dict[UUID, bool]:
    require_branches(
        membership,
        {f"availabilityChanges.{index}.branchId": change["branch_id"] for index, change in enumerate(changes)},
    )
    return {change["branch_id"]: change["available"] for change in changes}


def save_changed_availability(product: Product, availability: Mapping[UUID, bool], *, actor: User) -> None:
    """Skip the branches that are already in the requested state, so that a timed switch keeps its end time."""
    unavailabilities = filter_active_unavailabilities(timezone.now()).filter(product=product)
    unavailable_ids = set(unavailabilities.values_list("branch_id", flat=True))
    changes = {
        branch_id: available
        for branch_id, available in availability.items()
        if available != (branch_id not in unavailable_ids)
    }
    save_availability(product, changes)
    for available in (False, True):
        if branch_ids := [branch_id for branch_id in changes if changes[branch_id] == available]:
            _record_availability(product, actor=actor, branch_ids=branch_ids, available=available)


def save_availability(product: Product, availability: Mapping[UUID, bool], *, until: datetime | None = None) -> None:
    """`availability` is keyed by branch id. Branches that it omits are not touched."""
    available_ids = [branch_id for branch_id, available in availability.items() if available]
    unavailable_ids = [branch_id for branch_id, available in availability.items() if not available]
    product.unavailabilities.filter(branch_id__in=available_ids).delete()
    ProductUnavailability.objects.bulk_create(
        [ProductUnavailability(product=product, branch_id=branch_id, until=until) for branch_id in unavailable_ids],
        update_conflicts=True,
        unique_fields=["product", "branch"],
        update_fields=["until"],
    )


def _is_change(active_unavailabilities: QuerySet[Any], *, available: bool, until: datetime | None) -> bool:
    """`active_unavailabilities` has at most one row. A different `until` counts as a change."""
    if available:
        return active_unavailabilities.exists()
    return not active_unavailabilities.filter(until=until).exists()


def _record_availability(
    product: Product,
    *,
    actor: User,
    branch_ids: list[UUID],
    available: bool,
    until: datetime | None = None,
    option: VariantOption | None = None,
) -> None:
    entry = ActivityEntry(
        kind=ActivityKind.MADE_AVAILABLE if available else ActivityKind.MADE_UNAVAILABLE,
        product=build_name_snapshot(product),
        option=build_name_snapshot(option) if option else None,
        until=None if available else until,
    )
    record_activity(actor=actor, workspace_id=product.workspace_id, entries=[entry], branch_ids=branch_ids)
