from testing.permissions import PermissionRow, allow_workspace_members
from workspaces.tests.permissions import target_workspace

STATUSES = allow_workspace_members(200) | {"staff": 403, "other_branch_staff": 403}

ROWS = [PermissionRow("GET", "/workspaces/{id}/activity", STATUSES, target_workspace)]
