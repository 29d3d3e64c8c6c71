"""The app's live-update protocol, as in src/api/order-stream.ts, use-live-updates.ts and order-cache.ts."""

import asyncio
import json
import random
from collections.abc import Iterable
from contextlib import suppress
from typing import Any

import httpx

from api_client import ApiClient, build_auth_headers
from receivers import OrderVersion
from restaurants import Restaurant

SILENCE_TIMEOUT_SECONDS = 45
MAX_BACKOFF_SECONDS = 15
CONNECTED_POLL_SECONDS = 60
DISCONNECTED_POLL_SECONDS = 15
OPEN_STATUSES = {"new", "accepted", "preparing", "ready"}


class OrderCache:
    def __init__(self) -> None:
        self.orders: dict[str, OrderVersion] = {}

    def get_open_orders(self) -> set[OrderVersion]:
        return {order for order in self.orders.values() if order.status in OPEN_STATUSES}

    def store_order(self, payload: dict[str, Any]) -> None:
        order = OrderVersion(payload["id"], payload["status"], payload["updatedAt"])
        if order.updated_at >= self.orders.get(order.order_id, order).updated_at:
            self.orders[order.order_id] = order

    def merge_fetched(self, payloads: Iterable[dict[str, Any]], orders_at_start: dict[str, OrderVersion]) -> None:
        """A fetched list replaces the cache, except for the orders that changed while the request was in flight."""
        self.orders = {id: order for id, order in self.orders.items() if order != orders_at_start.get(id)}
        for payload in payloads:
            self.store_order(payload)


class StreamClient:
    def __init__(self, http_client: httpx.AsyncClient, api: ApiClient, server_url: str, restaurant: Restaurant) -> None:
        self._http_client = http_client
        self._api = api
        self._stream_url = f"{server_url}/orders/stream"
        self._tasks = asyncio.TaskGroup()
        self._poll_task: asyncio.Task[None] | None = None
        self._is_live = False
        self._failure_count = 0
        self.restaurant = restaurant
        self.cache = OrderCache()
        # Receives only events and the refetch after `ready`, so it shows whether polling was needed.
        self.cache_without_polling = OrderCache()
        self.connection_count = 0

    async def run(self) -> None:
        async with self._tasks:
            self._restart_polling(DISCONNECTED_POLL_SECONDS)
            while True:
                with suppress(httpx.HTTPError):
                    await self._read_until_reconnect()
                    continue
                await self._handle_failure()

    async def _read_until_reconnect(self) -> None:
        headers = build_auth_headers(self.restaurant.token)
        request = self._http_client.stream("GET", self._stream_url, headers=headers, timeout=SILENCE_TIMEOUT_SECONDS)
        async with request as response:
            lines = (line async for line in response.raise_for_status().aiter_lines() if line)
            async for name_line in lines:
                name = name_line.removeprefix("event: ")
                data = json.loads((await anext(lines)).removeprefix("data: "))
                if name == "reconnect":
                    return
                self._handle_event(name, data)
        raise httpx.ReadError("The stream ended without a reconnect event.")

    def _handle_event(self, name: str, data: Any) -> None:
        if name == "ready":
            self.connection_count += 1
            self._failure_count = 0
            self._set_live(is_live=True)
            self._tasks.create_task(self._refetch_orders(self.cache, self.cache_without_polling))
        elif name in ("order.created", "order.updated"):
            self.cache.store_order(data)
            self.cache_without_polling.store_order(data)

    async def _handle_failure(self) -> None:
        self._set_live(is_live=False)
        self._tasks.create_task(self._refetch_orders(self.cache))
        await asyncio.sleep(min(2**self._failure_count, MAX_BACKOFF_SECONDS) * random.uniform(0.5, 1))
        self._failure_count += 1

    def _set_live(self, *, is_live: bool) -> None:
        if is_live != self._is_live:
            self._is_live = is_live
            self._restart_polling(CONNECTED_POLL_SECONDS if is_live else DISCONNECTED_POLL_SECONDS)

    def _restart_polling(self, interval_seconds: int) -> None:
        if self._poll_task:
            self._poll_task.cancel()
        self._poll_task = self._tasks.create_task(self._poll_orders(interval_seconds))

    async def _poll_orders(self, interval_seconds: int) -> None:
        while True:
            await asyncio.sleep(interval_seconds)
            await self._refetch_orders(self.cache)

    async def _refetch_orders(self, *caches: OrderCache) -> None:
        snapshots = [dict(cache.orders) for cache in caches]
        # The workload leaves fewer open orders in a restaurant than one page holds.
        query = {"state": "open", "limit": 200}
        page = await self._api.fetch_json("GET", "/orders", token=self.restaurant.token, params=query)
        for cache, snapshot in zip(caches, snapshots, strict=True):
            cache.merge_fetched(page["results"], snapshot)
