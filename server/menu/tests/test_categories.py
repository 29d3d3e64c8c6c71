import pytest

from menu.tests.factories import CategoryFactory
from menu.tests.requests import get_error_paths, post_category
from testing.clients import get_outcome


def list_names(client, workspace):
    return [category["nameEn"] for category in client.get(f"/workspaces/{workspace.id}/categories").json()]


def put_order(client, workspace, categories):
    return client.put(f"/workspaces/{workspace.id}/categories/order", {"ids": [entry.id for entry in categories]})


def test_new_category_is_listed_last(owner_client, workspace):
    CategoryFactory(workspace=workspace, sort_index=7)

    post_category(owner_client, workspace, nameEn=" Drinks ")

    assert list_names(owner_client, workspace) == ["Mains", "Drinks"]


def test_list_omits_other_workspaces(owner_client, workspace):
    CategoryFactory()

    assert list_names(owner_client, workspace) == []


@pytest.mark.parametrize("name", [" ", "x" * 81])
def test_invalid_name_is_refused(owner_client, workspace, name):
    assert get_error_paths(post_category(owner_client, workspace, nameEn=name)) == ["nameEn"]


def test_rename_keeps_the_other_language(owner_client, category):
    owner_client.patch(f"/categories/{category.id}", {"nameAr": "مشاوي"})

    category.refresh_from_db()
    assert (category.name_en, category.name_ar) == ("Mains", "مشاوي")


def test_last_name_cannot_be_cleared(owner_client, category):
    assert get_error_paths(owner_client.patch(f"/categories/{category.id}", {"nameEn": ""})) == ["nameEn"]


def test_category_with_product_is_not_deleted(owner_client, product):
    assert get_outcome(owner_client.delete(f"/categories/{product.category_id}")) == (409, "category_not_empty")


def test_category_is_deleted_after_its_products(owner_client, workspace, product):
    owner_client.delete(f"/products/{product.id}")

    owner_client.delete(f"/categories/{product.category_id}")

    assert list_names(owner_client, workspace) == []


def test_reorder_is_stored_and_returned(owner_client, workspace):
    first, second, third = (
        CategoryFactory(workspace=workspace, name_en=name, sort_index=index) for index, name in enumerate("ABC")
    )

    response = put_order(owner_client, workspace, [third, first, second])

    assert [(entry["nameEn"], entry["sortIndex"]) for entry in response.json()] == [("C", 0), ("A", 1), ("B", 2)]
    assert list_names(owner_client, workspace) == ["C", "A", "B"]


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 1, 1], [0, 2], [0, 1, 2]])
def test_reorder_needs_exactly_the_current_categories(owner_client, workspace, indexes):
    categories = [*CategoryFactory.create_batch(2, workspace=workspace), CategoryFactory()]

    response = put_order(owner_client, workspace, [categories[index] for index in indexes])

    assert get_outcome(response) == (409, "categories_changed")
