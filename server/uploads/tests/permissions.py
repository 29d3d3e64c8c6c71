from testing.permissions import Call, PermissionRow, allow_verified
from uploads.tests.images import build_upload_body

ROWS = [
    PermissionRow(
        "POST", "/media", allow_verified(201), lambda branch: Call(data=build_upload_body(), format="multipart")
    ),
]
