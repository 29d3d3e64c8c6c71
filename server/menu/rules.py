from uuid import UUID

from menu import errors
from menu.models import Product, VariantGroup
from workspaces.errors import FieldError


def check_selection_range(group: VariantGroup, *, option_count: int, path_prefix: str = "") -> None:
    """`path_prefix` locates the group in the request body, such as `variantGroups.0.`."""
    if group.max_selections > option_count:
        raise FieldError(f"{path_prefix}max", errors.MAX_ABOVE_OPTION_COUNT)
    if group.min_selections > group.max_selections:
        raise FieldError(f"{path_prefix}min", errors.MIN_ABOVE_MAX)
    if group.required and group.min_selections == 0:
        raise FieldError(f"{path_prefix}min", errors.REQUIRED_WITHOUT_MIN)


def is_sold_out(*, daily_limit: int | None, sold_quantity: int) -> bool:
    return daily_limit is not None and sold_quantity >= daily_limit


def is_group_blocking(*, required: bool, min_selections: int, available_count: int) -> bool:
    """Return whether the group makes its product unorderable at a branch with `available_count` options on."""
    return required and available_count < min_selections


def has_blocking_group(product: Product, unavailable_option_ids: set[UUID]) -> bool:
    """`product` must have `variant_groups__options` prefetched."""
    return any(
        is_group_blocking(
            required=group.required,
            min_selections=group.min_selections,
            available_count=sum(option.id not in unavailable_option_ids for option in group.options.all()),
        )
        for group in product.variant_groups.all()
    )
