from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from marketplace.tests.requests import build_item, build_order_body, post_order
from menu.tests.factories import VariantOptionFactory
from orders.models import Order, OrderStatus
from orders.tests.factories import OrderFactory
from testing.clients import get_outcome
from workspaces.tests.factories import BranchFactory


def test_server_prices_and_snapshots_items(marketplace_client, branch):
    option = VariantOptionFactory(
        group__product__workspace=branch.workspace, group__product__price_qar=Decimal("19.99")
    )
    item = build_item(option.group.product, qty=3, options=[option], note="No onion", unitPriceQar="0.01")

    order = post_order(marketplace_client, branch, item).json()

    assert order["totalQar"] == "64.47"
    assert order["items"] == [
        {
            "productId": str(option.group.product_id),
            "nameSnapshot": {"en": "Chicken machboos", "ar": "مجبوس دجاج"},
            "imageUrl": None,
            "qty": 3,
            "optionIds": [str(option.id)],
            "options": [
                {
                    "id": str(option.id),
                    "groupName": {"en": "Size", "ar": "الحجم"},
                    "name": {"en": "Large", "ar": "كبير"},
                    "priceDeltaQar": "1.50",
                }
            ],
            "unitPriceQar": "21.49",
            "lineTotalQar": "64.47",
            "note": "No onion",
        }
    ]


def test_codes_count_per_branch_from_1001(marketplace_client, branch, product):
    branches = [branch, BranchFactory(workspace=branch.workspace), branch]

    codes = [post_order(marketplace_client, target, build_item(product)).json()["code"] for target in branches]

    assert codes == ["A-1001", "B-1001", "A-1002"]


def test_pickup_defaults_to_preparation_time(marketplace_client, branch, product, time_machine):
    time_machine.move_to(datetime(2027, 1, 14, 9, tzinfo=UTC), tick=False)

    assert post_order(marketplace_client, branch, build_item(product)).json()["pickupAt"] == "2027-01-14T09:15:00.000Z"


def test_returned_pin_completes_pickup(marketplace_client, staff_client, branch, product):
    order = post_order(marketplace_client, branch, build_item(product)).json()
    Order.objects.update(status="ready")

    assert staff_client.post(f"/orders/{order['id']}/verify", {"pin": order["pickupPin"]}).status_code == 200


def test_retry_returns_same_order_and_publishes_once(event_log, marketplace_client, branch, product):
    first, second = (post_order(marketplace_client, branch, build_item(product), key="key") for _ in range(2))

    assert (second.status_code, second.json()) == (201, first.json())
    assert (Order.objects.count(), len(event_log.events)) == (1, 1)


def test_retry_succeeds_after_branch_pauses(marketplace_client, branch, product):
    post_order(marketplace_client, branch, build_item(product), key="key")
    branch.workspace.branches.update(pickup_paused=True)

    assert post_order(marketplace_client, branch, build_item(product), key="key").status_code == 201


def test_key_with_another_body_is_conflict(marketplace_client, branch, product):
    post_order(marketplace_client, branch, build_item(product), key="key")

    response = post_order(marketplace_client, branch, build_item(product, qty=2), key="key")

    assert get_outcome(response) == (409, "idempotency_conflict")


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "k" * 201}])
def test_intake_needs_valid_key(marketplace_client, branch, product, headers):
    body = build_order_body(branch, build_item(product))

    response = marketplace_client.post("/marketplace/orders", body, headers=headers)

    assert list(response.json()["fields"]) == ["Idempotency-Key"]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"qty": 0}, "items.1.qty"),
        ({"qty": 100}, "items.1.qty"),
        ({"qty": 10**30}, "items.1.qty"),
        ({"qty": 1.5}, "items.1.qty"),
        ({"note": "a" * 501}, "items.1.note"),
        ({"note": "\0"}, "items.1.note"),
        ({"optionIds": ["size"]}, "items.1.optionIds.0"),
        ({"optionIds": [str(uuid4())] * 2}, "items.1.optionIds"),
    ],
)
def test_invalid_item_names_field(marketplace_client, branch, product, fields, expected_path):
    body = build_order_body(branch, build_item(product), build_item(product) | fields)

    response = marketplace_client.post("/marketplace/orders", body, headers={"Idempotency-Key": "key"})

    assert list(response.json()["fields"]) == [expected_path]


@pytest.mark.parametrize("item_count", [0, 101])
def test_item_count_is_limited(marketplace_client, branch, product, item_count):
    response = post_order(marketplace_client, branch, *[build_item(product)] * item_count)

    assert list(response.json()["fields"]) == ["items"]


@pytest.mark.parametrize("pickup_at", ["soon", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_unreadable_pickup_time_is_400(marketplace_client, branch, product, pickup_at):
    response = post_order(marketplace_client, branch, build_item(product), pickupAt=pickup_at)

    assert list(response.json()["fields"]) == ["pickupAt"]


def test_new_order_can_be_cancelled(marketplace_client, branch):
    order = OrderFactory(branch=branch)

    marketplace_client.post(f"/marketplace/orders/{order.id}/cancel")

    assert marketplace_client.get(f"/marketplace/orders/{order.id}").json()["status"] == "cancelled"


@pytest.mark.parametrize("status", [status for status in OrderStatus.values if status != "new"])
def test_answered_order_cannot_be_cancelled(marketplace_client, branch, status):
    order = OrderFactory(branch=branch, status=status)

    assert get_outcome(marketplace_client.post(f"/marketplace/orders/{order.id}/cancel")) == (409, "order_changed")


def test_unknown_order_is_404(marketplace_client):
    assert get_outcome(marketplace_client.get(f"/marketplace/orders/{uuid4()}")) == (404, "not_found")
