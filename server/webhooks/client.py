import asyncio
from collections.abc import Sequence

import httpx
from django.utils import timezone
from standardwebhooks import Webhook

from webhooks.models import WebhookEvent

REQUEST_TIMEOUT_SECONDS = 10


class WebhookClient:
    """Signs and posts events concurrently over persistent connections. Use it from one thread at a time."""

    def __init__(self, *, url: str, secret: str) -> None:
        self._url = httpx.URL(url)
        self._signer = Webhook(secret)
        self._runner = asyncio.Runner(loop_factory=asyncio.new_event_loop)
        self._http_client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, follow_redirects=False, trust_env=False)

    def post_events(self, events: Sequence[WebhookEvent]) -> list[str | None]:
        """Return the failure reason of each event, or None where the receiver answered 2xx."""
        return self._runner.run(self._post_events(events))

    def close(self) -> None:
        self._runner.run(self._http_client.aclose())
        self._runner.close()

    async def _post_events(self, events: Sequence[WebhookEvent]) -> list[str | None]:
        return await asyncio.gather(*(self._post_event(event) for event in events))

    async def _post_event(self, event: WebhookEvent) -> str | None:
        body = bytes(event.body)
        headers = self._build_headers(event_id=str(event.id), body=body)
        try:
            # httpx's own timeout applies to each read, so it never ends a response that arrives byte by byte.
            async with (
                asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
                self._http_client.stream("POST", self._url, content=body, headers=headers) as response,
            ):
                # Reading to the end keeps the connection reusable, and discarding the chunks bounds memory.
                async for _chunk in response.aiter_raw():
                    pass
        except Exception as error:  # noqa: BLE001
            # Whatever the cause, one failure must not roll back the results of the batch.
            return type(error).__name__
        return None if response.is_success else f"HTTP {response.status_code}"

    def _build_headers(self, *, event_id: str, body: bytes) -> dict[str, str]:
        now = timezone.now()
        return {
            "content-type": "application/json",
            "webhook-id": event_id,
            "webhook-timestamp": str(int(now.timestamp())),
            "webhook-signature": self._signer.sign(event_id, now, body),
        }
