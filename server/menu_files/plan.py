"""What an import would do. The preview shows a plan, and applying saves one."""

from dataclasses import dataclass, field
from typing import NamedTuple

from menu.models import Category, Product
from menu_files.columns import Column, Value
from menu_files.rows import RowError


class Change(NamedTuple):
    column: Column
    old_value: Value
    new_value: Value


class NewProduct(NamedTuple):
    row: int
    # Not saved yet.
    product: Product
    category: Category


class ChangedProduct(NamedTuple):
    row: int
    # Still has its stored values.
    product: Product
    changes: list[Change]


@dataclass
class ImportPlan:
    columns: list[Column]
    errors: list[RowError]
    new_categories: list[Category] = field(default_factory=list)
    new_products: list[NewProduct] = field(default_factory=list)
    changed_products: list[ChangedProduct] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def has_changes(self) -> bool:
        return bool(self.new_products or self.changed_products)
