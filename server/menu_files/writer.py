import csv
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from io import BytesIO, StringIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from common.spreadsheet import escape_formula
from menu_files.columns import Column, Value
from menu_files.text import remove_control_characters


class FileFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


MEDIA_TYPES = {
    FileFormat.CSV: "text/csv",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
# In characters, in the order of Column.
COLUMN_WIDTHS = (20, 20, 30, 30, 45, 45, 10, 12)
TEMPLATE_ROWS: list[list[Value]] = [
    ["Mains", "الأطباق الرئيسية", "Chicken machboos", "مجبوس دجاج", "Spiced rice", "أرز متبّل", Decimal("32.50"), 40],
    ["Drinks", "المشروبات", "Karak tea", "شاي كرك", "", "", Decimal("5.00"), None],
]


def write_menu_file(rows: Iterable[Iterable[Value]], file_format: FileFormat) -> bytes:
    """Each of `rows` has a value for every Column."""
    escaped_rows = [[_escape_value(value) for value in row] for row in rows]
    return _write_xlsx(escaped_rows) if file_format == FileFormat.XLSX else _write_csv(escaped_rows)


def _escape_value(value: Value) -> Value:
    return escape_formula(remove_control_characters(value)) if isinstance(value, str) else value


def _write_csv(rows: Sequence[Sequence[Value]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([list(Column), *rows])
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    return output.getvalue().encode("utf-8-sig")


def _write_xlsx(rows: Sequence[Sequence[Value]]) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Menu"
    sheet.freeze_panes = "A2"
    for column_number, (column, width) in enumerate(zip(Column, COLUMN_WIDTHS, strict=True), start=1):
        sheet.cell(1, column_number, column.value).font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    for row_number, row in enumerate(rows, start=2):
        for column_number, value in enumerate(row, start=1):
            cell = sheet.cell(row_number, column_number, None if value == "" else value)
            if isinstance(value, Decimal):
                cell.number_format = "0.00"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
