from testing.permissions import PermissionRow, allow_signed_in
from workspaces.tests.permissions import allow_owner, target_workspace

ROWS = [
    PermissionRow("DELETE", "/me", allow_signed_in(204) | {"owner": 409, "outsider": 409}),
    PermissionRow("DELETE", "/workspaces/{id}", allow_owner(204), target_workspace),
]
