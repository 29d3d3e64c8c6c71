"""Places and advances orders and sends invites, and records what the API acknowledged."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from http import HTTPStatus
from typing import Any

from api_client import ApiClient
from restaurants import Restaurant

ORDER_COUNT = 1000
ORDERS_PER_INVITE = 10
# The pacing makes the load outlast the fault schedule on any machine.
DURATION_SECONDS = 60
MAX_CONCURRENT_ORDERS = 16

PICKUP = ("accepted", "preparing", "ready", "picked_up")
# The statuses that follow `new`. The first three leave the order open, for the comparison with the stream clients.
STATUS_SEQUENCES = [(), PICKUP[:1], PICKUP[:3], ("rejected",), ("cancelled",), PICKUP, PICKUP, PICKUP, PICKUP]


class Workload:
    def __init__(self, api: ApiClient, marketplace_key: str, restaurants: Sequence[Restaurant]) -> None:
        self._api = api
        self._marketplace_key = marketplace_key
        self._restaurants = restaurants
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_ORDERS)
        self.statuses_by_order_id: dict[str, list[str]] = {}
        self.sold_counts_by_product_id: Counter[str] = Counter()
        self.invited_emails: set[str] = set()
        self.lost_response_count = 0

    async def run(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            for index in range(ORDER_COUNT):
                tasks.create_task(self._drive_order(index))
                if index % ORDERS_PER_INVITE == 0:
                    tasks.create_task(self._send_invite(index // ORDERS_PER_INVITE))
                await asyncio.sleep(DURATION_SECONDS / ORDER_COUNT)

    def _get_restaurant(self, index: int) -> Restaurant:
        return self._restaurants[index % len(self._restaurants)]

    async def _drive_order(self, index: int) -> None:
        restaurant = self._get_restaurant(index)
        quantities = dict.fromkeys(restaurant.product_ids[: 1 + index % len(restaurant.product_ids)], 1 + index % 4)
        items = [{"productId": product_id, "qty": quantity} for product_id, quantity in quantities.items()]
        async with self._semaphore:
            order = await self._api.fetch_json(
                "POST",
                "/marketplace/orders",
                token=self._marketplace_key,
                headers={"Idempotency-Key": f"order-{index}"},
                json={"branchId": restaurant.branch_id, "customerFirstName": "Dana", "items": items},
            )
            self.statuses_by_order_id[order["id"]] = ["new"]
            for status in STATUS_SEQUENCES[index % len(STATUS_SEQUENCES)]:
                order |= await self._change_status(restaurant, order, status)
                self.statuses_by_order_id[order["id"]].append(status)
                if status == "accepted":
                    self.sold_counts_by_product_id.update(quantities)

    async def _change_status(self, restaurant: Restaurant, order: dict[str, Any], status: str) -> Any:
        path, token = f"/orders/{order['id']}", restaurant.token
        if status == "cancelled":
            response = await self._api.send_request("POST", f"/marketplace{path}/cancel", token=self._marketplace_key)
        elif status == "picked_up":
            body = {"pin": order["pickupPin"]}
            response = await self._api.send_request("POST", f"{path}/verify", token=token, json=body)
        else:
            body = {"status": status, "updatedAt": order["updatedAt"]}
            if status == "rejected":
                body["rejectReason"] = "Out of stock"
            response = await self._api.send_request("PATCH", f"{path}/status", token=token, json=body)
        # The retry of a write whose response was lost conflicts with that write.
        if response.status_code == HTTPStatus.CONFLICT and response.json()["order"]["status"] == status:
            self.lost_response_count += 1
            return response.json()["order"]
        return response.raise_for_status().json()

    async def _send_invite(self, index: int) -> None:
        restaurant = self._get_restaurant(index)
        email = f"staff{index}@example.com"
        response = await self._api.send_request(
            "POST",
            f"/workspaces/{restaurant.workspace_id}/invites",
            token=restaurant.token,
            json={"email": email, "role": "staff", "branchIds": [restaurant.branch_id]},
        )
        # A retry after a lost response can be refused as a duplicate. The mail is expected in both cases.
        if response.status_code not in (HTTPStatus.BAD_REQUEST, HTTPStatus.CONFLICT):
            response.raise_for_status()
        self.invited_emails.add(email)
