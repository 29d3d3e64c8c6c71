from testing.permissions import Call, PermissionRow, allow_branch_members, allow_verified, allow_workspace_members


def target_workspace(branch):
    return Call(id=branch.workspace_id)


ROWS = [
    PermissionRow("GET", "/workspaces", allow_verified(200)),
    PermissionRow("GET", "/workspaces/{id}", allow_workspace_members(200), target_workspace),
    PermissionRow("GET", "/workspaces/{id}/branches", allow_workspace_members(200), target_workspace),
    PermissionRow("GET", "/branches/{id}", allow_branch_members(200), lambda branch: Call(id=branch.id)),
]
