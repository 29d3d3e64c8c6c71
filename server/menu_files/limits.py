from menu.limits import MAX_PRODUCT_COUNT

MAX_ROW_COUNT = MAX_PRODUCT_COUNT
MAX_FILE_BYTES = 2_000_000
# Non-empty rows that are searched for the header.
MAX_HEADER_SEARCH_ROWS = 30

# A workbook is a ZIP archive. Each limit is about three times what MAX_ROW_COUNT full rows need.
MAX_EXPANDED_BYTES = 16_000_000
MAX_XML_TAG_COUNT = 400_000
# Includes the empty rows and cells that precede a used one, which take no space in the archive.
MAX_GRID_SIZE = 2_000_000
