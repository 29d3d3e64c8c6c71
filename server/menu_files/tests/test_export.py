from io import BytesIO

import pytest
from openpyxl import load_workbook

from menu.tests.factories import CategoryFactory, ProductFactory

FORMATS = ["csv", "xlsx"]
UNUSUAL_TEXTS = [
    "=1+1",
    "'=1+1",
    "-5",
    "@home",
    "007",
    "#N/A",
    "???",
    'a, "b"; c',
    "a\r\nb",
    "a\x0bb",
    "a_x0041_b",
    "١٢",
]


def test_export_defaults_to_csv_for_excel(files, tea):
    response = files.client.get(f"{files.url}/export", headers={"Accept": "text/csv"})

    assert response["Content-Disposition"] == 'attachment; filename="menu.csv"'
    assert response.content.decode() == (
        "\ufeffcategory_en,category_ar,name_en,name_ar,description_en,description_ar,price,daily_limit\r\n"
        "Drinks,المشروبات,Tea,شاي,Hot,,5.00,40\r\n"
    )


def test_xlsx_export_has_number_cells(files, tea):
    [_, row] = load_workbook(BytesIO(files.export("xlsx"))).active.values

    assert row == ("Drinks", "المشروبات", "Tea", "شاي", "Hot", None, 5, 40)


def test_export_escapes_formulas(files, workspace):
    ProductFactory(workspace=workspace, name_en="=1+1")

    assert b",'=1+1," in files.export("csv")


def test_export_omits_deleted_and_foreign_products(files, workspace):
    ProductFactory(workspace=workspace, deleted=True)
    ProductFactory()

    assert len(files.export("csv").splitlines()) == 1


def test_unknown_format_is_refused(files):
    assert list(files.client.get(f"{files.url}/export?format=pdf").json()["fields"]) == ["format"]


@pytest.mark.parametrize("file_format", FORMATS)
def test_importing_export_changes_nothing(files, workspace, file_format):
    for text in UNUSUAL_TEXTS:
        category = CategoryFactory(workspace=workspace, name_en=text)
        ProductFactory(workspace=workspace, category=category, name_en=text, desc_ar=text, daily_limit=0)

    preview = files.preview(files.export(file_format))

    assert (preview["unchangedCount"], preview["errors"]) == (len(UNUSUAL_TEXTS), [])


def test_export_with_duplicate_names_changes_nothing(files, workspace):
    ProductFactory.create_batch(2, workspace=workspace)

    assert files.preview(files.export("csv"))["unchangedCount"] == 2


@pytest.mark.parametrize("file_format", FORMATS)
def test_template_imports_its_examples(files, file_format):
    preview = files.preview(files.client.get(f"{files.url}/template", {"format": file_format}).content)

    assert (len(preview["columns"]), len(preview["newProducts"]), preview["errors"]) == (8, 2, [])
