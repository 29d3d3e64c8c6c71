"""Converts cells to values and validates them with the fields of the product API."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple, cast

from django.utils.text import Truncator
from rest_framework.serializers import ValidationError

from common.i18n import Message
from menu.serializers import NewProductSerializer
from menu_files import row_messages
from menu_files.columns import CATEGORY_COLUMNS, NAME_COLUMNS, Column, Value
from menu_files.number_parsing import parse_number, parse_price
from menu_files.table import Cell, Table, TableRow
from menu_files.text import clean_text
from workspaces.errors import NAME_REQUIRED

MAX_QUOTED_LENGTH = 40
# Categories and products inherit their name fields from one serializer.
API_FIELD_NAMES = {
    Column.CATEGORY_EN: "nameEn",
    Column.CATEGORY_AR: "nameAr",
    Column.NAME_EN: "nameEn",
    Column.NAME_AR: "nameAr",
    Column.DESCRIPTION_EN: "descEn",
    Column.DESCRIPTION_AR: "descAr",
    Column.PRICE: "priceQar",
    Column.DAILY_LIMIT: "dailyLimit",
}


class Names(NamedTuple):
    en: str
    ar: str


class RowError(NamedTuple):
    row: int
    column: Column | None
    message: str


@dataclass(frozen=True)
class ProductRow:
    number: int
    # Only the columns of the file.
    values: dict[Column, Value]

    def get_names(self, columns: tuple[Column, Column]) -> Names:
        return Names(*(str(self.values.get(column, "")) for column in columns))

    def get_first_column(self, columns: tuple[Column, Column]) -> Column:
        """Return the column to which an error about the pair `columns` is attached."""
        present_columns = [column for column in columns if column in self.values]
        return next((column for column in present_columns if self.values[column]), present_columns[0])


def validate_rows(table: Table) -> tuple[list[ProductRow], list[RowError]]:
    """Return the valid rows, and the errors of the others in the active language."""
    fields = NewProductSerializer().fields
    rows, errors = [], []
    for table_row in table.rows:
        row, row_errors = _validate_row(table_row, fields)
        errors += row_errors
        if not row_errors:
            rows.append(row)
    return rows, errors


def quote_value(message: Message, value: str) -> Message:
    return message.format(value=Truncator(value).chars(MAX_QUOTED_LENGTH))


def _validate_row(table_row: TableRow, fields: Any) -> tuple[ProductRow, list[RowError]]:
    row = ProductRow(table_row.number, {})
    if table_row.error:
        return row, [RowError(row.number, None, str(table_row.error))]
    errors = []
    for column, cell in table_row.cells.items():
        try:
            row.values[column] = fields[API_FIELD_NAMES[column]].run_validation(_convert_cell(column, cell))
        except ValidationError as error:
            errors.append(RowError(row.number, column, " ".join(cast("list[str]", error.detail))))
    invalid_columns = {error.column for error in errors}
    for columns, message in ((CATEGORY_COLUMNS, row_messages.CATEGORY_REQUIRED), (NAME_COLUMNS, NAME_REQUIRED)):
        if invalid_columns.isdisjoint(columns) and not any(row.get_names(columns)):
            errors.append(RowError(row.number, row.get_first_column(columns), str(message)))
    return row, errors


def _convert_cell(column: Column, cell: Cell) -> Value:
    if isinstance(cell, Message):
        raise ValidationError(str(cell))
    if column == Column.PRICE:
        return _convert_price(cell)
    if column == Column.DAILY_LIMIT:
        return _convert_daily_limit(cell)
    return clean_text(cell) if isinstance(cell, str) else f"{cell:f}"


def _convert_price(cell: str | Decimal) -> Decimal:
    if isinstance(cell, Decimal):
        return cell
    if not cell.strip():
        raise ValidationError(str(row_messages.PRICE_REQUIRED))
    price = parse_price(cell)
    if price is None:
        raise ValidationError(str(quote_value(row_messages.INVALID_PRICE, cell)))
    return price


def _convert_daily_limit(cell: str | Decimal) -> Decimal | None:
    if isinstance(cell, str) and not cell.strip():
        return None
    limit = parse_number(cell) if isinstance(cell, str) else cell
    if limit is None or limit != limit.to_integral_value():
        raise ValidationError(str(quote_value(row_messages.INVALID_DAILY_LIMIT, str(cell))))
    return limit
