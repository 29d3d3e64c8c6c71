"""What real uvicorn and Celery processes write."""

import json
from contextlib import contextmanager

import pytest
from django.conf import settings
from django.db import connection

from accounts.tests.factories import PASSWORD, UserFactory
from config.celery import app as celery_app
from config.tests.logged_processes import LogFile, start_logged_server, start_logged_worker
from mail.models import Mail
from orders.tests.factories import OrderFactory
from orders.tests.requests import build_status_body
from testing.clients import create_token
from testing.mail import read_latest_code

pytestmark = pytest.mark.django_db(transaction=True)

PIN = "739184"


@pytest.fixture(scope="module")
def log_file(tmp_path_factory):
    return LogFile(tmp_path_factory.mktemp("logs") / "uvicorn.log")


@pytest.fixture(scope="module")
def server(django_db_setup, log_file):
    with start_logged_server(log_file) as server:
        yield server


@contextmanager
def refuse_writes(table_name):
    """PostgreSQL quotes the whole row in the DETAIL of a check violation."""
    with connection.cursor() as cursor:
        cursor.execute(f"ALTER TABLE {table_name} ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID")
        try:
            yield
        finally:
            cursor.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT refuse_writes")


def wait_for_access_entry(log_file, response):
    return log_file.wait_for_entry(logger="uvicorn.access", requestId=response.headers["X-Request-ID"])


@pytest.fixture
def failed_write(server, branch, staff):
    order = OrderFactory(branch=branch, pickup_pin=PIN)
    body = build_status_body(order, "accepted")
    with refuse_writes("orders_order"):
        return server.request("PATCH", f"/orders/{order.id}/status", token=create_token(staff), json=body)


def test_access_entry_has_request_id_of_response(server, log_file):
    entry = wait_for_access_entry(log_file, server.request("GET", "/me"))

    assert (entry["client"], entry["method"], entry["path"], entry["status"]) == ("127.0.0.1", "GET", "/me", 401)


def test_stream_response_has_request_id(server, log_file):
    assert wait_for_access_entry(log_file, server.request("GET", "/orders/stream"))["path"] == "/orders/stream"


def test_request_id_of_client_is_ignored(server):
    first_id = server.request("GET", "/health").headers["X-Request-ID"]

    response = server.request("GET", "/health", headers={"X-Request-ID": first_id})

    assert response.headers["X-Request-ID"] != first_id


def test_every_line_is_json(server, log_file, failed_write):
    wait_for_access_entry(log_file, failed_write)

    levels = {json.loads(line)["level"] for line in log_file.read_text().splitlines()}

    assert levels >= {"INFO", "ERROR"}


def test_mail_code_is_not_logged(server, log_file, client):
    client.post("/auth/forgot", {"email": UserFactory().email}, content_type="application/json")
    code = read_latest_code()

    response = server.request("GET", f"/reset-password?code={code}")

    assert wait_for_access_entry(log_file, response)["status"] == 200
    assert code not in log_file.read_text()


def test_password_and_session_token_are_not_logged(server, log_file):
    login = server.request("POST", "/auth/login", json={"email": UserFactory().email, "password": PASSWORD})
    token = login.json()["token"]

    wait_for_access_entry(log_file, server.request("GET", "/me", token=token))

    assert PASSWORD not in log_file.read_text()
    assert token not in log_file.read_text()


def test_database_error_is_logged_with_request_id_and_constraint(log_file, failed_write):
    entry = log_file.wait_for_entry(level="ERROR", requestId=failed_write.headers["X-Request-ID"])

    assert entry["exception"] == "IntegrityError, caused by CheckViolation: table=orders_order constraint=refuse_writes"


def test_database_error_does_not_log_row(log_file, failed_write):
    assert wait_for_access_entry(log_file, failed_write)["status"] == 500
    assert "Failing row" not in log_file.read_text()
    assert "Maryam" not in log_file.read_text()


def test_failed_task_is_logged_with_task_id_and_without_row(tmp_path):
    worker_log = LogFile(tmp_path / "celery.log")
    Mail.objects.create(recipient="private@example.com", subject="Reset", text="code", html="code")

    with refuse_writes("mail_mail"), celery_app.connection_for_write(settings.REDIS_URL) as broker:
        task_id = celery_app.send_task("mail.tasks.send_due_mail", connection=broker).id
        with start_logged_worker(worker_log):
            entry = worker_log.wait_for_entry(level="ERROR", requestId=task_id)

    assert entry["exception"].startswith("IntegrityError")
    assert "private@example.com" not in worker_log.read_text()
