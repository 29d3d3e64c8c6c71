import csv
from collections.abc import Iterator
from io import StringIO

from menu_files.errors import HeaderNotFoundError, MalformedCsvError, UnreadableEncodingError
from menu_files.row_messages import EXTRA_CELLS
from menu_files.table import Header, SourceRow, Table, TableRow, find_header, list_product_rows

DELIMITERS = (",", ";", "\t", "|")


def read_csv(content: bytes) -> Table:
    text = _decode_text(content)
    delimiter = _find_delimiter(text)
    rows = _iterate_rows(text, delimiter, strict=True)
    header = find_header(rows)
    if header is None:
        raise HeaderNotFoundError
    return Table(list(header.indexes), [_build_row(header, row, delimiter) for row in list_product_rows(header, rows)])


def _decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnreadableEncodingError from error
    # UTF-16 without a byte-order mark can be valid UTF-8.
    if "\x00" in text:
        raise UnreadableEncodingError
    return text


def _find_delimiter(text: str) -> str:
    """The header decides, because the commas of prices and descriptions mislead `csv.Sniffer`."""
    for delimiter in DELIMITERS:
        if find_header(_iterate_rows(text, delimiter, strict=False)):
            return delimiter
    raise HeaderNotFoundError


def _iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[SourceRow]:
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells):
                yield SourceRow(row_number, cells)
    except csv.Error as error:
        raise MalformedCsvError(row=str(row_number + 1)) from error


def _build_row(header: Header, row: SourceRow, delimiter: str) -> TableRow:
    # Even an empty extra cell is an error: an unquoted `25,50,` would read as price 25 and daily limit 50.
    if len(row.cells) > header.cell_count:
        return TableRow(row.number, {}, EXTRA_CELLS.format(delimiter=delimiter))
    return TableRow(row.number, header.select_cells(row))
