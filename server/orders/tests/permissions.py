from orders.tests.factories import OrderFactory
from orders.tests.requests import build_delay_body, build_status_body
from testing.permissions import Call, PermissionRow, allow_branch_members, allow_verified, allow_workspace_members
from workspaces.tests.permissions import target_workspace


def target_order(branch):
    return Call(id=OrderFactory(branch=branch).id)


def filter_by_branch(branch):
    OrderFactory(branch=branch)
    return Call(data={"branchId": branch.id})


def filter_by_workspace(branch):
    return Call(data={"workspaceId": branch.workspace_id})


def prepare_accept(branch):
    order = OrderFactory(branch=branch)
    return Call(id=order.id, data=build_status_body(order, "accepted"))


def prepare_delay(branch):
    order = OrderFactory(branch=branch, status="accepted")
    return Call(id=order.id, data=build_delay_body(order, 5))


def prepare_verification(branch):
    order = OrderFactory(branch=branch, status="ready")
    return Call(id=order.id, data={"pin": order.pickup_pin})


ROWS = [
    PermissionRow("GET", "/workspaces/{id}/setup", allow_workspace_members(200), target_workspace),
    PermissionRow("GET", "/orders", allow_verified(200)),
    PermissionRow("GET", "/orders", allow_workspace_members(200), filter_by_workspace),
    PermissionRow("GET", "/orders", allow_branch_members(200), filter_by_branch),
    PermissionRow("GET", "/orders/summary", allow_workspace_members(200), filter_by_workspace),
    PermissionRow("GET", "/orders/summary", allow_branch_members(200), filter_by_branch),
    PermissionRow("GET", "/orders/{id}", allow_branch_members(200), target_order),
    PermissionRow("GET", "/orders/{id}/history", allow_branch_members(200), target_order),
    PermissionRow("PATCH", "/orders/{id}/status", allow_branch_members(200), prepare_accept),
    PermissionRow("POST", "/orders/{id}/delay", allow_branch_members(200), prepare_delay),
    PermissionRow("POST", "/orders/{id}/verify", allow_branch_members(200), prepare_verification),
]
