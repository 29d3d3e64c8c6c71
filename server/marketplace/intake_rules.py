"""The reasons for which an order is refused. A refusal raises an OrderRefusedError."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import UUID

from common.time import get_qatar_date, truncate_to_milliseconds
from marketplace import errors
from marketplace.order_request import ItemRequest
from menu.models import Product, VariantOption
from menu.rules import has_blocking_group
from menu.selectors import get_available_products, get_sold_quantities, get_unavailable_option_ids
from orders.selectors import get_reserved_quantities
from orders.snapshots import ItemSnapshot, build_item_snapshot, count_product_quantities
from workspaces.models import Branch, WorkspaceStatus

MAX_PICKUP_DELAY = timedelta(hours=12)


def check_branch_takes_orders(branch: Branch, now: datetime) -> None:
    if branch.workspace.status != WorkspaceStatus.ACTIVE:
        raise errors.WorkspaceNotActiveError
    if branch.archived:
        raise errors.BranchArchivedError
    if branch.is_paused_at(now):
        raise errors.BranchPausedError


def resolve_pickup_time(*, branch: Branch, requested: datetime | None, now: datetime) -> datetime:
    earliest = _add_prep_time(branch, now)
    pickup_at = requested or earliest
    if pickup_at < earliest:
        raise errors.PickupTooEarlyError
    if pickup_at > now + MAX_PICKUP_DELAY:
        raise errors.PickupTooLateError
    if not branch.schedule.is_open_at(pickup_at):
        raise errors.BranchClosedError
    return truncate_to_milliseconds(pickup_at)


def find_earliest_pickup(*, branch: Branch, now: datetime) -> datetime | None:
    """Return the first `pickupAt` that intake accepts, or None if it accepts none."""
    ready_at = _add_prep_time(branch, now)
    candidate = ready_at if branch.schedule.is_open_at(ready_at) else branch.schedule.find_next_change(ready_at)
    try:
        check_branch_takes_orders(branch, now)
        return resolve_pickup_time(branch=branch, requested=candidate, now=now)
    except errors.OrderRefusedError:
        return None


def resolve_items(*, branch: Branch, requested: list[ItemRequest], now: datetime) -> list[ItemSnapshot]:
    """The caller must hold the branch's row lock until the order is stored, or a limit could be oversold."""
    products = get_available_products(branch=branch, product_ids={item.product_id for item in requested}, now=now)
    unavailable_option_ids = get_unavailable_option_ids(branch_id=branch.id, now=now)
    items = []
    for item in requested:
        product = products.get(item.product_id)
        if product is None or has_blocking_group(product, unavailable_option_ids):
            raise errors.ProductUnavailableError(productId=item.product_id)
        if not unavailable_option_ids.isdisjoint(item.option_ids):
            raise errors.OptionUnavailableError(productId=product.id)
        options = _resolve_options(product, set(item.option_ids))
        items.append(build_item_snapshot(product=product, options=options, qty=item.qty, note=item.note))
    _check_daily_limits(branch=branch, products=products, quantities=count_product_quantities(items), now=now)
    return items


def get_remaining_quantities(
    *, branch: Branch, daily_limits: Mapping[UUID, int | None], now: datetime
) -> dict[UUID, int]:
    """Return the units that can still be ordered, by product id. Unlimited products are left out."""
    limits = {product_id: limit for product_id, limit in daily_limits.items() if limit is not None}
    if not limits:
        return {}
    # A concurrent Accept moves units from reserved to sold. Read in this order, they are never missed.
    reserved = get_reserved_quantities(branch_id=branch.id, now=now)
    sold = get_sold_quantities(branch_id=branch.id, day=get_qatar_date(now))
    return {
        product_id: max(0, limit - reserved[product_id] - sold.get(product_id, 0))
        for product_id, limit in limits.items()
    }


def _add_prep_time(branch: Branch, now: datetime) -> datetime:
    return now + timedelta(minutes=branch.prep_minutes + branch.get_extra_prep_minutes(now))


def _resolve_options(product: Product, option_ids: set[UUID]) -> list[VariantOption]:
    selections = {
        group: [option for option in group.options.all() if option.id in option_ids]
        for group in product.variant_groups.all()
    }
    options = [option for selected in selections.values() for option in selected]
    if len(options) != len(option_ids):
        raise errors.OptionUnavailableError(productId=product.id)
    if not all(group.allows_selection_count(len(selected)) for group, selected in selections.items()):
        raise errors.InvalidOptionsError(productId=product.id)
    return options


def _check_daily_limits(
    *, branch: Branch, products: Mapping[UUID, Product], quantities: Mapping[UUID, int], now: datetime
) -> None:
    limits = {product.id: product.daily_limit for product in products.values()}
    for product_id, remaining in get_remaining_quantities(branch=branch, daily_limits=limits, now=now).items():
        if quantities[product_id] > remaining:
            raise errors.ProductSoldOutError(productId=product_id)
