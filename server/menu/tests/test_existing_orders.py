import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.requests import build_options


@pytest.fixture
def option(group):
    return group.options.first()


@pytest.fixture
def order(marketplace_client, owner_client, branch, product, option):
    order_id = post_order(marketplace_client, branch, build_item(product, qty=2, options=[option])).json()["id"]
    return owner_client.get(f"/orders/{order_id}").json()


MENU_WRITES = {
    "edit product": lambda client, option: client.patch(
        f"/products/{option.group.product_id}", {"nameEn": "Biryani", "nameAr": "برياني", "priceQar": "99.00"}
    ),
    "delete product": lambda client, option: client.delete(f"/products/{option.group.product_id}"),
    "edit option": lambda client, option: client.patch(
        f"/variant-groups/{option.group_id}",
        {"nameEn": "Cup", "options": [{"id": option.id, "nameEn": "Tiny", "priceDeltaQar": "9.00"}]},
    ),
    "delete option": lambda client, option: client.patch(
        f"/variant-groups/{option.group_id}", {"options": build_options(1)}
    ),
    "delete group": lambda client, option: client.delete(f"/variant-groups/{option.group_id}"),
}


@pytest.mark.parametrize("write_menu", MENU_WRITES.values(), ids=MENU_WRITES)
def test_menu_write_leaves_order_unchanged(owner_client, order, option, write_menu):
    assert write_menu(owner_client, option).status_code in (200, 204)

    assert owner_client.get(f"/orders/{order['id']}").json() == order


def test_order_of_deleted_product_can_be_accepted(owner_client, order, product):
    owner_client.delete(f"/products/{product.id}")
    owner_client.delete(f"/categories/{product.category_id}")

    body = {"status": "accepted", "updatedAt": order["updatedAt"]}
    assert owner_client.patch(f"/orders/{order['id']}/status", body).json()["status"] == "accepted"
