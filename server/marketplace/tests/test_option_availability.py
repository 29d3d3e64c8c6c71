from datetime import timedelta

import pytest
from django.utils import timezone

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import VariantGroupFactory, VariantOptionFactory
from menu.tests.requests import get_product
from testing.clients import get_outcome
from workspaces.tests.factories import BranchFactory


def create_options(product, **group_fields):
    group = VariantGroupFactory(product=product, **group_fields)
    return [VariantOptionFactory(group=group, sort_index=index) for index in range(2)]


def list_menu_products(client, branch):
    menu = client.get(f"/marketplace/branches/{branch.id}/menu").json()
    return [product for category in menu["categories"] for product in category["products"]]


@pytest.mark.parametrize(("end_minutes", "expected_outcome"), [(1, (422, "option_unavailable")), (-1, (201, None))])
def test_switched_off_option_is_refused_until_its_end(
    marketplace_client, branch, product, end_minutes, expected_outcome
):
    option, _ = create_options(product)
    option.unavailabilities.create(branch=branch, until=timezone.now() + timedelta(minutes=end_minutes))

    response = post_order(marketplace_client, branch, build_item(product, options=[option]))

    assert get_outcome(response) == expected_outcome


def test_switch_at_other_branch_does_not_refuse(marketplace_client, branch, product):
    option, _ = create_options(product)
    option.unavailabilities.create(branch=BranchFactory(workspace=branch.workspace))

    assert post_order(marketplace_client, branch, build_item(product, options=[option])).status_code == 201


def test_menu_omits_switched_off_option(marketplace_client, branch, product):
    switched_off, available = create_options(product, max_selections=2)
    switched_off.unavailabilities.create(branch=branch)

    [group] = list_menu_products(marketplace_client, branch)[0]["variantGroups"]

    assert ([option["id"] for option in group["options"]], group["max"]) == ([str(available.id)], 1)


def test_menu_omits_optional_group_without_valid_selection(marketplace_client, branch, product):
    option, _ = create_options(product, min_selections=2, max_selections=2)
    option.unavailabilities.create(branch=branch)

    assert list_menu_products(marketplace_client, branch)[0]["variantGroups"] == []


@pytest.mark.parametrize(
    ("required", "min_selections", "switched_off_count", "is_orderable"),
    [(True, 1, 1, True), (True, 1, 2, False), (True, 2, 1, False), (False, 0, 2, True)],
)
def test_both_menus_and_intake_agree_on_orderability(
    marketplace_client, staff_client, branch, product, required, min_selections, switched_off_count, is_orderable
):
    options = create_options(product, required=required, min_selections=min_selections, max_selections=2)
    for option in options[:switched_off_count]:
        option.unavailabilities.create(branch=branch)

    response = post_order(marketplace_client, branch, build_item(product, options=options[switched_off_count:]))

    assert get_outcome(response) == ((201, None) if is_orderable else (422, "product_unavailable"))
    assert len(list_menu_products(marketplace_client, branch)) == (1 if is_orderable else 0)
    assert get_product(staff_client, product)["unorderableBranchIds"] == ([] if is_orderable else [str(branch.id)])
