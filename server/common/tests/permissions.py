from testing.permissions import PermissionRow, allow_anyone

ROWS = [PermissionRow("GET", "/health", allow_anyone(204)), PermissionRow("GET", "/ready", allow_anyone(204))]
