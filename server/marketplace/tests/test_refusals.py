from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from marketplace.tests.requests import build_item, post_order
from menu.models import ProductUnavailability
from menu.tests.factories import ProductFactory, VariantGroupFactory, VariantOptionFactory
from testing.clients import get_outcome
from testing.schema import assert_matches_component
from workspaces.hours import build_closed_week
from workspaces.tests.factories import BranchFactory

CREATED = (201, None)


@pytest.mark.parametrize(
    ("branch_fields", "expected_code"),
    [
        ({"workspace__status": "pending_review"}, "workspace_not_active"),
        ({"workspace__status": "suspended"}, "workspace_not_active"),
        ({"pickup_paused": True}, "branch_paused"),
        ({"archived": True}, "branch_archived"),
        ({"hours": build_closed_week()}, "branch_closed"),
    ],
)
def test_branch_state_refuses_order(marketplace_client, branch_fields, expected_code):
    branch = BranchFactory(**branch_fields)

    response = post_order(marketplace_client, branch, build_item(ProductFactory(workspace=branch.workspace)))

    assert (get_outcome(response), branch.orders.count()) == ((422, expected_code), 0)


def test_unknown_branch_is_refused(marketplace_client, branch, product):
    response = post_order(marketplace_client, branch, build_item(product), branchId=str(product.id))

    assert get_outcome(response) == (422, "branch_not_found")


@pytest.mark.parametrize(
    ("pickup_at", "expected"),
    [
        ("2027-01-14T17:14:59+03:00", (422, "pickup_too_early")),
        ("2027-01-14T17:15:00+03:00", (422, "branch_closed")),
        ("2027-01-15T01:30:00+03:00", CREATED),
        ("2027-01-15T02:00:00+03:00", (422, "branch_closed")),
        ("2027-01-15T05:00:00+03:00", (422, "branch_closed")),
        ("2027-01-15T05:00:01+03:00", (422, "pickup_too_late")),
    ],
)
def test_pickup_time_must_be_in_window_and_hours(marketplace_client, time_machine, pickup_at, expected):
    time_machine.move_to(datetime(2027, 1, 14, 14, tzinfo=UTC), tick=False)
    branch = BranchFactory(hours=build_closed_week() | {"4": {"open": "18:00", "close": "02:00"}})
    item = build_item(ProductFactory(workspace=branch.workspace))

    assert get_outcome(post_order(marketplace_client, branch, item, pickupAt=pickup_at)) == expected


def test_deleted_product_is_refused_by_id(marketplace_client, branch, product):
    deleted_product = ProductFactory(workspace=branch.workspace, deleted=True)

    body = post_order(marketplace_client, branch, build_item(product), build_item(deleted_product)).json()

    assert (body["code"], body["productId"]) == ("product_unavailable", str(deleted_product.id))
    assert_matches_component(body, "ErrorBody")


def test_product_of_another_workspace_is_refused(marketplace_client, branch):
    response = post_order(marketplace_client, branch, build_item(ProductFactory()))

    assert get_outcome(response) == (422, "product_unavailable")


@pytest.mark.parametrize(
    ("remaining_minutes", "expected"),
    [(None, (422, "product_unavailable")), (5, (422, "product_unavailable")), (-5, CREATED)],
)
def test_unavailable_product_is_refused_until_expiry(marketplace_client, branch, product, remaining_minutes, expected):
    until = remaining_minutes and timezone.now() + timedelta(minutes=remaining_minutes)
    ProductUnavailability.objects.create(product=product, branch=branch, until=until)

    assert get_outcome(post_order(marketplace_client, branch, build_item(product))) == expected


def test_unavailability_affects_only_its_branch(marketplace_client, branch, product):
    ProductUnavailability.objects.create(product=product, branch=BranchFactory(workspace=branch.workspace))

    assert get_outcome(post_order(marketplace_client, branch, build_item(product))) == CREATED


def test_option_of_another_product_is_refused(marketplace_client, branch, product):
    option = VariantOptionFactory(group__product__workspace=branch.workspace)

    response = post_order(marketplace_client, branch, build_item(product, options=[option]))

    assert get_outcome(response) == (422, "option_unavailable")


@pytest.mark.parametrize(
    ("required", "option_count", "expected"),
    [
        (True, 0, (422, "invalid_options")),
        (False, 0, CREATED),
        (False, 1, (422, "invalid_options")),
        (True, 2, CREATED),
        (True, 3, CREATED),
        (True, 4, (422, "invalid_options")),
    ],
)
def test_option_count_must_fit_group(marketplace_client, branch, product, required, option_count, expected):
    group = VariantGroupFactory(product=product, required=required, min_selections=2, max_selections=3)
    options = VariantOptionFactory.create_batch(4, group=group)

    response = post_order(marketplace_client, branch, build_item(product, options=options[:option_count]))

    assert get_outcome(response) == expected
