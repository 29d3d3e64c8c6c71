"""No input may cause a 5xx or a response that violates openapi.yaml. Every run sends the same inputs."""

import json
from datetime import timedelta
from functools import cache
from io import BytesIO

import hypothesis
import pytest
import schemathesis
from django.conf import settings as django_settings
from django.test.client import BOUNDARY, encode_multipart

from config.tests.input_fields import find_value, list_id_fields, list_input_fields, replace_value
from config.tests.valid_requests import OPERATIONS, prepare_valid_request
from testing.schema import assert_matches_operation

GENERATED_EXAMPLE_COUNT = 10
# Below the parser's limit, so that it reaches the serializers.
NESTED_LIST = json.loads("[" * 200 + "]" * 200)

UNUSUAL_TEXTS = ["", "a\x00b", "\ud800", "²٣\u202e😀", "9" * 5_000, "NaN", "1e999999999"]
EXTREME_VALUES = [*UNUSUAL_TEXTS, None, True, -1, 2**63, 1e308, {"a": {}}, NESTED_LIST]
EXTREME_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00", "0001-01-01T00:00:00+23:59", "9999-12-31T20:59:59Z", "9999-12-31T23:59:59Z"],
}
MALFORMED_BODIES = [
    b"",
    b"{",
    b'{"\xff": 1}',
    b'{"\\u0000": 1}',
    b'{"a": 1e999}',
    b'{"a": ' + b"9" * 5_000 + b"}",
    b"[" * 1_000 + b"]" * 1_000,
    b'{"a":' * 100_000,
]
UNUSUAL_FILE_CONTENTS = [
    b"",
    b"PK\x03\x04",
    b"\xff\xd8\xff\xe0",
    b"\xff\xfe\x00\xd8",
    b"category_en,name_en,price\nDrinks,Te\x00a,5\n",
    b"category_en,name_en,price\nDrinks,\xed\xa0\x80,5\n",
    b"category_en,name_en,price,daily_limit\nDrinks,Tea,1e999999999," + b"9" * 5_000,
]
UNUSUAL_HEADERS = [
    ("Accept", "text/html"),
    ("Accept", "application/json; a*=unknown''%41"),
    ("Accept-Language", "\xff;q=NaN"),
    ("Authorization", "Bearer \xff\x00"),
    ("Content-Type", "application/json; charset=hex"),
    ("Content-Type", "multipart/form-data"),
    ("Content-Type", "multipart/form-data; boundary=\xff"),
    ("Idempotency-Key", "\xff\x00"),
]

INPUT_OPERATIONS = [operation for operation in OPERATIONS if list_input_fields(operation)]
WRITE_OPERATIONS = [operation for operation in OPERATIONS if operation.startswith(("POST", "PUT", "PATCH"))]


@pytest.fixture(autouse=True)
def _raise_rate_limits(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (10_000, timedelta(minutes=5)))


@cache
def load_schema():
    return schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")


def assert_handled(request, inputs):
    response = request.send(inputs)
    assert response.status_code < 500, ascii(inputs)[:1_000]
    assert_matches_operation(response, method=request.method, route=request.route)


def merge_generated_inputs(request, case):
    """Keep the valid request's ids, because a random id stops at the access check."""
    inputs = {**request.inputs, "query": {**request.inputs["query"], **(case.query or {})}}
    if case.media_type == "application/json":
        inputs["body"] = case.body
    for path in list_id_fields(f"{request.method} {request.route}"):
        if find_value(inputs, path) and (valid_id := find_value(request.inputs, path)):
            inputs = replace_value(inputs, path, valid_id)
    return inputs


@pytest.mark.parametrize("operation", INPUT_OPERATIONS)
def test_generated_inputs_are_handled(operation, branch):
    request = prepare_valid_request(operation, branch)

    @hypothesis.given(load_schema()[request.route][request.method].as_strategy())
    @hypothesis.settings(
        max_examples=GENERATED_EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_case(case):
        assert_handled(request, merge_generated_inputs(request, case))

    check_case()


@pytest.mark.parametrize("operation", INPUT_OPERATIONS)
def test_extreme_value_in_any_field_is_handled(operation, branch):
    request = prepare_valid_request(operation, branch)

    for path, schema in list_input_fields(operation).items():
        parent_path = path.rpartition(".")[0]
        if not parent_path or find_value(request.inputs, parent_path) is not None:
            for value in EXTREME_VALUES + EXTREME_VALUES_BY_FORMAT.get(schema.get("format"), []):
                assert_handled(request, replace_value(request.inputs, path, value))


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_malformed_body_is_handled(operation, branch):
    request = prepare_valid_request(operation, branch)

    for body in MALFORMED_BODIES:
        assert_handled(request, {**request.inputs, "body": body})


@pytest.mark.parametrize(("name", "value"), UNUSUAL_HEADERS)
@pytest.mark.parametrize("operation", ["PATCH /me", "POST /media", "POST /marketplace/orders"])
def test_unusual_header_is_handled(operation, name, value, branch):
    request = prepare_valid_request(operation, branch)

    assert_handled(request, replace_value(request.inputs, f"headers.{name}", value))


@pytest.mark.parametrize("file_name", ["\x00.csv", "../..", "a" * 300 + ".xlsx"], ids=lambda name: ascii(name[:8]))
@pytest.mark.parametrize("operation", ["POST /media", "POST /workspaces/{id}/menu/import"])
def test_unusual_file_is_handled(operation, file_name, branch):
    request = prepare_valid_request(operation, branch)

    for content in UNUSUAL_FILE_CONTENTS:
        file = BytesIO(content)
        file.name = file_name
        assert_handled(request, {**request.inputs, "body": encode_multipart(BOUNDARY, {"file": file})})


@pytest.mark.parametrize("text", ["%00", "%ED%A0%80", "..%2F..%2Fmanage.py", "9" * 5_000], ids=lambda text: text[:20])
class TestUnusualEncodedText:
    @pytest.mark.parametrize("prefix", ["/orders/", "/media/", "/assets/"])
    def test_path_is_not_found(self, owner_client, prefix, text):
        assert owner_client.get(prefix + text).status_code == 404

    @pytest.mark.parametrize("method", ["GET", "POST"])
    @pytest.mark.parametrize("path", ["/verify-email", "/reset-password", "/delete-account"])
    def test_page_is_rendered(self, client, method, path, text):
        form = f"code={text}&email={text}&password={text}&lang={text}"

        response = client.generic(method, f"{path}?{form}", form, "application/x-www-form-urlencoded")

        assert response.status_code < 500
