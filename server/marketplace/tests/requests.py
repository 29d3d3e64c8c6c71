from uuid import uuid4


def build_item(product, *, qty=1, options=(), **fields):
    return {"productId": str(product.id), "qty": qty, "optionIds": [str(option.id) for option in options], **fields}


def build_order_body(branch, *items, **fields):
    return {"branchId": str(branch.id), "customerFirstName": "Maryam", "items": list(items), **fields}


def post_order(client, branch, *items, key=None, **fields):
    body = build_order_body(branch, *items, **fields)
    return client.post("/marketplace/orders", body, headers={"Idempotency-Key": key or str(uuid4())})
