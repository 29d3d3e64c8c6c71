from datetime import date

import pytest

from menu_files.limits import MAX_EXPANDED_BYTES, MAX_XML_TAG_COUNT
from menu_files.tests.requests import (
    HEADER_CELLS,
    build_workbook,
    build_xlsx,
    list_error_positions,
    list_new_prices,
    replace_sheet_xml,
    save_workbook,
)
from testing.clients import get_outcome

MENU_ROWS = [HEADER_CELLS, ["Drinks", "Tea", 5]]
OVERSIZED_XML = {
    "bytes": b" " * MAX_EXPANDED_BYTES,
    "tags": b"<row/>" * MAX_XML_TAG_COUNT,
    "row_number": b'<row r="999999999"><c><v>1</v></c></row>',
}


def build_price_xlsx(price):
    return build_xlsx([HEADER_CELLS, ["Drinks", "Tea", price]])


@pytest.mark.parametrize("price", [25.5, 25.499999999999996, "25,50"])
def test_price_cell_is_read(files, price):
    assert list_new_prices(files.preview(build_price_xlsx(price))) == ["25.50"]


@pytest.mark.parametrize("price", [25.555, date(2027, 5, 25), True, "#DIV/0!"])
def test_unusable_price_cell_is_an_error(files, price):
    assert list_error_positions(files.preview(build_price_xlsx(price))) == [(2, "price")]


def test_percentage_is_an_error(files):
    workbook = build_workbook(MENU_ROWS)
    workbook.active["C2"].number_format = "0%"

    assert list_error_positions(files.preview(save_workbook(workbook))) == [(2, "price")]


def test_number_cell_is_read_as_name(files):
    [product] = files.preview(build_xlsx([HEADER_CELLS, ["Meals", 101, 5]]))["newProducts"]

    assert product["name"]["en"] == "101"


def test_formula_gives_its_saved_result(files):
    content = replace_sheet_xml(build_price_xlsx("=2*3"), b"</f><v />", b"</f><v>6</v>")

    assert list_new_prices(files.preview(content)) == ["6.00"]


def test_formula_without_result_is_not_read_as_empty(files):
    content = build_xlsx([[*HEADER_CELLS, "daily_limit"], ["Drinks", "Tea", 5, "=2*3"]])

    assert list_error_positions(files.preview(content)) == [(2, "daily_limit")]


def test_menu_is_found_below_title_on_later_sheet(files):
    content = build_xlsx([["Instructions"]], [["Our menu"], [], *MENU_ROWS])

    assert [product["row"] for product in files.preview(content)["newProducts"]] == [4]


def test_two_menu_sheets_are_refused(files):
    assert get_outcome(files.upload(build_xlsx(MENU_ROWS, MENU_ROWS))) == (400, "multiple_sheets")


def test_hidden_sheet_is_ignored(files):
    workbook = build_workbook(MENU_ROWS, [HEADER_CELLS, ["Drinks", "Tea", 4]])
    workbook.worksheets[1].sheet_state = "hidden"

    assert list_new_prices(files.preview(save_workbook(workbook))) == ["5.00"]


def test_rows_beyond_declared_range_are_read(files):
    content = replace_sheet_xml(build_xlsx(MENU_ROWS), b'ref="A1:C2"', b'ref="A1:A1"')

    assert list_new_prices(files.preview(content)) == ["5.00"]


def test_truncated_workbook_is_refused(files):
    assert get_outcome(files.upload(build_xlsx(MENU_ROWS)[:-100])) == (400, "unreadable_workbook")


def test_xml_entity_declaration_is_refused(files):
    content = replace_sheet_xml(build_xlsx(MENU_ROWS), b"<worksheet", b'<!DOCTYPE x [<!ENTITY a "b">]><worksheet')

    assert get_outcome(files.upload(content)) == (400, "unreadable_workbook")


@pytest.mark.parametrize("xml", OVERSIZED_XML.values(), ids=OVERSIZED_XML)
def test_workbook_that_expands_beyond_limits_is_refused(files, xml):
    content = replace_sheet_xml(build_xlsx(MENU_ROWS), b"</sheetData>", xml + b"</sheetData>")

    assert get_outcome(files.upload(content)) == (400, "workbook_too_large")
