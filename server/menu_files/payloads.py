from typing import Any

from menu_files.columns import Value
from menu_files.name_index import get_record_names
from menu_files.plan import Change, ImportPlan


def build_import_payload(plan: ImportPlan, *, applied: bool) -> dict[str, Any]:
    return {
        "applied": applied,
        "columns": plan.columns,
        "newCategories": [get_record_names(category)._asdict() for category in plan.new_categories],
        "newProducts": [
            {
                "row": row,
                "name": get_record_names(product)._asdict(),
                "category": get_record_names(category)._asdict(),
                "priceQar": str(product.price_qar),
            }
            for row, product, category in plan.new_products
        ],
        "changedProducts": [
            {
                "row": row,
                "productId": product.id,
                "name": get_record_names(product)._asdict(),
                "changes": [_build_change_payload(change) for change in changes],
            }
            for row, product, changes in plan.changed_products
        ],
        "unchangedCount": plan.unchanged_count,
        "errors": [error._asdict() for error in plan.errors],
    }


def _build_change_payload(change: Change) -> dict[str, Any]:
    return {
        "column": change.column,
        "oldValue": _format_value(change.old_value),
        "newValue": _format_value(change.new_value),
    }


def _format_value(value: Value) -> str | None:
    return None if value in (None, "") else str(value)
