"""The base of mail and webhooks: rows that commit with the change they report, and that a worker sends later."""

from datetime import timedelta
from typing import TypeVar

from django.db import models
from django.db.models import QuerySet
from django.utils import timezone

from common.models import UuidModel

# The delay after each failed attempt. The last one repeats.
RETRY_DELAYS_SECONDS = (2, 3, 5, 5, 10, 10, 15, 15, 30, 30, 60, 120, 300, 600)


class OutboxMessage(UuidModel):
    created_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def schedule_retry(self) -> None:
        """Count a failed attempt and set `next_attempt_at`. The caller saves the row."""
        delay_index = min(self.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)
        self.attempt_count += 1
        self.next_attempt_at = timezone.now() + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])


MessageT = TypeVar("MessageT", bound=OutboxMessage)


def lock_due_messages(pending_messages: QuerySet[MessageT], *, limit: int) -> list[MessageT]:
    """Lock up to `limit` messages, longest due first.

    Send them in the same transaction: other workers skip the locked rows, and PostgreSQL releases them
    as soon as a killed worker's connection closes.
    """
    due_messages = pending_messages.filter(next_attempt_at__lte=timezone.now()).order_by("next_attempt_at")
    return list(due_messages.select_for_update(skip_locked=True)[:limit])
