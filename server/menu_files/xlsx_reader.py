from collections.abc import Iterator
from decimal import Decimal
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from menu_files import errors
from menu_files.limits import MAX_EXPANDED_BYTES, MAX_GRID_SIZE, MAX_XML_TAG_COUNT
from menu_files.row_messages import UNCALCULATED_FORMULA, WRONG_CELL_FORMAT
from menu_files.table import Cell, SourceRow, Table, TableRow, find_header, list_product_rows

# The precision that Excel shows. Further digits are binary rounding error, as in 0.1 + 0.2.
SIGNIFICANT_DIGITS = 15


def read_xlsx(content: bytes) -> Table:
    """Read the one visible sheet that lists products."""
    try:
        _check_expanded_size(content)
        sheets = _read_visible_sheets(content)
    except errors.MenuFileError:
        raise
    # zipfile, zlib, the XML parser and openpyxl raise a dozen unrelated exception types for a damaged file.
    except Exception as error:
        raise errors.UnreadableWorkbookError from error

    tables = {title: table for title, rows in sheets.items() if (table := _find_table(iter(rows)))}
    if not tables:
        raise errors.HeaderNotFoundError
    titles = [title for title, table in tables.items() if table.rows]
    if len(titles) > 1:
        raise errors.MultipleSheetsError(first=titles[0], second=titles[1])
    return max(tables.values(), key=lambda table: len(table.rows))


def _check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        members = archive.infolist()
        # ZipFile returns no more of a member than its declared `file_size`.
        if sum(member.file_size for member in members) > MAX_EXPANDED_BYTES:
            raise errors.WorkbookTooLargeError
        tag_count = 0
        for member in members:
            with archive.open(member) as file:
                # One byte more reaches the checksum test, which fails if `file_size` understates the member.
                tag_count += file.read(member.file_size + 1).count(b"<")
        if tag_count > MAX_XML_TAG_COUNT:
            raise errors.WorkbookTooLargeError


def _read_visible_sheets(content: bytes) -> dict[str, list[SourceRow]]:
    # openpyxl loads either the saved results or the formulas. Both are needed to detect a formula without a result.
    results = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    formulas = load_workbook(BytesIO(content), read_only=True, keep_links=False)
    sheets: dict[str, list[SourceRow]] = {}
    grid_size = 0
    for sheet in results.worksheets:
        if sheet.sheet_state != "visible":
            continue
        rows = sheets[sheet.title] = []
        row_pairs = zip(_iterate_rows(sheet), _iterate_rows(formulas[sheet.title]), strict=True)
        for number, (result_cells, formula_cells) in enumerate(row_pairs, start=1):
            grid_size += 1 + len(result_cells)
            if grid_size > MAX_GRID_SIZE:
                raise errors.WorkbookTooLargeError
            if result_cells:
                rows.append(SourceRow(number, list(map(_read_cell, result_cells, formula_cells))))
    return sheets


def _iterate_rows(sheet: Any) -> Iterator[Any]:
    # Some programs declare a smaller range than they fill, and openpyxl would drop the rest.
    sheet.reset_dimensions()
    yield from sheet.iter_rows()


def _read_cell(result: Any, formula: Any) -> Cell:
    value = result.value
    if value is None:
        # The type `str` marks a formula whose result is the empty text.
        return UNCALCULATED_FORMULA if formula.data_type == "f" and result.data_type != "str" else ""
    if isinstance(value, str | bool):
        return str(value)
    if isinstance(value, int | float) and "%" not in result.number_format:
        return Decimal(f"{value:.{SIGNIFICANT_DIGITS}g}")
    return WRONG_CELL_FORMAT


def _find_table(rows: Iterator[SourceRow]) -> Table | None:
    header = find_header(rows)
    if header is None:
        return None
    product_rows = list_product_rows(header, rows)
    return Table(list(header.indexes), [TableRow(row.number, header.select_cells(row)) for row in product_rows])
