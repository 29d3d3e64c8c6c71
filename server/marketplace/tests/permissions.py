from marketplace.tests.requests import build_item, build_order_body
from menu.tests.factories import ProductFactory
from orders.tests.permissions import target_order
from testing.permissions import Call, PermissionRow, allow_marketplace


def prepare_intake(branch):
    body = build_order_body(branch, build_item(ProductFactory(workspace=branch.workspace)))
    return Call(data=body, headers={"Idempotency-Key": "key"})


def prepare_suspension(branch):
    return Call(id=branch.workspace_id, data={"status": "suspended"})


ROWS = [
    PermissionRow("GET", "/marketplace/branches", allow_marketplace(200)),
    PermissionRow("GET", "/marketplace/branches/{id}/menu", allow_marketplace(200), lambda branch: Call(id=branch.id)),
    PermissionRow("GET", "/marketplace/workspaces", allow_marketplace(200)),
    PermissionRow("PUT", "/marketplace/workspaces/{id}/status", allow_marketplace(200), prepare_suspension),
    PermissionRow("POST", "/marketplace/orders", allow_marketplace(201), prepare_intake),
    PermissionRow("GET", "/marketplace/orders/{id}", allow_marketplace(200), target_order),
    PermissionRow("POST", "/marketplace/orders/{id}/cancel", allow_marketplace(200), target_order),
]
