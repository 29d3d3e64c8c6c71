import socket

import pytest
from django.db import connection

from mail.models import Mail
from orders.tests.factories import OrderFactory
from orders.tests.requests import patch_status
from webhooks.models import WebhookEvent
from webhooks.services import BATCH_SIZE
from webhooks.tests.events import queue_events
from webhooks.tests.worker import TIMEOUT_SECONDS, delete_broker_keys, start_worker, wait_until

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture
def schedule_path(tmp_path):
    return tmp_path / "celerybeat-schedule"


def wait_for_mail_delivery():
    """Store a mail without publishing its task, and wait until the worker has sent it."""
    mail = Mail.objects.create(recipient="noora@example.com", subject="Hello", text="Hello", html="Hello")
    wait_until(Mail.objects.filter(id=mail.id).exclude(sent_at=None).exists)


def start_hanging_batch(receiver):
    """Wait until the worker is ready, then leave its requests unanswered while more events are due."""
    wait_for_mail_delivery()
    receiver.responses_enabled.clear()
    queue_events(5 * BATCH_SIZE)
    wait_until(lambda: receiver.requests)


def count_failed_events():
    return WebhookEvent.objects.exclude(attempt_count=0).count()


def test_mail_is_sent_before_hanging_requests_time_out(receiver, schedule_path):
    with start_worker(schedule_path):
        start_hanging_batch(receiver)

        wait_for_mail_delivery()

        assert count_failed_events() == 0


def test_status_write_ends_before_hanging_requests_time_out(receiver, schedule_path, staff_client, branch):
    order = OrderFactory(branch=branch)
    receiver.responses_enabled.clear()
    patch_status(staff_client, order, "accepted")
    order.refresh_from_db()
    with start_worker(schedule_path):
        wait_until(lambda: receiver.requests)

        response = patch_status(staff_client, order, "preparing")

        assert (response.status_code, count_failed_events()) == (200, 0)


def test_event_is_resent_after_worker_is_killed_mid_send(receiver, schedule_path):
    receiver.responses_enabled.clear()
    queue_events()
    event_id = str(WebhookEvent.objects.get().id)
    with start_worker(schedule_path):
        wait_until(lambda: receiver.requests)
    receiver.responses_enabled.set()

    with start_worker(schedule_path):
        wait_until(lambda: not WebhookEvent.objects.exists())

    assert [request.headers["webhook-id"] for request in receiver.requests] == [event_id, event_id]


def test_event_is_sent_while_broker_refuses_connections(receiver, schedule_path):
    queue_events()
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))

        with start_worker(schedule_path, broker_url=f"redis://127.0.0.1:{closed_port.getsockname()[1]}/0"):
            wait_until(lambda: not WebhookEvent.objects.exists())

    assert len(receiver.requests) == 1


def test_mail_is_sent_after_broker_loses_its_queue(receiver, schedule_path):
    with start_worker(schedule_path):
        wait_for_mail_delivery()

        delete_broker_keys()
        wait_for_mail_delivery()

    assert Mail.objects.exclude(sent_at=None).count() == 2


def test_dispatcher_survives_database_error(receiver, schedule_path):
    receiver.responses_enabled.clear()
    queue_events()
    with start_worker(schedule_path):
        wait_until(lambda: receiver.requests)
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND state = 'idle in transaction'"
            )

        receiver.responses_enabled.set()
        wait_until(lambda: not WebhookEvent.objects.exists())

    assert len(receiver.requests) == 2


def test_graceful_shutdown_completes_current_batch(receiver, schedule_path):
    receiver.seconds_per_body_byte = 0.05
    with start_worker(schedule_path) as worker:
        wait_for_mail_delivery()
        queue_events()
        wait_until(lambda: receiver.requests)

        worker.terminate()
        worker.wait(TIMEOUT_SECONDS)

    assert WebhookEvent.objects.count() == 0
