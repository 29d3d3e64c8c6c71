from django.core.files.uploadedfile import SimpleUploadedFile

from menu.tests.permissions import allow_editors
from testing.permissions import Call, PermissionRow
from workspaces.tests.permissions import target_workspace


def prepare_import(branch):
    file = SimpleUploadedFile("menu.csv", b"category_en,name_en,price\nDrinks,Tea,5\nDrinks,Coffee,free\n")
    return Call(id=branch.workspace_id, data={"file": file}, format="multipart")


ROWS = [
    PermissionRow("GET", "/workspaces/{id}/menu/export", allow_editors(200), target_workspace),
    PermissionRow("GET", "/workspaces/{id}/menu/template", allow_editors(200), target_workspace),
    PermissionRow("POST", "/workspaces/{id}/menu/import", allow_editors(200), prepare_import),
]
