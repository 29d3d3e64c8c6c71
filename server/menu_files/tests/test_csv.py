import pytest

from menu_files.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from menu_files.tests.requests import HEADER, build_csv, list_error_positions
from testing.clients import get_outcome

CLEAN_CSV = "category_en,name_en,name_ar,price\nDrinks,Tea,شاي,25.50\n"
VARIANTS = {
    "byte_order_mark": "\ufeff" + CLEAN_CSV,
    "semicolons": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "empty_rows": "\n" + CLEAN_CSV.replace("\n", "\n,,,\n \n"),
    "title": "Our menu; prices, 2027\n\n" + CLEAN_CSV,
    "separator_hint": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "padding": CLEAN_CSV.replace(",", " , "),
    "header_case_and_order": "Price (QAR),NAME AR,English name,Category,Notes\n25.50,شاي,Tea,Drinks,Popular\n",
    "arabic_headers": "الفئة بالانجليزية,الاسم (إنجليزي),الإسم,السعر\nDrinks,Tea,شاي,25.50\n",
}


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_variant_gives_clean_result(files, content):
    preview = files.preview(content)

    assert preview["errors"] == []
    assert [(entry["category"]["en"], entry["name"], entry["priceQar"]) for entry in preview["newProducts"]] == [
        ("Drinks", {"en": "Tea", "ar": "شاي"}, "25.50")
    ]


def test_row_number_is_the_spreadsheet_row(files):
    preview = files.preview(f'Menu\n\n{HEADER}Drinks,"Red\ntea",5\n\nDrinks,Coffee,free\n')

    assert list_error_positions(preview) == [(6, "price")]


def test_unquoted_decimal_comma_is_not_read_as_daily_limit(files):
    preview = files.preview("category_en,name_en,price,daily_limit\nDrinks,Tea,25,50,\n")

    assert list_error_positions(preview) == [(2, None)]


@pytest.mark.parametrize("encoding", ["cp1256", "utf-16", "utf-16-le"])
def test_other_encoding_is_refused(files, encoding):
    assert get_outcome(files.upload(CLEAN_CSV.encode(encoding))) == (400, "unreadable_encoding")


@pytest.mark.parametrize("name", ["???", "شاي".encode().decode("cp1252")])
def test_text_damaged_by_encoding_is_an_error(files, name):
    assert list_error_positions(files.preview(CLEAN_CSV.replace("شاي", name))) == [(2, "name_ar")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("", "header_not_found"),
        ("Drinks,Tea,5\n", "header_not_found"),
        ("category,name,price,السعر\n", "duplicate_column"),
        (HEADER + 'Drinks,"Tea,5\nDrinks,Coffee,6\n', "malformed_csv"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_format"),
    ],
)
def test_unreadable_file_has_specific_code(files, content, expected_code):
    assert get_outcome(files.upload(content)) == (400, expected_code)


def test_maximum_row_count_is_accepted(files):
    assert len(files.apply(build_csv(MAX_ROW_COUNT)).json()["newProducts"]) == MAX_ROW_COUNT


def test_one_more_row_is_refused(files):
    assert get_outcome(files.upload(build_csv(MAX_ROW_COUNT + 1))) == (400, "too_many_rows")


def test_file_over_size_limit_is_refused(files):
    assert get_outcome(files.upload(HEADER.ljust(MAX_FILE_BYTES + 1))) == (413, "body_too_large")
