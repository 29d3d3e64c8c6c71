"""Matches rows to the menu by name within a category. Nothing here writes to the database."""

from collections import defaultdict
from uuid import UUID

from common.i18n import Message
from menu.errors import CategoryLimitError, ProductLimitError
from menu.limits import MAX_CATEGORY_COUNT, MAX_PRODUCT_COUNT
from menu.models import Category, Product
from menu_files import row_messages
from menu_files.columns import CATEGORY_COLUMNS, NAME_COLUMNS, PRODUCT_ATTRIBUTES, Column, Value, get_product_values
from menu_files.name_index import NameIndex, build_name_keys, get_record_names
from menu_files.plan import Change, ChangedProduct, ImportPlan, NewProduct
from menu_files.rows import Names, ProductRow, RowError, quote_value
from menu_files.text import clean_text, has_encoding_damage, is_formula_error


class RejectedRowError(Exception):
    def __init__(self, column: Column | None, message: Message) -> None:
        super().__init__(message.en)
        self.column = column
        self.message = message


class ImportPlanner:
    """Fills `plan` from the rows of one file. `categories` and `products` are the workspace's whole menu."""

    def __init__(
        self, *, plan: ImportPlan, workspace_id: UUID, categories: list[Category], products: list[Product]
    ) -> None:
        self._plan = plan
        self._workspace_id = workspace_id
        self._categories = categories
        self._products = products
        self._category_index = NameIndex(categories)
        self._product_indexes: dict[UUID | None, NameIndex[Product]] = defaultdict(NameIndex)
        self._row_numbers: dict[Product, int] = {}

    def add_rows(self, rows: list[ProductRow]) -> None:
        remaining_rows = self._match_identical_rows(rows)
        if remaining_rows:
            for product in self._products:
                self._product_indexes[product.category_id].add(product, get_record_names(product))
        for row in remaining_rows:
            try:
                self._add_row(row)
            except RejectedRowError as error:
                self._plan.errors.append(RowError(row.number, error.column, str(error.message)))
        self._plan.errors.sort(key=lambda error: error.row)

    def _match_identical_rows(self, rows: list[ProductRow]) -> list[ProductRow]:
        """Count the rows that equal a product, and return the rest.

        Such a row needs no match by name, so an export changes nothing even if the menu has duplicate names.
        """
        products_by_values = defaultdict(list)
        for product in self._products:
            values = get_product_values(product)
            products_by_values[tuple(_clean_value(values[column]) for column in self._plan.columns)].append(product)
        remaining_rows = []
        for row in rows:
            if products := products_by_values[tuple(row.values[column] for column in self._plan.columns)]:
                self._row_numbers[products.pop()] = row.number
                self._plan.unchanged_count += 1
            else:
                remaining_rows.append(row)
        return remaining_rows

    def _add_row(self, row: ProductRow) -> None:
        category = self._resolve_category(row)
        index = self._product_indexes[category.id]
        names = row.get_names(NAME_COLUMNS)
        matches = index.find_matches(names)
        if len(matches) > 1:
            raise RejectedRowError(row.get_first_column(NAME_COLUMNS), row_messages.AMBIGUOUS_PRODUCT)
        product = self._plan_update(row, matches.pop()) if matches else self._plan_creation(row, category)
        self._row_numbers[product] = row.number
        index.add(product, names)

    def _resolve_category(self, row: ProductRow) -> Category:
        names = row.get_names(CATEGORY_COLUMNS)
        column = row.get_first_column(CATEGORY_COLUMNS)
        matches = self._category_index.find_matches(names)
        if len(matches) > 1:
            raise RejectedRowError(column, row_messages.AMBIGUOUS_CATEGORY)
        category = matches.pop() if matches else self._plan_category(row)
        if _has_conflict(names, get_record_names(category)):
            _check_text(row, CATEGORY_COLUMNS)
            message = row_messages.CATEGORY_NAME_CONFLICT.format(en=category.name_en, ar=category.name_ar)
            raise RejectedRowError(column, message)
        # A new category takes each name from the first row that gives it. A stored one is never renamed.
        if category._state.adding:
            _check_text(row, CATEGORY_COLUMNS)
            category.name_en = category.name_en or names.en
            category.name_ar = category.name_ar or names.ar
            self._category_index.add(category, names)
        return category

    def _plan_category(self, row: ProductRow) -> Category:
        _check_text(row, CATEGORY_COLUMNS)
        categories = self._categories + self._plan.new_categories
        if len(categories) >= MAX_CATEGORY_COUNT:
            raise RejectedRowError(row.get_first_column(CATEGORY_COLUMNS), CategoryLimitError.message)
        category = Category(
            workspace_id=self._workspace_id, sort_index=categories[-1].sort_index + 1 if categories else 0
        )
        self._plan.new_categories.append(category)
        return category

    def _plan_creation(self, row: ProductRow, category: Category) -> Product:
        _check_text(row, tuple(PRODUCT_ATTRIBUTES))
        if Column.PRICE not in row.values:
            raise RejectedRowError(Column.PRICE, row_messages.PRICE_COLUMN_REQUIRED)
        if len(self._products) + len(self._plan.new_products) >= MAX_PRODUCT_COUNT:
            raise RejectedRowError(None, ProductLimitError.message)
        values = {name: row.values[column] for column, name in PRODUCT_ATTRIBUTES.items() if column in row.values}
        product = Product(workspace_id=self._workspace_id, category_id=category.id, **values)
        self._plan.new_products.append(NewProduct(row.number, product, category))
        return product

    def _plan_update(self, row: ProductRow, product: Product) -> Product:
        if product in self._row_numbers:
            message = row_messages.DUPLICATE_ROW.format(row=str(self._row_numbers[product]))
            raise RejectedRowError(row.get_first_column(NAME_COLUMNS), message)
        changes = [
            Change(column, getattr(product, attribute), row.values[column])
            for column, attribute in PRODUCT_ATTRIBUTES.items()
            if column in row.values and row.values[column] != _clean_value(getattr(product, attribute))
        ]
        _check_text(row, tuple(change.column for change in changes))
        if changes:
            self._plan.changed_products.append(ChangedProduct(row.number, product, changes))
        else:
            self._plan.unchanged_count += 1
        return product


def _clean_value(value: Value) -> Value:
    return clean_text(value) if isinstance(value, str) else value


def _has_conflict(names: Names, other_names: Names) -> bool:
    other_keys = build_name_keys(other_names)
    return any(other_keys.get(language, key) != key for language, key in build_name_keys(names).items())


def _check_text(row: ProductRow, columns: tuple[Column, ...]) -> None:
    """Refuse damaged text in `columns`. Text that equals the stored value is not checked, so any export is valid."""
    for column in columns:
        text = str(row.values.get(column, ""))
        if is_formula_error(text):
            raise RejectedRowError(column, quote_value(row_messages.FORMULA_ERROR, text))
        if has_encoding_damage(text):
            raise RejectedRowError(column, quote_value(row_messages.ENCODING_DAMAGE, text))
