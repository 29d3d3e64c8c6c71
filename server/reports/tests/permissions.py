from reports.tests.requests import PERIOD
from testing.permissions import Call, PermissionRow, allow_branch_members, allow_workspace_members

DENY_STAFF = {"staff": 403, "other_branch_staff": 403}
ROUTES = ["/workspaces/{id}/reports/sales", "/workspaces/{id}/reports/today", "/workspaces/{id}/orders/export"]


def target_all_branches(branch):
    return Call(id=branch.workspace_id, data=PERIOD)


def target_one_branch(branch):
    return Call(id=branch.workspace_id, data={**PERIOD, "branchId": branch.id})


ROWS = [
    *(PermissionRow("GET", route, allow_workspace_members(200) | DENY_STAFF, target_all_branches) for route in ROUTES),
    *(PermissionRow("GET", route, allow_branch_members(200) | DENY_STAFF, target_one_branch) for route in ROUTES),
]
