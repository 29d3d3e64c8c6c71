import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from celery import current_app
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from common.outbox import lock_due_messages
from mail.content import MailContent
from mail.models import Mail
from mail.rendering import render_mail

logger = logging.getLogger(__name__)

RETENTION = timedelta(days=7)

# Publishing blocks while the broker is unreachable, so it stays off the request's thread.
_publisher = ThreadPoolExecutor(1, thread_name_prefix="mail-publisher")


def queue_mail(*, recipient: str, language: str, content: MailContent) -> None:
    """Store the mail in the current transaction. A Celery worker sends it after the commit."""
    subject, text, html = render_mail(content, language=language)
    Mail.objects.create(recipient=recipient, subject=subject, text=text, html=html)
    transaction.on_commit(lambda: _publisher.submit(_publish_send_task))


@transaction.atomic
def send_next_mail() -> bool:
    """Attempt the mail that has been due longest, and return False if none is due."""
    due_mail = lock_due_messages(Mail.objects.filter(sent_at=None), limit=1)
    if not due_mail:
        return False
    mail = due_mail[0]
    try:
        send_mail(mail.subject, mail.text, from_email=None, recipient_list=[mail.recipient], html_message=mail.html)
    except Exception as error:  # noqa: BLE001
        # Whatever the cause, one failing mail must not block those behind it.
        mail.schedule_retry()
        logger.warning("Attempt %d to send mail %s failed: %s", mail.attempt_count, mail.id, type(error).__name__)
    else:
        mail.sent_at = timezone.now()
        mail.text = mail.html = ""
    mail.save()
    return True


def delete_old_mail() -> None:
    Mail.objects.filter(created_at__lte=timezone.now() - RETENTION).delete()


def delete_recipient_mail(*, recipient: str) -> None:
    # Waiting for the lock of a mail that is being sent would tie the caller to the SMTP server.
    unlocked_mail = Mail.objects.filter(recipient=recipient).select_for_update(skip_locked=True)
    Mail.objects.filter(id__in=list(unlocked_mail.values_list("id", flat=True))).delete()


def _publish_send_task() -> None:
    try:
        current_app.send_task("mail.tasks.send_due_mail", retry=False)
    except Exception:
        # The periodic run of the same task sends the mail.
        logger.exception("Failed to publish the task that sends mail")
