from datetime import timedelta

import pytest
from django.utils import timezone

from activity.tests.requests import get_activity, list_branch_names, list_kinds, list_values
from common.time import format_instant
from menu.tests.requests import build_group, get_product, patch_product, put_availability, put_option_availability
from testing.schema import assert_matches_component

PRODUCT_NAMES = {"nameEn": "Chicken machboos", "nameAr": "مجبوس دجاج"}
OPTION_NAMES = {"nameEn": "Large", "nameAr": "كبير"}


def test_price_change_has_actor_and_both_prices(owner_client, branch, product):
    patch_product(owner_client, product, priceQar="27.00")

    assert list_values(owner_client, branch, "kind", "actorName", "oldPriceQar", "newPriceQar") == [
        ("price_changed", branch.workspace.owner.display_name, "25.50", "27.00")
    ]


def test_entry_matches_schema(owner_client, branch, product):
    put_availability(owner_client, product, branch, available=False)

    assert_matches_component(get_activity(owner_client, branch).json(), "ActivityPage")


def test_entry_keeps_name_of_renamed_product(owner_client, branch, product):
    patch_product(owner_client, product, priceQar="27.00")

    patch_product(owner_client, product, nameEn="Lamb machboos")

    assert list_values(owner_client, branch, "product") == [(PRODUCT_NAMES,)]


def test_unchanged_product_save_leaves_no_entry(owner_client, branch, product, option):
    groups = get_product(owner_client, product)["variantGroups"]

    response = patch_product(
        owner_client, product, priceQar="25.5", availableBranchIds=[branch.id], variantGroups=groups
    )

    assert (response.status_code, list_kinds(owner_client, branch)) == (200, [])


def test_refused_save_rolls_back_its_entry(owner_client, branch, product):
    response = patch_product(owner_client, product, priceQar="27.00", variantGroups=[build_group(max=3)])

    assert (response.status_code, list_kinds(owner_client, branch)) == (400, [])


def test_product_save_records_option_price(owner_client, branch, product, option):
    groups = get_product(owner_client, product)["variantGroups"]
    groups[0]["options"][0]["priceDeltaQar"] = "2.00"

    patch_product(owner_client, product, variantGroups=groups)

    assert list_values(owner_client, branch, "product", "option", "oldPriceQar", "newPriceQar") == [
        (PRODUCT_NAMES, OPTION_NAMES, "1.50", "2.00")
    ]


def test_group_save_records_only_repriced_options(owner_client, branch, option):
    options = [{"nameEn": "Small", "priceDeltaQar": "1.00"}, {"id": option.id, **OPTION_NAMES, "priceDeltaQar": "0"}]

    owner_client.patch(f"/variant-groups/{option.group_id}", {"options": options})

    assert list_values(owner_client, branch, "option", "newPriceQar") == [(OPTION_NAMES, "0.00")]


@pytest.mark.parametrize(
    ("states", "expected_kinds"),
    [([True], []), ([False, False], ["made_unavailable"]), ([False, True], ["made_available", "made_unavailable"])],
)
@pytest.mark.parametrize(("target", "put_state"), [("product", put_availability), ("option", put_option_availability)])
def test_only_changed_availability_is_recorded(
    request, owner_client, branch, target, put_state, states, expected_kinds
):
    for available in states:
        put_state(owner_client, request.getfixturevalue(target), branch, available=available)

    assert list_kinds(owner_client, branch) == expected_kinds


def test_new_end_time_of_unavailability_is_recorded(owner_client, branch, option):
    until = format_instant(timezone.now() + timedelta(hours=1))
    put_option_availability(owner_client, option, branch, available=False)

    put_option_availability(owner_client, option, branch, available=False, unavailableUntil=until)

    assert list_values(owner_client, branch, "option", "until") == [(OPTION_NAMES, until), (OPTION_NAMES, None)]


def test_product_save_records_availability_of_all_branches_once(owner_client, branch, other_branch, product):
    patch_product(owner_client, product, availableBranchIds=[])

    assert list_branch_names(owner_client, branch) == [("made_unavailable", ["Al Sadd", "Lusail"])]
