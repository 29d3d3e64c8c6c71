from testing.permissions import Call, PermissionRow, allow_branch_members, allow_verified, allow_workspace_members


def allow_owner(status):
    return allow_workspace_members(403) | {"owner": status}


def target_workspace(branch):
    return Call(id=branch.workspace_id)


def prepare_named_write(branch):
    return Call(id=branch.workspace_id, data={"nameEn": "Lusail", "phone": "44123456"})


def build_branch_editor_row(method, route, data=None):
    statuses = allow_branch_members(200) | {"staff": 403}
    return PermissionRow(method, route, statuses, lambda branch: Call(id=branch.id, data=data))


ROWS = [
    PermissionRow("GET", "/workspaces", allow_verified(200)),
    PermissionRow("GET", "/workspaces/{id}", allow_workspace_members(200), target_workspace),
    PermissionRow("GET", "/workspaces/{id}/branches", allow_workspace_members(200), target_workspace),
    PermissionRow("POST", "/workspaces", allow_verified(201) | {"owner": 409, "outsider": 409}, prepare_named_write),
    PermissionRow("PATCH", "/workspaces/{id}", allow_owner(200), prepare_named_write),
    PermissionRow("POST", "/workspaces/{id}/branches", allow_owner(201), prepare_named_write),
    PermissionRow("GET", "/branches/{id}", allow_branch_members(200), lambda branch: Call(id=branch.id)),
    build_branch_editor_row("PATCH", "/branches/{id}", {"pickupPaused": True}),
    build_branch_editor_row("PUT", "/branches/{id}/pause", {"minutes": 15}),
    build_branch_editor_row("DELETE", "/branches/{id}/pause"),
    build_branch_editor_row("PUT", "/branches/{id}/busy", {"extraMinutes": 10}),
    build_branch_editor_row("DELETE", "/branches/{id}/busy"),
]
