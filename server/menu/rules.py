from typing import Any

from common.models import NamedModel
from menu import errors
from menu.models import VariantGroup
from workspaces.errors import NAME_REQUIRED, FieldError


def apply_changes(record: NamedModel, changes: dict[str, Any]) -> None:
    """Set `changes` without saving. The name rule depends on the stored name in the other language."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    if not (record.name_en or record.name_ar):
        raise FieldError("nameEn", NAME_REQUIRED)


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
