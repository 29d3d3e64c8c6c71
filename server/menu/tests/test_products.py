from unittest.mock import ANY

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from menu.models import Product
from menu.tests.factories import CategoryFactory
from menu.tests.requests import (
    build_group,
    get_error_paths,
    get_product,
    list_products,
    patch_product,
    post_product,
    put_availability,
)
from uploads.media import get_media_url


@pytest.fixture
def image_url():
    storage_name = f"{'a' * 32}.jpg"
    yield get_media_url(default_storage.save(storage_name, ContentFile(b"jpeg bytes")))
    default_storage.delete(storage_name)


def test_new_product_has_defaults(owner_client, branch, category):
    assert post_product(owner_client, category).json() == {
        "id": ANY,
        "workspaceId": str(category.workspace_id),
        "categoryId": str(category.id),
        "nameEn": "Machboos",
        "nameAr": "",
        "descEn": "",
        "descAr": "",
        "priceQar": "25.50",
        "imageUrl": None,
        "availableBranchIds": [str(branch.id)],
        "dailyLimit": None,
        "soldToday": {},
        "soldOutBranchIds": [],
        "unavailableUntil": {},
        "unorderableBranchIds": [],
        "deleted": False,
        "variantGroups": [],
    }


def test_update_changes_only_the_sent_fields(owner_client, workspace, product, group, image_url):
    changes = {
        "categoryId": str(CategoryFactory(workspace=workspace).id),
        "nameEn": "",
        "descEn": "With rice",
        "descAr": "مع الأرز",
        "priceQar": "0.00",
        "imageUrl": image_url,
        "dailyLimit": 40,
    }
    expected = get_product(owner_client, product) | changes

    assert patch_product(owner_client, product, **changes).json() == expected


@pytest.mark.parametrize("field", ["imageUrl", "dailyLimit"])
def test_null_clears_optional_field(owner_client, product, image_url, field):
    patch_product(owner_client, product, imageUrl=image_url, dailyLimit=5)

    assert patch_product(owner_client, product, **{field: None}).json()[field] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nameEn", " "),
        ("nameAr", "م" * 81),
        ("nameAr", "a\x00"),
        ("descEn", "x" * 501),
        ("priceQar", "-1"),
        ("priceQar", None),
        ("dailyLimit", -1),
        ("dailyLimit", 1.5),
        ("dailyLimit", 2**31),
        ("imageUrl", "https://example.com/photo.jpg"),
        ("categoryId", None),
        ("variantGroups", {}),
    ],
)
def test_invalid_field_is_refused(owner_client, category, field, value):
    assert get_error_paths(post_product(owner_client, category, **{field: value})) == [field]


def test_last_name_cannot_be_cleared(owner_client, product):
    assert get_error_paths(patch_product(owner_client, product, nameEn="", nameAr="")) == ["nameEn"]


def test_product_cannot_be_created_in_foreign_category(owner_client, category):
    assert get_error_paths(post_product(owner_client, category, categoryId=CategoryFactory().id)) == ["categoryId"]


def test_product_cannot_be_moved_to_foreign_category(owner_client, product):
    assert get_error_paths(patch_product(owner_client, product, categoryId=CategoryFactory().id)) == ["categoryId"]


def test_refused_creation_stores_nothing(owner_client, category):
    post_product(owner_client, category, variantGroups=[build_group(), build_group(max=3)])

    assert not Product.objects.exists()


def test_refused_update_changes_nothing(owner_client, product, group):
    expected = get_product(owner_client, product)

    patch_product(owner_client, product, priceQar="1", availableBranchIds=[], variantGroups=[build_group(max=3)])

    assert get_product(owner_client, product) == expected


def test_deleted_product_is_unlisted_but_stored(owner_client, workspace, product):
    owner_client.delete(f"/products/{product.id}")

    assert list_products(owner_client, workspace) == []
    assert Product.objects.get().deleted


def test_deleted_product_is_not_found(owner_client, branch, product, group):
    owner_client.delete(f"/products/{product.id}")

    responses = [
        owner_client.get(f"/products/{product.id}"),
        owner_client.delete(f"/products/{product.id}"),
        owner_client.get(f"/variant-groups/{group.id}"),
        patch_product(owner_client, product, nameEn="Biryani"),
        put_availability(owner_client, product, branch, available=False),
    ]

    assert {response.status_code for response in responses} == {404}
