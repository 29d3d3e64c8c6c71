from typing import Any

from common.models import NamedModel
from workspaces.errors import NAME_REQUIRED, FieldError


def apply_changes(record: NamedModel, changes: dict[str, Any]) -> None:
    """Set `changes` without saving. The name rule depends on the stored name in the other language."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    if not (record.name_en or record.name_ar):
        raise FieldError("nameEn", NAME_REQUIRED)
