from unittest.mock import ANY

import pytest

from menu.models import VariantOption
from menu.tests.factories import VariantGroupFactory, VariantOptionFactory
from menu.tests.requests import build_group, build_options, get_error_paths, get_product, patch_product, post_product

SWITCHED_ON = {"unavailableBranchIds": [], "unavailableUntil": {}}


@pytest.fixture
def stored_group(owner_client, group):
    return owner_client.get(f"/variant-groups/{group.id}").json()


@pytest.fixture
def save_groups(owner_client, product):
    return lambda *groups: patch_product(owner_client, product, variantGroups=groups)


@pytest.fixture
def patch_group(owner_client, group):
    return lambda **fields: owner_client.patch(f"/variant-groups/{group.id}", fields)


def test_product_is_created_with_its_groups(owner_client, category):
    options = [{"nameEn": "Small"}, {"nameAr": "كبير", "priceDeltaQar": "3"}]

    created = post_product(owner_client, category, variantGroups=[build_group(options=options)]).json()

    assert created["variantGroups"] == [
        {
            "id": ANY,
            "productId": created["id"],
            "nameEn": "Size",
            "nameAr": "",
            "required": True,
            "min": 1,
            "max": 1,
            "options": [
                {"id": ANY, "nameEn": "Small", "nameAr": "", "priceDeltaQar": "0.00", **SWITCHED_ON},
                {"id": ANY, "nameEn": "", "nameAr": "كبير", "priceDeltaQar": "3.00", **SWITCHED_ON},
            ],
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"max": 3}, "max"),
        ({"max": 0}, "max"),
        ({"max": 10**9}, "max"),
        ({"min": 2}, "min"),
        ({"min": 0}, "min"),
        ({"min": -1, "required": False}, "min"),
        ({"nameEn": ""}, "nameEn"),
        ({"options": []}, "options"),
        ({"options": [{"nameEn": "Small"}, {}]}, "options.1.nameEn"),
        ({"options": [None]}, "options.0"),
        ({"options": [{"nameEn": "Small", "priceDeltaQar": "-0.50"}]}, "options.0.priceDeltaQar"),
    ],
)
def test_invalid_group_is_refused_at_its_path(save_groups, fields, expected_path):
    assert get_error_paths(save_groups(build_group(), build_group(**fields))) == [f"variantGroups.1.{expected_path}"]


def test_optional_group_may_have_a_minimum(save_groups):
    assert save_groups(build_group(required=False, min=2, max=2)).status_code == 200


def test_ids_survive_editing_and_reordering(save_groups, stored_group):
    small, large = stored_group["options"]
    options = [large | {"priceDeltaQar": "4.00"}, small | {"nameEn": "Regular", "nameAr": "عادي"}]
    edited = stored_group | {"nameEn": "Cup", "nameAr": "كوب", "required": True, "min": 1, "max": 2, "options": options}

    assert save_groups(build_group(), edited).json()["variantGroups"] == [ANY, edited]


def test_omitted_option_is_deleted(save_groups, stored_group):
    edited = stored_group | {"options": stored_group["options"][1:]}

    assert save_groups(edited).json()["variantGroups"] == [edited]


def test_omitted_group_is_deleted_with_its_options(save_groups, group):
    assert save_groups().json()["variantGroups"] == []
    assert not VariantOption.objects.exists()


def test_group_id_of_another_product_is_refused(save_groups):
    assert get_error_paths(save_groups(build_group(id=VariantGroupFactory().id))) == ["variantGroups.0.id"]


def test_new_product_cannot_take_an_existing_group(owner_client, category, stored_group):
    assert get_error_paths(post_product(owner_client, category, variantGroups=[stored_group])) == ["variantGroups.0.id"]


def test_option_id_of_another_group_is_refused(save_groups, stored_group):
    response = save_groups(stored_group, build_group(options=stored_group["options"]))

    assert get_error_paths(response) == ["variantGroups.1.options.0.id"]


def test_repeated_id_is_refused(save_groups, stored_group):
    assert get_error_paths(save_groups(stored_group, stored_group)) == ["variantGroups.1.id"]


def test_group_update_changes_only_the_sent_fields(patch_group, stored_group):
    assert patch_group(nameEn="Cup", max=2).json() == stored_group | {"nameEn": "Cup", "max": 2}


def test_group_update_replaces_options_and_keeps_sent_ids(patch_group, stored_group):
    large = stored_group["options"][1]

    options = patch_group(options=[large, {"nameEn": "Family"}]).json()["options"]

    assert options == [large, {"id": ANY, "nameEn": "Family", "nameAr": "", "priceDeltaQar": "0.00", **SWITCHED_ON}]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"max": 3}, "max"),
        ({"max": 2, "options": build_options(1)}, "max"),
        ({"min": 2}, "min"),
        ({"required": True}, "min"),
        ({"nameEn": "", "nameAr": ""}, "nameEn"),
    ],
)
def test_group_update_is_checked_with_the_stored_values(patch_group, fields, expected_path):
    assert get_error_paths(patch_group(**fields)) == [expected_path]


def test_group_update_refuses_foreign_option_id(patch_group):
    response = patch_group(options=[{"id": VariantOptionFactory().id, "nameEn": "Large"}])

    assert get_error_paths(response) == ["options.0.id"]


def test_deleted_group_leaves_its_product(owner_client, product, group):
    owner_client.delete(f"/variant-groups/{group.id}")

    assert get_product(owner_client, product)["variantGroups"] == []
