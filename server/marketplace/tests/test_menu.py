from datetime import timedelta

import pytest
from django.utils import timezone

from common.time import get_qatar_date
from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import CategoryFactory, ProductFactory, VariantOptionFactory
from testing.clients import get_outcome
from testing.schema import assert_matches_component
from workspaces.hours import build_closed_week
from workspaces.tests.factories import BranchFactory

MENU_QUERY_COUNT = 10


@pytest.fixture
def get_menu(marketplace_client, branch):
    return lambda: marketplace_client.get(f"/marketplace/branches/{branch.id}/menu").json()


def get_remaining_by_product(menu):
    return {entry["id"]: entry["remainingQty"] for category in menu["categories"] for entry in category["products"]}


def test_menu_has_prices_and_options(get_menu, product):
    option = VariantOptionFactory(group__product=product)

    menu = get_menu()

    [listed] = menu["categories"][0]["products"]
    expected_option = {"id": str(option.id), "nameEn": "Large", "nameAr": "كبير", "priceDeltaQar": "1.50"}
    assert (listed["priceQar"], listed["variantGroups"][0]["options"]) == ("25.50", [expected_option])
    assert_matches_component(menu, "MarketplaceMenu")


def test_categories_with_products_follow_sort_order(get_menu, branch):
    categories = [CategoryFactory(workspace=branch.workspace, name_en=str(n), sort_index=n) for n in (2, 0, 1)]
    for category in categories[:2]:
        ProductFactory(workspace=branch.workspace, category=category)

    assert [category["nameEn"] for category in get_menu()["categories"]] == ["0", "2"]


def test_menu_lists_exactly_what_intake_accepts(get_menu, marketplace_client, branch):
    available, expired, off_elsewhere, switched_off, sold_out = ProductFactory.create_batch(
        5, workspace=branch.workspace, daily_limit=2
    )
    expired.unavailabilities.create(branch=branch, until=timezone.now() - timedelta(minutes=1))
    off_elsewhere.unavailabilities.create(branch=BranchFactory(workspace=branch.workspace))
    switched_off.unavailabilities.create(branch=branch)
    sold_out.daily_sales.create(branch=branch, date=get_qatar_date(timezone.now()), quantity=3)
    deleted = ProductFactory(workspace=branch.workspace, deleted=True)
    zero_limit = ProductFactory(workspace=branch.workspace, daily_limit=0)
    products = [available, expired, off_elsewhere, switched_off, sold_out, deleted, zero_limit, ProductFactory()]

    listed_ids = set(get_remaining_by_product(get_menu()))

    responses = {str(product.id): post_order(marketplace_client, branch, build_item(product)) for product in products}
    accepted_ids = {product_id for product_id, response in responses.items() if response.status_code == 201}
    assert listed_ids == accepted_ids == {str(product.id) for product in (available, expired, off_elsewhere)}


def test_remaining_quantity_excludes_sold_and_reserved_units(get_menu, marketplace_client, branch, product):
    limited = ProductFactory(workspace=branch.workspace, daily_limit=10)
    limited.daily_sales.create(branch=branch, date=get_qatar_date(timezone.now()), quantity=3)
    post_order(marketplace_client, branch, build_item(limited, qty=2))

    assert get_remaining_by_product(get_menu()) == {str(product.id): None, str(limited.id): 5}


def test_fully_reserved_product_is_omitted(get_menu, marketplace_client, branch):
    limited = ProductFactory(workspace=branch.workspace, daily_limit=1)

    assert get_outcome(post_order(marketplace_client, branch, build_item(limited))) == (201, None)
    assert get_menu()["categories"] == []


@pytest.mark.parametrize("fields", [{"pickup_paused": True}, {"hours": build_closed_week()}], ids=["paused", "closed"])
def test_branch_without_pickup_has_empty_menu(get_menu, branch, product, fields):
    branch.workspace.branches.update(**fields)

    assert get_menu()["categories"] == []


@pytest.mark.parametrize("product_count", [1, 10])
def test_query_count_is_constant(get_menu, branch, django_assert_num_queries, product_count):
    VariantOptionFactory.create_batch(
        product_count, group__product__workspace=branch.workspace, group__product__daily_limit=5
    )

    with django_assert_num_queries(MENU_QUERY_COUNT):
        get_menu()
