import pytest

from menu.tests.factories import CategoryFactory, ProductFactory
from menu_files.tests.requests import HEADER, list_error_positions
from testing.schema import assert_matches_component

BILINGUAL_HEADER = "category_en,category_ar,name_en,name_ar,price\n"


def test_preview_classifies_each_row(files, workspace, drinks, tea):
    ProductFactory(workspace=workspace, category=drinks, name_en="Water", price_qar=2)

    preview = files.preview(HEADER + "Drinks,Tea,6\nDrinks,Water,2\nSweets,Luqaimat,18\nSweets,Cake,\n")

    assert_matches_component(preview, "MenuImport")
    sweets = {"en": "Sweets", "ar": ""}
    assert preview == {
        "applied": False,
        "columns": ["category_en", "name_en", "price"],
        "newCategories": [sweets],
        "newProducts": [{"row": 4, "name": {"en": "Luqaimat", "ar": ""}, "category": sweets, "priceQar": "18.00"}],
        "changedProducts": [
            {
                "row": 2,
                "productId": str(tea.id),
                "name": {"en": "Tea", "ar": "شاي"},
                "changes": [{"column": "price", "oldValue": "5.00", "newValue": "6.00"}],
            }
        ],
        "unchangedCount": 1,
        "errors": [{"row": 5, "column": "price", "message": "Enter a price, such as 25.50."}],
    }


@pytest.mark.parametrize("names", ["DRINKS,,tea,", ",المشروبات,,شاي", "Drinks,,Red tea,شاي", ",المشروبات,,\u200fشَاي"])
def test_product_matches_by_either_name(files, tea, names):
    preview = files.preview(f"{BILINGUAL_HEADER}{names},6\n")

    assert [product["productId"] for product in preview["changedProducts"]] == [str(tea.id)]


def test_curly_apostrophe_matches_straight_one(files, workspace, drinks):
    ProductFactory(workspace=workspace, category=drinks, name_en="Chef's tea")

    assert len(files.preview(HEADER + "Drinks,Chef’s tea,5\n")["changedProducts"]) == 1


def test_no_break_space_is_not_a_change(files, workspace, drinks):
    ProductFactory(workspace=workspace, category=drinks, name_en="Red tea", price_qar=5)

    assert files.preview(HEADER + "Drinks,Red\xa0tea,5\n")["unchangedCount"] == 1


def test_same_name_in_another_category_is_new(files, tea):
    assert len(files.preview(HEADER + "Breakfast,Tea,5\n")["newProducts"]) == 1


def test_deleted_product_is_not_matched(files, workspace, drinks):
    ProductFactory(workspace=workspace, category=drinks, name_en="Tea", price_qar=5, deleted=True)

    assert len(files.preview(HEADER + "Drinks,Tea,5\n")["newProducts"]) == 1


@pytest.mark.parametrize("name", ["Tea", "Coffee"], ids=["stored", "new"])
def test_duplicate_row_names_the_other_row(files, tea, name):
    [error] = files.preview(HEADER + f"Drinks,{name},5\nDrinks,{name.upper()},6\n")["errors"]

    assert (error["row"], error["column"]) == (3, "name_en")
    assert error["message"].startswith("Row 2 has the same product.")


def test_duplicate_product_in_menu_is_an_error(files, workspace, drinks, tea):
    ProductFactory(workspace=workspace, category=drinks, name_en="Tea")

    assert list_error_positions(files.preview(HEADER + "Drinks,Tea,6\n")) == [(2, "name_en")]


def test_names_of_two_products_in_one_row_are_an_error(files, workspace, drinks, tea):
    ProductFactory(workspace=workspace, category=drinks, name_en="Coffee", name_ar="قهوة")

    assert list_error_positions(files.preview(BILINGUAL_HEADER + "Drinks,,Tea,قهوة,6\n")) == [(2, "name_en")]


def test_duplicate_category_in_menu_is_an_error(files, workspace, drinks):
    CategoryFactory(workspace=workspace, name_en="Drinks")

    assert list_error_positions(files.preview(HEADER + "Drinks,Tea,6\n")) == [(2, "category_en")]


def test_category_with_one_different_name_is_an_error(files, drinks):
    assert list_error_positions(files.preview(BILINGUAL_HEADER + "Drinks,عصائر,Tea,,6\n")) == [(2, "category_en")]


def test_new_category_takes_names_from_all_its_rows(files):
    preview = files.preview(BILINGUAL_HEADER + "Sweets,,Cake,,6\nSweets,حلويات,Pie,,6\n,حلويات,Tart,,6\n")

    assert preview["newCategories"] == [{"en": "Sweets", "ar": "حلويات"}]


def test_new_product_needs_price_column(files):
    assert list_error_positions(files.preview("category_en,name_en\nDrinks,Tea\n")) == [(2, "price")]
