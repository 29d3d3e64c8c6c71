import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from marketplace.tests.requests import build_item, post_order
from menu.tests.factories import ProductFactory
from orders.events import publish_order_updated
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status, post_delay, verify_pickup
from webhooks.models import WebhookEvent
from webhooks.tests.events import send_batch


def deliver_orders(receiver):
    send_batch()
    return [request.verify()["data"] for request in receiver.requests]


def test_status_change_sends_signed_order(receiver, staff_client, branch):
    order = patch_status(staff_client, OrderFactory(branch=branch), "accepted").json()

    send_batch()

    expected_event = {"type": "order.updated", "timestamp": order["updatedAt"], "data": order}
    assert [request.verify() for request in receiver.requests] == [expected_event]


def test_repeated_intake_sends_one_event(receiver, marketplace_client, branch):
    item = build_item(ProductFactory(workspace=branch.workspace))

    post_order(marketplace_client, branch, item, key="checkout-1")
    post_order(marketplace_client, branch, item, key="checkout-1")

    assert [order["status"] for order in deliver_orders(receiver)] == ["new"]


def test_cancellation_is_sent(receiver, marketplace_client):
    marketplace_client.post(f"/marketplace/orders/{OrderFactory().id}/cancel")

    assert [order["status"] for order in deliver_orders(receiver)] == ["cancelled"]


def test_delay_is_sent(receiver, staff_client, branch):
    response = post_delay(staff_client, OrderFactory(branch=branch, status="accepted"), 10)

    assert deliver_orders(receiver) == [response.json()]


def test_each_event_keeps_the_state_of_its_change(receiver, staff_client, branch):
    order = OrderFactory(branch=branch)
    patch_status(staff_client, order, "accepted")
    order.refresh_from_db()
    patch_status(staff_client, order, "preparing")

    assert sorted(order["status"] for order in deliver_orders(receiver)) == ["accepted", "preparing"]


@pytest.mark.parametrize("field_name", ["pickup_pin", "pickup_token"])
def test_event_holds_no_pickup_secret(receiver, staff_client, branch, field_name):
    order = OrderFactory(branch=branch, status="ready")
    verify_pickup(staff_client, order, pin=order.pickup_pin)

    send_batch()

    assert getattr(order, field_name).encode() not in receiver.requests[0].body


def test_rolled_back_change_is_not_sent(receiver):
    with transaction.atomic():
        publish_order_updated(OrderFactory())
        transaction.set_rollback(True)

    assert deliver_orders(receiver) == []


def test_event_costs_one_query(receiver):
    order = OrderFactory()

    with CaptureQueriesContext(connection) as queries:
        publish_order_updated(order)

    assert len(queries) == 1


def test_no_event_is_stored_without_url(settings, staff_client, branch):
    settings.MARKETPLACE_WEBHOOK_URL = ""

    response = patch_status(staff_client, OrderFactory(branch=branch), "accepted")

    assert (response.status_code, WebhookEvent.objects.count()) == (200, 0)
