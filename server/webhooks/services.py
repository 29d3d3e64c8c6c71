import logging
from datetime import datetime, timedelta
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from common.json import encode_json
from common.outbox import lock_due_messages
from common.time import format_instant
from webhooks.client import WebhookClient
from webhooks.models import WebhookEvent

logger = logging.getLogger(__name__)

# Also the maximum number of concurrent requests from one worker.
BATCH_SIZE = 20
RETRY_PERIOD = timedelta(hours=24)
ABANDONED_RETENTION = timedelta(days=7)


def queue_webhook(*, event_type: str, occurred_at: datetime, data: Any) -> None:
    """Store the event in the current transaction with one INSERT. The dispatcher polls for it, so Redis is not used."""
    if settings.MARKETPLACE_WEBHOOK_URL:
        body = encode_json({"type": event_type, "timestamp": format_instant(occurred_at), "data": data})
        WebhookEvent.objects.create(body=body)


@transaction.atomic
def send_webhook_batch(client: WebhookClient) -> int:
    """Attempt the events that have been due longest, and return their count."""
    events = lock_due_messages(WebhookEvent.objects.filter(abandoned_at=None), limit=BATCH_SIZE)
    delivered_ids = []
    for event, failure_reason in zip(events, client.post_events(events), strict=True):
        if failure_reason is None:
            delivered_ids.append(event.id)
        else:
            _record_failure(event, failure_reason)
    WebhookEvent.objects.filter(id__in=delivered_ids).delete()
    return len(events)


def requeue_abandoned_webhooks() -> int:
    """Start a new retry period for every abandoned event, and return their count."""
    now = timezone.now()
    abandoned_events = WebhookEvent.objects.exclude(abandoned_at=None)
    return abandoned_events.update(abandoned_at=None, attempt_count=0, created_at=now, next_attempt_at=now)


def delete_old_webhooks() -> None:
    # `created_at` also covers events that were never attempted because MARKETPLACE_WEBHOOK_URL was removed.
    WebhookEvent.objects.filter(created_at__lte=timezone.now() - RETRY_PERIOD - ABANDONED_RETENTION).delete()


def _record_failure(event: WebhookEvent, failure_reason: str) -> None:
    now = timezone.now()
    event.schedule_retry()
    logger.warning("Attempt %d to send webhook %s failed: %s", event.attempt_count, event.id, failure_reason)
    if now - event.created_at >= RETRY_PERIOD:
        event.abandoned_at = now
        logger.error("Abandoned webhook %s after %d attempts", event.id, event.attempt_count)
    event.save(update_fields=["attempt_count", "next_attempt_at", "abandoned_at"])
