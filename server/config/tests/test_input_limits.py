import re

import pytest

from config.tests.input_fields import list_input_fields, replace_value
from config.tests.valid_requests import OPERATIONS, prepare_valid_request

# Only the request's size is bounded for these: they are looked up or parsed, and never stored as sent.
UNSTORED_TEXT_FIELDS = {"code", "pin", "phone", "photoUrl", "logoUrl", "bannerUrl", "imageUrl"}

FIELDS = [
    (operation, path, schema) for operation in OPERATIONS for path, schema in list_input_fields(operation).items()
]
# Weekdays 1 to 6 share the serializer of weekday 0.
LIST_FIELDS = [
    (operation, path)
    for operation, path, schema in FIELDS
    if schema.get("type") == "array" and not re.match(r"body\.hours\.[1-6]", path)
]


def test_every_stored_text_has_maximum_length():
    unbounded_names = {
        path.rpartition(".")[2]
        for _, path, schema in FIELDS
        if "string" in schema.get("type", "") and not schema.keys() & {"maxLength", "format", "enum", "pattern"}
    }

    assert unbounded_names == UNSTORED_TEXT_FIELDS


@pytest.mark.parametrize(("operation", "path"), LIST_FIELDS)
def test_long_list_is_refused_without_validating_its_elements(operation, path, branch):
    request = prepare_valid_request(operation, branch)

    response = request.send(replace_value(request.inputs, path, [None] * 10_000))

    assert list(response.json()["fields"]) == [path.removeprefix("body.")]


@pytest.mark.parametrize(("item_count", "quantity", "expected_status"), [(100, 99, 201), (101, 1, 400), (1, 100, 400)])
def test_order_holds_100_items_of_99_units(branch, item_count, quantity, expected_status):
    request = prepare_valid_request("POST /marketplace/orders", branch)
    item = {**request.inputs["body"]["items"][0], "qty": quantity}

    response = request.send(replace_value(request.inputs, "body.items", [item] * item_count))

    assert response.status_code == expected_status
