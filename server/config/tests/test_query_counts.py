"""Lists that have no query-count test in their own package."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from menu.tests.factories import CategoryFactory, ProductFactory
from orders.tests.factories import OrderFactory
from workspaces.tests.factories import BranchFactory, MembershipFactory, WorkspaceFactory

USUAL_ROW_COUNT = 2


def add_workspace(order):
    MembershipFactory(workspace=WorkspaceFactory(), user=order.workspace.owner)


def add_branch(order):
    BranchFactory(workspace=order.workspace)


def add_category(order):
    CategoryFactory(workspace=order.workspace)


def add_history_entry(order):
    order.history.create(status="accepted", actor=order.workspace.owner, created_at=timezone.now())


def add_picked_up_order(order):
    OrderFactory(branch=order.branch, status="picked_up")


def add_product(order):
    ProductFactory(workspace=order.workspace)


LISTS = {
    "/workspaces": add_workspace,
    "/workspaces/{order.workspace_id}/branches": add_branch,
    "/workspaces/{order.workspace_id}/categories": add_category,
    "/workspaces/{order.workspace_id}/menu/export?format=csv": add_product,
    "/workspaces/{order.workspace_id}/orders/export?from={today}&to={today}": add_picked_up_order,
    "/workspaces/{order.workspace_id}/reports/today": add_picked_up_order,
    "/orders?state=done&search=Mar": add_picked_up_order,
    "/orders/{order.id}/history": add_history_entry,
}


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(path)
        response.getvalue()
    assert response.status_code == 200
    return len(queries)


@pytest.mark.usefixtures("frozen_clock")
@pytest.mark.parametrize(("path_template", "add_row"), LISTS.items(), ids=list(LISTS))
def test_query_count_is_equal_at_ten_times_the_rows(owner_client, branch, path_template, add_row):
    order = OrderFactory(branch=branch)
    path = path_template.format(order=order, today=timezone.localdate())
    for _ in range(USUAL_ROW_COUNT):
        add_row(order)
    expected = count_queries(owner_client, path)

    for _ in range(9 * USUAL_ROW_COUNT):
        add_row(order)

    assert count_queries(owner_client, path) == expected
