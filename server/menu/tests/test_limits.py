from functools import partial

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from menu.models import Category, VariantOption
from menu.tests.factories import CategoryFactory, ProductFactory, create_products
from menu.tests.requests import build_group, get_error_paths, get_product, patch_product, post_category, post_product
from testing.clients import create_user_client, get_outcome
from testing.races import run_concurrently

CREATED = (201, None)
LIMIT_REACHED = (409, "limit_reached")


def send_concurrently(user, *requests):
    """Each of `requests` receives its own client of `user`."""
    return run_concurrently(*(partial(request, create_user_client(user)) for request in requests))


def count_save_queries(client, product, groups):
    with CaptureQueriesContext(connection) as queries:
        assert patch_product(client, product, variantGroups=groups).status_code == 200
    return len(queries)


def test_only_one_racing_request_creates_product_2000(transactional_db, workspace, category):
    create_products(category, 1_999)

    responses = send_concurrently(workspace.owner, *[partial(post_product, category=category)] * 3)

    assert sorted(map(get_outcome, responses)) == [CREATED, LIMIT_REACHED, LIMIT_REACHED]


def test_only_one_racing_request_creates_category_200(transactional_db, workspace):
    Category.objects.bulk_create(CategoryFactory.build_batch(199, workspace=workspace))

    responses = send_concurrently(workspace.owner, *[partial(post_category, workspace=workspace)] * 3)

    assert sorted(map(get_outcome, responses)) == [CREATED, LIMIT_REACHED, LIMIT_REACHED]


def test_deleted_product_does_not_count(owner_client, workspace, category):
    create_products(category, 1_999)
    ProductFactory(workspace=workspace, category=category, deleted=True)

    assert get_outcome(post_product(owner_client, category)) == CREATED


def test_category_deletion_races_with_new_product(transactional_db, workspace, category):
    responses = send_concurrently(
        workspace.owner,
        partial(post_product, category=category),
        lambda client: client.delete(f"/categories/{category.id}"),
    )

    assert [response.status_code for response in responses] in ([201, 409], [400, 204])


def test_racing_saves_do_not_merge_their_groups(transactional_db, owner_client, workspace, product):
    save_groups = partial(patch_product, product=product, variantGroups=[build_group()] * 20)

    send_concurrently(workspace.owner, save_groups, save_groups)

    assert len(get_product(owner_client, product)["variantGroups"]) == 20


def test_largest_product_saves_with_the_query_count_of_the_smallest(owner_client, workspace, product):
    smallest_count = count_save_queries(owner_client, ProductFactory(workspace=workspace), [build_group()])

    largest_count = count_save_queries(owner_client, product, [build_group(option_count=100)] * 20)

    assert largest_count == smallest_count
    assert VariantOption.objects.filter(group__product=product).count() == 2_000


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"variantGroups": [{}] * 21}, "variantGroups"),
        ({"variantGroups": [build_group(options=[{}] * 101)]}, "variantGroups.0.options"),
        ({"availableBranchIds": [""] * 101}, "availableBranchIds"),
        ({"availabilityChanges": [{}] * 101}, "availabilityChanges"),
    ],
)
def test_long_list_is_refused_before_its_entries_are_read(owner_client, product, fields, expected_path):
    assert get_error_paths(patch_product(owner_client, product, **fields)) == [expected_path]
