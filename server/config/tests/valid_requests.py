"""A request that succeeds against real objects for each operation. Tests alter one input at a time."""

import json
from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

from django.db import transaction
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from config.tests.permission_table import ROWS, create_actor_client
from marketplace.tests.requests import build_order_body
from menu.tests.factories import VariantOptionFactory
from testing.permissions import ACTORS, Call

ROWS_BY_OPERATION = {f"{row.method} {row.route}": row for row in ROWS}
OPERATIONS = sorted(ROWS_BY_OPERATION)

NAME = {"nameEn": "Grills"}
DAY_HOURS = {"open": "08:00", "close": "23:00", "breaks": [{"start": "11:00", "end": "13:00"}]}
BRANCH_BODY = {
    **NAME,
    "lat": 25.28,
    "lng": 51.53,
    "hours": {"0": DAY_HOURS},
    "hoursOverrides": [{"startDate": "2020-01-01", "endDate": "2099-01-01", "hours": DAY_HOURS}],
}


def create_option(branch):
    return VariantOptionFactory(group__product__workspace=branch.workspace)


def prepare_intake(branch):
    option = create_option(branch)
    item = {"productId": option.group.product_id, "qty": 1, "optionIds": [option.id]}
    return Call(data=build_order_body(branch, item), headers={"Idempotency-Key": "key"})


def prepare_new_product(branch):
    body = {
        **NAME,
        "categoryId": create_option(branch).group.product.category_id,
        "priceQar": "25.50",
        "availableBranchIds": [branch.id],
        "variantGroups": [{**NAME, "options": [NAME]}],
    }
    return Call(id=branch.workspace_id, data=body)


def prepare_product_update(branch):
    option = create_option(branch)
    body = {
        "categoryId": option.group.product.category_id,
        "availableBranchIds": [branch.id],
        "availabilityChanges": [{"branchId": branch.id, "available": False}],
        "variantGroups": [{**NAME, "id": option.group_id, "options": [{**NAME, "id": option.id}]}],
    }
    return Call(id=option.group.product_id, data=body)


def prepare_group_update(branch):
    option = create_option(branch)
    return Call(id=option.group_id, data={"options": [{**NAME, "id": option.id}]})


# These fill the nested objects and lists that the permission table's calls leave out.
NESTED_CALLS = {
    "POST /marketplace/orders": prepare_intake,
    "POST /workspaces/{id}/products": prepare_new_product,
    "PATCH /products/{id}": prepare_product_update,
    "PATCH /variant-groups/{id}": prepare_group_update,
    "POST /workspaces/{id}/branches": lambda branch: Call(id=branch.workspace_id, data=BRANCH_BODY),
    "PATCH /branches/{id}": lambda branch: Call(id=branch.id, data=BRANCH_BODY),
    "GET /orders": lambda branch: Call(data={"branchId": branch.id, "state": "done"}),
}


@dataclass(frozen=True)
class ValidRequest:
    client: Any
    method: str
    route: str
    # The keys are `id`, `query`, `body` and `headers`. A body of type bytes is sent as it is.
    inputs: dict[str, Any]

    def send(self, inputs):
        """Roll the request's writes back, so that every variation meets the same objects."""
        query_string = urlencode(inputs["query"], doseq=True, errors="surrogatepass")
        body = inputs["body"]
        with transaction.atomic():
            response = self.client.generic(
                self.method,
                f"{self.route.format(id=inputs['id'])}?{query_string}",
                body if isinstance(body, bytes) else json.dumps(body, default=str),
                content_type=inputs["headers"]["Content-Type"],
                headers=inputs["headers"],
            )
            # A streamed body runs its queries only while it is read.
            response.getvalue()
            transaction.set_rollback(True)
        return response


def prepare_valid_request(operation, branch):
    row = ROWS_BY_OPERATION[operation]
    actor = next(actor for actor in ACTORS if row.expected_statuses[actor] < 400)
    client = create_actor_client(actor, branch)
    client.raise_request_exception = False
    call = NESTED_CALLS.get(operation, row.prepare_call)(branch)
    inputs = {"id": call.id, "query": {}, "body": b"", "headers": {"Content-Type": "application/json", **call.headers}}
    if call.format == "multipart":
        inputs["body"] = encode_multipart(BOUNDARY, call.data)
        inputs["headers"]["Content-Type"] = MULTIPART_CONTENT
    elif call.data:
        inputs["query" if row.method == "GET" else "body"] = call.data
    return ValidRequest(client, row.method, row.route, inputs)
