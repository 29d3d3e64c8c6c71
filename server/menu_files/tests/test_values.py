import pytest

from menu_files.tests.requests import HEADER, list_error_positions, list_new_prices


def build_price_csv(price):
    return f'{HEADER}Drinks,Tea,"{price}"\n'


@pytest.mark.parametrize("price", ["25.5", "25,50", "٢٥٫٥٠", "QAR 25.50", "25.50qr", "\u200f٢٥٫٥٠\xa0ر.ق.", "25.5000"])
def test_price_spelling_is_read(files, price):
    assert list_new_prices(files.preview(build_price_csv(price))) == ["25.50"]


@pytest.mark.parametrize("price", ["1,250.00", "1.250,00", "1 250", "١٬٢٥٠", "1250"])
def test_thousands_separator_is_read(files, price):
    assert list_new_prices(files.preview(build_price_csv(price))) == ["1250.00"]


@pytest.mark.parametrize("price", ["1,250", "1.250"])
def test_ambiguous_price_names_both_readings(files, price):
    [error] = files.preview(build_price_csv(price))["errors"]

    assert error["message"] == f"“{price}” could mean 1250 or 1.25. Write the one that you mean."


@pytest.mark.parametrize("price", ["", "-5", "$5", "5-7", "25 50", "1e3", "NaN", "1,2,3", "0.125", "1000000", "=2+3"])
def test_invalid_price_is_an_error(files, price):
    assert list_error_positions(files.preview(build_price_csv(price))) == [(2, "price")]


@pytest.mark.parametrize("limit", ["2.5", "-1", "many", "1,000", "1000001"])
def test_invalid_daily_limit_is_an_error(files, limit):
    preview = files.preview(f"category_en;name_en;price;daily_limit\nDrinks;Tea;5;{limit}\n")

    assert list_error_positions(preview) == [(2, "daily_limit")]


@pytest.mark.parametrize("name", ["", "x" * 81, "#REF!"])
def test_invalid_name_is_an_error(files, name):
    assert list_error_positions(files.preview(f"{HEADER}Drinks,{name},5\n")) == [(2, "name_en")]


def test_every_invalid_cell_of_a_row_is_reported(files):
    assert list_error_positions(files.preview(f"{HEADER},Tea,free\n")) == [(2, "price"), (2, "category_en")]


def test_message_is_in_request_language(files):
    response = files.upload(build_price_csv(""), headers={"Accept-Language": "ar"})

    assert response.json()["errors"][0]["message"] == "أدخل السعر، مثل 25.50."
