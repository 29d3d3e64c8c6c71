from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from menu.limits import MAX_CATEGORY_COUNT, MAX_PRODUCT_COUNT
from menu.models import Product, ProductUnavailability
from menu.selectors import list_categories
from menu.tests.factories import CategoryFactory, ProductFactory, VariantGroupFactory, create_products
from menu_files.selectors import list_menu_products
from menu_files.tests.requests import HEADER, MenuFileClient, build_csv, list_error_positions
from testing.clients import create_user_client, get_outcome
from testing.event_log import build_change_event
from testing.races import run_concurrently
from workspaces.models import ActivityEntry
from workspaces.tests.factories import BranchFactory, MembershipFactory


def count_apply_queries(files, content):
    with CaptureQueriesContext(connection) as queries:
        assert files.apply(content).status_code == 200
    return len(queries)


def test_preview_is_the_default_and_writes_nothing(files):
    files.upload(build_csv(1))

    assert not Product.objects.exists()


def test_apply_returns_the_preview(files, tea):
    content = HEADER + "Drinks,TEA,6\nSweets,Cake,18\n"
    preview = files.preview(content)

    assert files.apply(content).json() == {**preview, "applied": True}


def test_new_records_follow_existing_ones_in_file_order(files, workspace, tea):
    files.apply(HEADER + "Sweets,Pie,1\nGrills,Kebab,1\nSweets,Cake,1\nDrinks,Coffee,1\n")

    assert [product.name_en for product in list_menu_products(workspace.id)] == [
        "Tea",
        "Coffee",
        "Pie",
        "Cake",
        "Kebab",
    ]


def test_one_invalid_row_prevents_every_write(files, workspace, drinks, tea):
    response = files.apply(HEADER + "Drinks,Tea,6\nSweets,Cake,18\nSweets,Pie,free\n")

    assert get_outcome(response) == (400, "import_has_errors")
    assert list(Product.objects.values_list("name_en", "price_qar")) == [("Tea", 5)]
    assert list_categories(workspace.id) == [drinks]


def test_absent_columns_variants_and_image_stay(files, tea):
    Product.objects.update(image="tea.jpg")
    group = VariantGroupFactory(product=tea)
    stored_values = Product.objects.values().get()

    files.apply(HEADER + "Drinks,Tea,6\n")

    assert Product.objects.values().get() == {**stored_values, "price_qar": 6}
    assert tea.variant_groups.get() == group


def test_product_missing_from_file_stays(files, workspace, tea):
    files.apply(HEADER + "Drinks,Coffee,6\n")

    assert tea in list_menu_products(workspace.id)


def test_empty_cell_clears_value(files, tea):
    files.apply("category_en,name_en,description_en,daily_limit\nDrinks,Tea,,\n")

    assert Product.objects.values_list("desc_en", "daily_limit").get() == ("", None)


def test_manager_product_starts_off_at_other_branches(workspace, branch):
    other_branch = BranchFactory(workspace=workspace)
    manager = MembershipFactory(workspace=workspace, role="manager", branch_ids=[branch.id]).user

    MenuFileClient(create_user_client(manager), workspace.id).apply(build_csv(1))

    assert ProductUnavailability.objects.get().branch == other_branch


def test_only_price_changes_are_recorded(files, workspace, drinks, tea):
    ProductFactory(workspace=workspace, category=drinks, name_en="Water", price_qar=2)

    files.apply(HEADER + "Drinks,Tea,6\nDrinks,WATER,2\nDrinks,Coffee,9\n")

    entry = ActivityEntry.objects.get()
    assert (entry.actor, entry.old_price_qar, entry.new_price_qar) == (workspace.owner, 5, 6)


def test_apply_publishes_one_menu_change(event_log, files, workspace, tea):
    files.apply(HEADER + "Drinks,Tea,6\nSweets,Cake,18\nSweets,Pie,9\n")

    changes = [event for event in event_log.events if event.data["resource"] == "menu"]
    assert changes == [build_change_event("menu", workspace.id)]


def test_row_beyond_product_limit_is_an_error(files, drinks):
    create_products(drinks, MAX_PRODUCT_COUNT - 1)

    assert list_error_positions(files.preview(build_csv(2))) == [(3, None)]


def test_row_beyond_category_limit_is_an_error(files, workspace):
    CategoryFactory.create_batch(MAX_CATEGORY_COUNT - 1, workspace=workspace)

    assert list_error_positions(files.preview(HEADER + "Drinks,Tea,5\nSweets,Pie,5\n")) == [(3, "category_en")]


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_imports_create_each_product_once(workspace):
    clients = [MenuFileClient(create_user_client(workspace.owner), workspace.id) for _ in range(2)]

    responses = run_concurrently(*(partial(client.apply, build_csv(3)) for client in clients))

    assert sorted(response.json()["unchangedCount"] for response in responses) == [0, 3]
    assert Product.objects.count() == 3


def test_query_count_does_not_grow_with_rows(files, tea):
    files.apply(build_csv(100))
    small_count = count_apply_queries(files, HEADER + "Drinks,Tea,6\nSweets,Cake,18\n")

    large_count = count_apply_queries(files, build_csv(200).replace(",5\n", ",7\n") + "Grills,Kebab,30\n")

    assert large_count == small_count
