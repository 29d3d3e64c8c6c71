from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

HEADER = "category_en,name_en,price\n"
HEADER_CELLS = ["category_en", "name_en", "price"]
FIRST_SHEET_PATH = "xl/worksheets/sheet1.xml"


class MenuFileClient:
    def __init__(self, client, workspace_id):
        self.client = client
        self.url = f"/workspaces/{workspace_id}/menu"

    def upload(self, content, query="", **options):
        file = SimpleUploadedFile("menu", content.encode() if isinstance(content, str) else content)
        return self.client.post(f"{self.url}/import{query}", {"file": file}, format="multipart", **options)

    def preview(self, content):
        return self.upload(content).json()

    def apply(self, content):
        return self.upload(content, "?dryRun=false")

    def export(self, file_format):
        return self.client.get(f"{self.url}/export", {"format": file_format}).content


def list_error_positions(preview):
    return [(error["row"], error["column"]) for error in preview["errors"]]


def list_new_prices(preview):
    return [product["priceQar"] for product in preview["newProducts"]]


def build_csv(row_count):
    return HEADER + "".join(f"Drinks,Tea {index},5\n" for index in range(row_count))


def build_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*sheets):
    return save_workbook(build_workbook(*sheets))


def replace_sheet_xml(content, old, new):
    """For workbooks that openpyxl cannot write, such as one with a formula's saved result."""
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        assert old in source.read(FIRST_SHEET_PATH)
        for name in source.namelist():
            data = source.read(name)
            target.writestr(name, data.replace(old, new) if name == FIRST_SHEET_PATH else data)
    return output.getvalue()
