from uuid import uuid4

from django.conf import settings

from marketplace.tests.requests import build_item, build_order_body
from menu.tests.factories import ProductFactory

RECONNECT = ("reconnect", {})


def place_order(server, branch):
    body = build_order_body(branch, build_item(ProductFactory(workspace=branch.workspace)))
    headers = {"Idempotency-Key": str(uuid4())}
    response = server.request(
        "POST", "/marketplace/orders", token=settings.MARKETPLACE_API_KEY, headers=headers, json=body
    )
    return response.json()["id"]
