"""Drives the ASGI handler with clients that stop reading or disconnect."""

import asyncio
from urllib.parse import urlencode

import pytest

from common.request_handler import ThreadPoolHandler
from reports import order_export
from reports.tests.factories import create_many_orders
from reports.tests.requests import PERIOD
from testing.clients import create_token

ORDER_COUNT = 5
TIMEOUT_SECONDS = 20


class ExportClient:
    def __init__(self, scope):
        self.scope = scope
        self.body = b""
        self.has_rows = asyncio.Event()
        self.incoming = asyncio.Queue()
        self.incoming.put_nowait({"type": "http.request"})

    async def download(self, handler):
        await asyncio.wait_for(handler(self.scope, self.incoming.get, self.send), TIMEOUT_SECONDS)

    async def send(self, message):
        self.body += message.get("body", b"")
        if self.count_rows() > 0:
            self.has_rows.set()
            await self.handle_rows()

    async def handle_rows(self):
        pass

    def count_rows(self):
        return self.body.count(b"\r\n") - 1


class StalledClient(ExportClient):
    async def handle_rows(self):
        await asyncio.Future()


class DisconnectingClient(ExportClient):
    async def handle_rows(self):
        self.incoming.put_nowait({"type": "http.disconnect"})
        await asyncio.sleep(0)


@pytest.fixture
def scope(transactional_db, branch, monkeypatch):
    monkeypatch.setattr(order_export, "BATCH_ROW_COUNT", 1)
    create_many_orders(branch, ORDER_COUNT)
    token = create_token(branch.workspace.owner)
    return {
        "type": "http",
        "method": "GET",
        "path": f"/workspaces/{branch.workspace_id}/orders/export",
        "query_string": urlencode(PERIOD).encode(),
        "headers": [(b"host", b"testserver"), (b"authorization", f"Bearer {token}".encode())],
    }


def test_stalled_clients_hold_no_thread_or_database_connection(scope, settings):
    stalled_clients = [StalledClient(scope) for _ in range(2 * settings.REQUEST_THREAD_COUNT)]
    client = ExportClient(scope)

    async def download_beside_stalled_clients():
        handler = ThreadPoolHandler()
        stalled_downloads = [asyncio.create_task(stalled.download(handler)) for stalled in stalled_clients]
        for stalled in stalled_clients:
            await asyncio.wait_for(stalled.has_rows.wait(), TIMEOUT_SECONDS)
        await client.download(handler)
        for download in stalled_downloads:
            download.cancel()

    asyncio.run(download_beside_stalled_clients())

    assert client.count_rows() == ORDER_COUNT


def test_export_stops_when_client_disconnects(scope):
    client = DisconnectingClient(scope)

    asyncio.run(client.download(ThreadPoolHandler()))

    assert client.count_rows() == 1
