from django.db import models
from django.db.models import Q

from common.outbox import OutboxMessage


class Mail(OutboxMessage):
    """One outgoing message. Its bodies can hold a code, so they are erased once it is sent."""

    recipient = models.EmailField(db_index=True)
    subject = models.TextField()
    text = models.TextField()
    html = models.TextField()
    sent_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(name="mail_unsent", fields=["next_attempt_at"], condition=Q(sent_at=None))]
