from django.db import models
from django.db.models import Q

from common.outbox import OutboxMessage


class WebhookEvent(OutboxMessage):
    """An undelivered event, deleted on delivery. Every attempt sends the same `id` and `body`."""

    body = models.BinaryField()
    # The time of the last attempt, once the retry period has ended.
    abandoned_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(name="webhook_pending", fields=["next_attempt_at"], condition=Q(abandoned_at=None))]
