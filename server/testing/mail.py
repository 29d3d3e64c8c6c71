import re

from django.core import mail

from mail.tasks import send_due_mail


def deliver_mail():
    """Run the worker's task, and return every message that the test has sent so far."""
    send_due_mail()
    return mail.outbox


def get_html(message):
    return message.alternatives[0].content


def read_latest_code():
    return re.search(r"\?code=(\S+)", deliver_mail()[-1].body)[1]
