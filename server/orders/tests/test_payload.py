from datetime import UTC, datetime

import pytest

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import VariantOptionFactory
from orders.models import Order
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from testing.schema import assert_matches_component

NOTE = 'بدون بصل\n"imageUrl": "/note'


@pytest.fixture
def option(branch):
    return VariantOptionFactory(group__product__workspace=branch.workspace, group__product__image="machboos.jpg")


@pytest.fixture
def order(branch, option, marketplace_client):
    item = build_item(option.group.product, options=[option], note=NOTE)
    post_order(marketplace_client, branch, item, paymentStatus="paid")
    return Order.objects.get()


def test_list_matches_schema(staff_client, order):
    page = staff_client.get("/orders").json()

    assert len(page["results"]) == 1
    assert_matches_component(page, "OrderPage")


def test_list_and_detail_are_identical(staff_client, order):
    assert staff_client.get("/orders").json()["results"] == [staff_client.get(f"/orders/{order.id}").json()]


def test_image_url_follows_current_public_url(staff_client, order, settings):
    settings.PUBLIC_URL = "https://partner.example"

    [item] = staff_client.get("/orders").json()["results"][0]["items"]

    assert (item["imageUrl"], item["note"]) == ("https://partner.example/media/machboos.jpg", NOTE)


def test_menu_changes_leave_order_unchanged(staff_client, option, order):
    expected = staff_client.get(f"/orders/{order.id}").json()

    order.workspace.products.update(name_en="Renamed", price_qar=99, deleted=True)
    option.delete()

    assert staff_client.get(f"/orders/{order.id}").json() == expected


def test_whole_second_keeps_milliseconds(branch, staff_client):
    OrderFactory(branch=branch, updated_at=datetime(2027, 1, 14, 20, 59, tzinfo=UTC))

    assert staff_client.get("/orders").json()["results"][0]["updatedAt"] == "2027-01-14T20:59:00.000Z"


def test_history_lists_changes_with_actor(staff_client, order):
    accepted = patch_status(staff_client, order, "accepted").json()

    history = staff_client.get(f"/orders/{order.id}/history").json()

    assert [(entry["status"], entry["actorName"], entry["createdAt"]) for entry in history] == [
        ("new", None, accepted["createdAt"]),
        ("accepted", "Noora", accepted["updatedAt"]),
    ]
