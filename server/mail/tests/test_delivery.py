from datetime import timedelta
from queue import Queue
from smtplib import SMTPServerDisconnected
from threading import Event

import pytest
from django.db import transaction

from common.i18n import Message
from config import celery_app
from mail import services
from mail.content import MailContent
from mail.models import Mail
from mail.tasks import clear_old_mail, send_due_mail
from testing.mail import deliver_mail
from testing.races import run_concurrently

TIMEOUT_SECONDS = 10
TEXT = Message(en="Hello", ar="مرحبًا")
CONTENT = MailContent(TEXT, TEXT, [TEXT], TEXT, "http://testserver/page?code=secret")


def queue_mail(recipient="noora@example.com"):
    services.queue_mail(recipient=recipient, language="en", content=CONTENT)


def attempt_during_smtp_outage():
    def disconnect(*args, **kwargs):
        raise SMTPServerDisconnected

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(services, "send_mail", disconnect)
        send_due_mail()


def test_mail_is_sent_once():
    queue_mail()
    send_due_mail()

    assert len(deliver_mail()) == 1


def test_sent_row_holds_no_code():
    queue_mail()

    send_due_mail()

    assert "secret" not in str(Mail.objects.values().get())


def test_rolled_back_mail_is_not_sent():
    with transaction.atomic():
        queue_mail()
        transaction.set_rollback(True)

    assert deliver_mail() == []


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (2, 1)])
def test_failed_mail_is_retried_after_delay(frozen_clock, elapsed_seconds, expected_count):
    queue_mail()
    frozen_clock.shift(1)
    attempt_during_smtp_outage()

    frozen_clock.shift(elapsed_seconds)

    assert len(deliver_mail()) == expected_count


def test_failing_mail_does_not_block_others():
    queue_mail("invalid\n@example.com")
    queue_mail("noora@example.com")

    assert [message.to for message in deliver_mail()] == [["noora@example.com"]]


def test_concurrent_workers_send_mail_once(transactional_db, mailoutbox):
    queue_mail()

    run_concurrently(send_due_mail, send_due_mail)

    assert len(mailoutbox) == 1


def test_commit_publishes_task_to_configured_broker(transactional_db, monkeypatch):
    task_names = Queue()
    monkeypatch.setattr(celery_app, "send_task", lambda name, **options: task_names.put(name))

    queue_mail()

    assert task_names.get(timeout=TIMEOUT_SECONDS) == send_due_mail.name


def test_unresponsive_broker_does_not_delay_caller(transactional_db, monkeypatch):
    caller_returned = Event()
    wait_results = Queue()
    monkeypatch.setattr(
        celery_app, "send_task", lambda name, **options: wait_results.put(caller_returned.wait(TIMEOUT_SECONDS))
    )

    queue_mail()
    caller_returned.set()

    assert wait_results.get(timeout=TIMEOUT_SECONDS) is True


def test_periodic_task_clears_mail_after_seven_days(clock):
    queue_mail("old@example.com")
    clock.shift(timedelta(days=7))
    queue_mail("recent@example.com")

    clear_old_mail()

    assert Mail.objects.get().recipient == "recent@example.com"
