from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.models import UuidModel


class Mail(UuidModel):
    """One outgoing message. Its bodies can hold a code, so they are erased once it is sent."""

    recipient = models.EmailField(db_index=True)
    subject = models.TextField()
    text = models.TextField()
    html = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(name="mail_unsent", fields=["next_attempt_at"], condition=Q(sent_at=None))]
