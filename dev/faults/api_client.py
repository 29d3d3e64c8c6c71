import asyncio
import itertools
import time
from collections.abc import Sequence
from typing import Any, NamedTuple

import httpx

# The app's request timeout.
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.25


class ServerError(NamedTuple):
    status_code: int
    received_at: float
    duration_seconds: float


def build_auth_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"} if token else {}


class ApiClient:
    """Alternates between the servers, and retries a request until one answers it with a status below 500."""

    def __init__(self, http_client: httpx.AsyncClient, server_urls: Sequence[str]) -> None:
        self._http_client = http_client
        self._server_urls = itertools.cycle(server_urls)
        self.server_errors: list[ServerError] = []
        self.timeout_count = 0

    async def fetch_json(self, method: str, path: str, *, token: str = "", **options: Any) -> Any:
        response = await self.send_request(method, path, token=token, **options)
        response.raise_for_status()
        return response.json() if response.content else None

    async def send_request(
        self, method: str, path: str, *, token: str, headers: dict[str, str] | None = None, **options: Any
    ) -> httpx.Response:
        headers = build_auth_headers(token) | (headers or {})
        while True:
            started_at = time.monotonic()
            try:
                url = next(self._server_urls) + path
                response = await self._http_client.request(method, url, headers=headers, **options)
            except httpx.TimeoutException:
                self.timeout_count += 1
            except httpx.TransportError:
                pass
            else:
                if not response.is_server_error:
                    return response
                received_at = time.monotonic()
                self.server_errors.append(ServerError(response.status_code, received_at, received_at - started_at))
            await asyncio.sleep(RETRY_DELAY_SECONDS)
