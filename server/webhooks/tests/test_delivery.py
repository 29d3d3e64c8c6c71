from datetime import timedelta

import pytest
from django.core.management import call_command

from testing.races import run_concurrently
from webhooks import client
from webhooks.models import WebhookEvent
from webhooks.tasks import clear_old_webhooks
from webhooks.tests.events import queue_events, send_batch


def abandon_event(receiver, clock):
    receiver.status_code = 500
    queue_events()
    clock.shift(timedelta(hours=24))
    send_batch()


@pytest.mark.parametrize("status_code", [200, 202, 204])
def test_delivered_event_is_deleted(receiver, status_code):
    receiver.status_code = status_code
    queue_events()

    send_batch()

    assert (len(receiver.requests), WebhookEvent.objects.count()) == (1, 0)


@pytest.mark.parametrize("status_code", [400, 410, 429, 500])
def test_retry_has_same_id_and_body(receiver, clock, status_code):
    receiver.status_code = status_code
    queue_events()
    send_batch()
    clock.shift(2)

    send_batch()

    first, second = receiver.requests
    assert (second.headers["webhook-id"], second.body) == (first.headers["webhook-id"], first.body)


def test_late_attempt_has_valid_signature(receiver, clock):
    queue_events()
    clock.shift(timedelta(hours=23))

    send_batch()

    assert receiver.requests[0].verify()["data"] == {"index": 0}


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 2), (1, 3), (10, 60), (13, 600), (150, 600)])
def test_retry_delay_grows_to_ten_minutes(receiver, frozen_clock, attempt_count, expected_seconds):
    receiver.status_code = 500
    queue_events()
    frozen_clock.shift(1)
    WebhookEvent.objects.update(attempt_count=attempt_count)
    send_batch()

    frozen_clock.shift(expected_seconds - 1)
    early_count = send_batch()
    frozen_clock.shift(1)

    assert (early_count, send_batch()) == (0, 1)


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(hours=23, minutes=59), 1), (timedelta(hours=24), 0)])
def test_retries_end_after_24_hours(receiver, clock, age, expected_count):
    receiver.status_code = 500
    queue_events()
    clock.shift(age)
    send_batch()

    clock.shift(timedelta(hours=1))

    assert send_batch() == expected_count


@pytest.mark.parametrize("status_code", [302, 307])
def test_redirect_is_a_failed_attempt(receiver, status_code):
    receiver.status_code = status_code
    queue_events()

    send_batch()

    assert ([request.path for request in receiver.requests], WebhookEvent.objects.get().attempt_count) == (
        ["/webhooks"],
        1,
    )


def test_refused_connection_is_a_failed_attempt(receiver):
    receiver.shutdown()
    receiver.server_close()
    queue_events()

    send_batch()

    assert WebhookEvent.objects.get().attempt_count == 1


def test_timeout_covers_whole_response(receiver, monkeypatch):
    monkeypatch.setattr(client, "REQUEST_TIMEOUT_SECONDS", 0.5)
    receiver.seconds_per_body_byte = 0.05
    queue_events()

    send_batch()

    assert WebhookEvent.objects.get().attempt_count == 1


def test_concurrent_workers_send_event_once(transactional_db, receiver):
    queue_events()

    run_concurrently(send_batch, send_batch)

    assert len(receiver.requests) == 1


def test_command_requeues_abandoned_event(receiver, clock):
    abandon_event(receiver, clock)

    call_command("requeue_webhooks")

    assert send_batch() == 1


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(6, 1), (7, 0)])
def test_abandoned_event_is_cleared_after_seven_days(receiver, clock, elapsed_days, expected_count):
    abandon_event(receiver, clock)
    clock.shift(timedelta(days=elapsed_days))

    clear_old_webhooks()

    assert WebhookEvent.objects.count() == expected_count
