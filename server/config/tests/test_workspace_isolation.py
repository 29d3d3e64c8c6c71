"""Puts the id of another workspace's object into each id input of an otherwise valid request."""

from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from config.tests.input_fields import list_id_fields, replace_value
from config.tests.valid_requests import OPERATIONS, create_option, prepare_valid_request
from team.tests.factories import create_manager
from testing.clients import create_user_client, get_outcome
from testing.queries import list_writes
from workspaces.tests.factories import BranchFactory

PRODUCT_ID_FIELDS = {
    "body.categoryId": "category",
    "body.availableBranchIds.0": "branch",
    "body.variantGroups.0.id": "group",
    "body.variantGroups.0.options.0.id": "option",
}
# The kind of object that each id field of openapi.yaml names.
ID_FIELDS = {
    "GET /orders": {"query.workspaceId": "workspace", "query.branchId": "branch"},
    "GET /orders/summary": {"query.workspaceId": "workspace", "query.branchId": "branch"},
    "GET /workspaces/{id}/activity": {"query.cursor": "activity_entry"},
    "GET /workspaces/{id}/orders/export": {"query.branchId": "branch"},
    "GET /workspaces/{id}/reports/sales": {"query.branchId": "branch"},
    "GET /workspaces/{id}/reports/today": {"query.branchId": "branch"},
    "PATCH /memberships/{id}": {"body.branchIds.0": "branch"},
    "PATCH /products/{id}": {**PRODUCT_ID_FIELDS, "body.availabilityChanges.0.branchId": "branch"},
    "PATCH /variant-groups/{id}": {"body.options.0.id": "option"},
    "POST /marketplace/orders": {
        "body.branchId": "branch",
        "body.items.0.productId": "product",
        "body.items.0.optionIds.0": "option",
    },
    "POST /workspaces/{id}/invites": {"body.branchIds.0": "branch"},
    "POST /workspaces/{id}/products": PRODUCT_ID_FIELDS,
    "POST /workspaces/{id}/transfer": {"body.membershipId": "manager"},
    "PUT /products/{id}/availability": {"body.branchId": "branch"},
    "PUT /variant-options/{id}/availability": {"body.branchId": "branch"},
    "PUT /workspaces/{id}/categories/order": {"body.ids.0": "category"},
}
ID_CASES = [(operation, path) for operation, fields in ID_FIELDS.items() for path in fields]
# The marketplace's key reaches every workspace.
PARTNER_ID_CASES = [case for case in ID_CASES if "/marketplace" not in case[0]]
PARTNER_PATH_OPERATIONS = [name for name in OPERATIONS if "{id}" in name and "/marketplace" not in name]


@pytest.fixture
def foreign_ids():
    branch = BranchFactory()
    option = create_option(branch)
    create_user_client(branch.workspace.owner).put(f"/branches/{branch.id}/busy", {"extraMinutes": 10})
    return {
        "workspace": branch.workspace_id,
        "branch": branch.id,
        "category": option.group.product.category_id,
        "product": option.group.product_id,
        "group": option.group_id,
        "option": option.id,
        "manager": create_manager(branch).id,
        "activity_entry": branch.workspace.activity_entries.first().id,
    }


def send_with_id(request, path, object_id):
    return request.send(replace_value(request.inputs, path, object_id))


def test_table_covers_every_id_field():
    assert set(ID_CASES) == {(operation, path) for operation in OPERATIONS for path in list_id_fields(operation)}


@pytest.mark.parametrize("operation", OPERATIONS)
def test_unaltered_request_succeeds(operation, branch):
    request = prepare_valid_request(operation, branch)

    assert request.send(request.inputs).status_code in (200, 201, 202, 204)


@pytest.mark.parametrize("operation", PARTNER_PATH_OPERATIONS)
def test_foreign_id_in_path_is_not_found(operation, branch):
    request = prepare_valid_request(operation, branch)
    foreign_id = prepare_valid_request(operation, BranchFactory()).inputs["id"]

    with CaptureQueriesContext(connection) as queries:
        response = send_with_id(request, "id", foreign_id)

    assert (get_outcome(response), list_writes(queries)) == ((404, "not_found"), [])


@pytest.mark.parametrize(("operation", "path"), ID_CASES)
def test_foreign_id_in_query_or_body_is_refused(operation, path, branch, foreign_ids):
    request = prepare_valid_request(operation, branch)

    response = send_with_id(request, path, foreign_ids[ID_FIELDS[operation][path]])

    assert response.status_code in (400, 404, 409, 422)


@pytest.mark.parametrize(("operation", "path"), PARTNER_ID_CASES)
def test_foreign_id_gets_same_response_as_unknown_id(operation, path, branch, foreign_ids):
    request = prepare_valid_request(operation, branch)

    response = send_with_id(request, path, foreign_ids[ID_FIELDS[operation][path]])

    assert response.json() == send_with_id(request, path, uuid4()).json()
