def build_options(count):
    return [{"nameEn": f"Option {index}", "priceDeltaQar": "1.50"} for index in range(count)]


def build_group(*, option_count=2, **fields):
    return {"nameEn": "Size", "required": True, "min": 1, "max": 1, "options": build_options(option_count), **fields}


def post_product(client, category, **fields):
    body = {"nameEn": "Machboos", "categoryId": category.id, "priceQar": "25.50", **fields}
    return client.post(f"/workspaces/{category.workspace_id}/products", body)


def post_category(client, workspace, **fields):
    return client.post(f"/workspaces/{workspace.id}/categories", {"nameEn": "Grills", **fields})


def get_product(client, product):
    return client.get(f"/products/{product.id}").json()


def patch_product(client, product, **fields):
    return client.patch(f"/products/{product.id}", fields)


def put_availability(client, product, branch, *, available, **fields):
    body = {"branchId": branch.id, "available": available, **fields}
    return client.put(f"/products/{product.id}/availability", body)


def put_option_availability(client, option, branch, *, available, **fields):
    body = {"branchId": branch.id, "available": available, **fields}
    return client.put(f"/variant-options/{option.id}/availability", body)


def list_products(client, workspace):
    return client.get(f"/workspaces/{workspace.id}/products").json()


def get_error_paths(response):
    assert response.status_code == 400
    return list(response.json()["fields"])
