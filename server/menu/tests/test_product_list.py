from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from menu.models import VariantGroup, VariantOption
from menu.tests.factories import CategoryFactory, ProductFactory, create_products
from menu.tests.requests import get_product, list_products, patch_product
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from testing.clients import create_user_client
from testing.schema import assert_matches_component


@pytest.fixture
def sell_units(owner_client, product):
    return lambda branch, qty: patch_status(
        owner_client, OrderFactory(branch=branch, product=product, qty=qty), "accepted"
    )


def get_stock(client, product):
    payload = get_product(client, product)
    return payload["soldToday"], payload["soldOutBranchIds"]


def test_products_are_listed_by_category_then_oldest_first(owner_client, workspace):
    second, first = (CategoryFactory(workspace=workspace, sort_index=index) for index in (1, 0))
    for name, category in [("C", second), ("B", first), ("A", first)]:
        ProductFactory(workspace=workspace, category=category, name_en=name)

    assert [product["nameEn"] for product in list_products(owner_client, workspace)] == ["B", "A", "C"]


def test_list_omits_other_workspaces(owner_client, workspace):
    ProductFactory()

    assert list_products(owner_client, workspace) == []


def test_listed_product_matches_schema(owner_client, workspace, branch, product, group, sell_units):
    patch_product(owner_client, product, dailyLimit=1)
    sell_units(branch, 1)

    [listed] = list_products(owner_client, workspace)

    assert_matches_component(listed, "Product")


def test_product_is_sold_out_where_sales_reach_the_limit(owner_client, product, branch, other_branch, sell_units):
    patch_product(owner_client, product, dailyLimit=2)
    sell_units(branch, 2)
    sell_units(other_branch, 1)

    assert get_stock(owner_client, product) == ({str(branch.id): 2, str(other_branch.id): 1}, [str(branch.id)])


def test_sold_out_product_stays_switched_on(owner_client, product, branch):
    payload = patch_product(owner_client, product, dailyLimit=0).json()

    assert (payload["soldOutBranchIds"], payload["availableBranchIds"]) == ([str(branch.id)], [str(branch.id)])


def test_unlimited_product_is_counted_and_never_sold_out(owner_client, product, branch, sell_units):
    sell_units(branch, 3)

    assert get_stock(owner_client, product) == ({str(branch.id): 3}, [])


def test_sold_out_clears_at_qatar_midnight(time_machine, workspace, branch, product):
    time_machine.move_to(datetime(2027, 1, 14, 20, 59, tzinfo=UTC))
    client = create_user_client(workspace.owner)
    patch_product(client, product, dailyLimit=1)
    patch_status(client, OrderFactory(branch=branch, product=product), "accepted")

    time_machine.shift(timedelta(minutes=2))

    assert get_stock(client, product) == ({}, [])


def test_unassigned_branch_is_not_disclosed(owner_client, staff_client, workspace, product, other_branch, sell_units):
    patch_product(owner_client, product, dailyLimit=1)
    sell_units(other_branch, 1)

    response = staff_client.get(f"/workspaces/{workspace.id}/products")

    assert (str(product.id) in response.text, str(other_branch.id) in response.text) == (True, False)


@pytest.mark.parametrize("product_count", [1, 120, 2_000])
def test_query_count_is_constant(owner_client, workspace, category, product_count):
    products = create_products(category, product_count)
    groups = VariantGroup.objects.bulk_create(VariantGroup(product=product, name_en="Size") for product in products)
    VariantOption.objects.bulk_create(VariantOption(group=group, name_en="Large") for group in groups)

    with CaptureQueriesContext(connection) as queries:
        listed = list_products(owner_client, workspace)

    assert (len(listed), len(queries)) == (product_count, 9)
