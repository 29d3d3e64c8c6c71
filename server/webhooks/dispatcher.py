"""Sends webhooks from a dedicated thread of the Celery worker.

A task would occupy the pool that sends mail for as long as the receiver hangs, and would depend on the broker.
"""

import logging
from contextlib import closing
from threading import Event, Thread

from celery import bootsteps
from django.conf import settings
from django.db import close_old_connections

from webhooks.client import WebhookClient
from webhooks.services import send_webhook_batch

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
ERROR_DELAY_SECONDS = 2


class WebhookDispatcher(Thread):
    def __init__(self, client: WebhookClient) -> None:
        super().__init__(name="webhook-dispatcher", daemon=True)
        self._client = client
        self._stop_requested = Event()

    def run(self) -> None:
        with closing(self._client):
            while not self._stop_requested.is_set():
                try:
                    delay_seconds = 0 if self._send_batch() else POLL_INTERVAL_SECONDS
                except Exception:
                    # The thread must outlive a database outage. The batch was rolled back and is still due.
                    logger.exception("Failed to send a webhook batch")
                    delay_seconds = ERROR_DELAY_SECONDS
                self._stop_requested.wait(delay_seconds)

    def stop(self) -> None:
        """Wait for the current batch, so that a graceful shutdown causes no duplicates."""
        self._stop_requested.set()
        if self.is_alive():
            self.join()

    def _send_batch(self) -> int:
        try:
            return send_webhook_batch(self._client)
        finally:
            close_old_connections()


class WebhookDispatcherStep(bootsteps.StartStopStep):
    """Celery starts and stops the object that `create` returns together with the worker."""

    # `--beat` forks, which must happen before this thread opens database connections.
    requires = ("celery.worker.components:Beat",)

    # Celery's stubs declare no return value.
    def create(self, parent: object) -> WebhookDispatcher | None:  # type: ignore[override]
        if not settings.MARKETPLACE_WEBHOOK_URL:
            return None
        client = WebhookClient(url=settings.MARKETPLACE_WEBHOOK_URL, secret=settings.MARKETPLACE_WEBHOOK_SECRET)
        return WebhookDispatcher(client)
