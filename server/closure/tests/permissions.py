from testing.permissions import Call, PermissionRow, allow_signed_in
from workspaces.tests.factories import BranchFactory
from workspaces.tests.permissions import allow_owner, target_workspace


def prepare_archiving(branch):
    BranchFactory(workspace=branch.workspace)
    return Call(id=branch.id)


ROWS = [
    PermissionRow("DELETE", "/branches/{id}", allow_owner(204), prepare_archiving),
    PermissionRow("DELETE", "/me", allow_signed_in(204) | {"owner": 409, "outsider": 409}),
    PermissionRow("DELETE", "/workspaces/{id}", allow_owner(204), target_workspace),
]
