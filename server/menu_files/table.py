"""The form that both file formats are read into."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import islice
from typing import NamedTuple

from common.i18n import Message
from menu_files.columns import CATEGORY_COLUMNS, NAME_COLUMNS, Column, find_column
from menu_files.errors import DuplicateColumnError, TooManyRowsError
from menu_files.limits import MAX_HEADER_SEARCH_ROWS, MAX_ROW_COUNT

# A Decimal is a workbook's number cell. A Message is the reason why a cell has no usable value.
Cell = str | Decimal | Message


class SourceRow(NamedTuple):
    # As a spreadsheet program shows it, from 1.
    number: int
    cells: Sequence[Cell]


@dataclass(frozen=True)
class Header:
    indexes: dict[Column, int]
    cell_count: int

    def select_cells(self, row: SourceRow) -> dict[Column, Cell]:
        return {column: row.cells[index] if index < len(row.cells) else "" for column, index in self.indexes.items()}


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[Column, Cell]
    # Set when the cells cannot be assigned to columns.
    error: Message | None = None


@dataclass(frozen=True)
class Table:
    columns: list[Column]
    rows: list[TableRow]


def find_header(rows: Iterator[SourceRow]) -> Header | None:
    """Consume `rows` up to and including the first row with a category header and a name header."""
    for row in islice((row for row in rows if not _is_blank(row.cells)), MAX_HEADER_SEARCH_ROWS):
        columns = [find_column(cell) if isinstance(cell, str) and cell else None for cell in row.cells]
        if set(columns) & set(CATEGORY_COLUMNS) and set(columns) & set(NAME_COLUMNS):
            _check_unique_columns(row, columns)
            return Header({column: columns.index(column) for column in Column if column in columns}, len(columns))
    return None


def list_product_rows(header: Header, rows: Iterator[SourceRow]) -> list[SourceRow]:
    """Leave out the rows that are blank in every column of `header`."""
    used_rows = (row for row in rows if not _is_blank(list(header.select_cells(row).values())))
    product_rows = list(islice(used_rows, MAX_ROW_COUNT + 1))
    if len(product_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError
    return product_rows


def _is_blank(cells: Sequence[Cell]) -> bool:
    return all(isinstance(cell, str) and not cell.strip() for cell in cells)


def _check_unique_columns(row: SourceRow, columns: list[Column | None]) -> None:
    for column in Column:
        headers = [str(cell) for cell, found in zip(row.cells, columns, strict=True) if found == column]
        if len(headers) > 1:
            raise DuplicateColumnError(first=headers[0], second=headers[1], column=column)
