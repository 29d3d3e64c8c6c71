from contextlib import closing

from django.conf import settings
from django.utils import timezone

from webhooks.client import WebhookClient
from webhooks.services import queue_webhook, send_webhook_batch


def queue_events(count=1):
    for index in range(count):
        queue_webhook(event_type="order.updated", occurred_at=timezone.now(), data={"index": index})


def create_client():
    return WebhookClient(url=settings.MARKETPLACE_WEBHOOK_URL, secret=settings.MARKETPLACE_WEBHOOK_SECRET)


def send_batch():
    with closing(create_client()) as client:
        return send_webhook_batch(client)
