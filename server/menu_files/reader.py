from menu_files.csv_reader import read_csv
from menu_files.errors import FileTooLargeError, UnsupportedFormatError
from menu_files.limits import MAX_FILE_BYTES
from menu_files.table import Table
from menu_files.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of XLS files and of encrypted XLSX files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_table(content: bytes) -> Table:
    """The content decides the format, because a phone's file picker reports unreliable names and media types."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnsupportedFormatError
    return read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
