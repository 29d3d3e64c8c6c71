from menu.tests.factories import CategoryFactory, ProductFactory, VariantOptionFactory
from testing.permissions import Call, PermissionRow, allow_branch_members, allow_workspace_members
from workspaces.tests.permissions import target_workspace

NAME = {"nameEn": "Grills"}


def allow_editors(status):
    return allow_workspace_members(status) | {"staff": 403, "other_branch_staff": 403}


def target_category(branch):
    return Call(id=CategoryFactory(workspace=branch.workspace).id, data=NAME)


def target_product(branch):
    return Call(id=ProductFactory(workspace=branch.workspace).id, data=NAME)


def target_group(branch):
    return Call(id=VariantOptionFactory(group__product__workspace=branch.workspace).group_id, data=NAME)


def prepare_new_category(branch):
    return Call(id=branch.workspace_id, data=NAME)


def prepare_reorder(branch):
    return Call(id=branch.workspace_id, data={"ids": [CategoryFactory(workspace=branch.workspace).id]})


def prepare_new_product(branch, **fields):
    category = CategoryFactory(workspace=branch.workspace)
    return Call(id=branch.workspace_id, data={**NAME, "categoryId": category.id, "priceQar": "25.50", **fields})


def prepare_new_product_at_branch(branch):
    return prepare_new_product(branch, availableBranchIds=[branch.id])


def prepare_switch(branch):
    return Call(id=target_product(branch).id, data={"branchId": branch.id, "available": False})


def prepare_option_switch(branch):
    option = VariantOptionFactory(group__product__workspace=branch.workspace)
    return Call(id=option.id, data={"branchId": branch.id, "available": False})


def prepare_save_with_switch(branch):
    switch = prepare_switch(branch)
    return Call(id=switch.id, data={**NAME, "availabilityChanges": [switch.data]})


def prepare_save_with_branch_list(branch):
    return Call(id=target_product(branch).id, data={**NAME, "availableBranchIds": [branch.id]})


def allow_branch_editors(status):
    return allow_branch_members(status) | {"staff": 403}


ROWS = [
    PermissionRow("GET", "/workspaces/{id}/categories", allow_workspace_members(200), target_workspace),
    PermissionRow("POST", "/workspaces/{id}/categories", allow_editors(201), prepare_new_category),
    PermissionRow("PUT", "/workspaces/{id}/categories/order", allow_editors(200), prepare_reorder),
    PermissionRow("GET", "/categories/{id}", allow_workspace_members(200), target_category),
    PermissionRow("PATCH", "/categories/{id}", allow_editors(200), target_category),
    PermissionRow("DELETE", "/categories/{id}", allow_editors(204), target_category),
    PermissionRow("GET", "/workspaces/{id}/products", allow_workspace_members(200), target_workspace),
    PermissionRow("POST", "/workspaces/{id}/products", allow_editors(201), prepare_new_product),
    PermissionRow("POST", "/workspaces/{id}/products", allow_branch_editors(201), prepare_new_product_at_branch),
    PermissionRow("GET", "/products/{id}", allow_workspace_members(200), target_product),
    PermissionRow("PATCH", "/products/{id}", allow_editors(200), target_product),
    PermissionRow("PATCH", "/products/{id}", allow_branch_editors(200), prepare_save_with_switch),
    PermissionRow("PATCH", "/products/{id}", allow_branch_editors(200), prepare_save_with_branch_list),
    PermissionRow("DELETE", "/products/{id}", allow_editors(204), target_product),
    PermissionRow("PUT", "/products/{id}/availability", allow_branch_members(200), prepare_switch),
    PermissionRow("PUT", "/variant-options/{id}/availability", allow_branch_members(200), prepare_option_switch),
    PermissionRow("GET", "/variant-groups/{id}", allow_workspace_members(200), target_group),
    PermissionRow("PATCH", "/variant-groups/{id}", allow_editors(200), target_group),
    PermissionRow("DELETE", "/variant-groups/{id}", allow_editors(204), target_group),
]
