from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from accounts.tests.requests import EMAIL, NEW_PASSWORD, register, request_reset, reset_password, sign_in
from testing.clients import get_outcome
from testing.races import run_concurrently

REFUSED = (429, "too_many_requests")


@pytest.fixture(autouse=True)
def _use_fast_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher", *settings.PASSWORD_HASHERS]


def fail_sign_ins(email, count):
    return [sign_in(email, "wrong").status_code for _ in range(count)]


def test_one_address_registers_60_accounts_an_hour():
    statuses = [register(email=f"staff{index}@example.com").status_code for index in range(61)]

    assert statuses == [201] * 60 + [429]


def test_forwarded_header_does_not_bypass_limit(settings):
    settings.RATE_LIMITS = {"registration_per_ip": (1, timedelta(hours=1))}
    register(email="first@example.com")

    assert get_outcome(register(APIClient(headers={"X-Forwarded-For": "192.0.2.1"}))) == REFUSED


def test_ten_failures_block_correct_password(user):
    fail_sign_ins(EMAIL.upper(), 10)

    assert get_outcome(sign_in(EMAIL)) == REFUSED


def test_failures_do_not_block_colleague():
    fail_sign_ins(EMAIL, 11)

    assert sign_in(UserFactory().email).status_code == 200


def test_successful_sign_in_clears_failures(user):
    fail_sign_ins(EMAIL, 9)

    sign_in(EMAIL)

    assert fail_sign_ins(EMAIL, 2) == [400, 400]


def test_password_reset_clears_failures(reset_code):
    fail_sign_ins(EMAIL, 10)

    reset_password(reset_code)

    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_concurrent_failures_are_counted_exactly(transactional_db):
    fail_sign_ins(EMAIL, 8)

    responses = run_concurrently(*[lambda: sign_in(EMAIL, "wrong")] * 4)

    assert Counter(response.status_code for response in responses) == {400: 2, 429: 2}


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_address_gets_five_reset_requests_an_hour(user, email):
    assert [request_reset(email).status_code for _ in range(6)] == [202] * 5 + [429]


def test_one_ip_address_requests_60_resets_an_hour():
    statuses = [request_reset(f"staff{index}@example.com").status_code for index in range(61)]

    assert statuses == [202] * 60 + [429]


def test_processes_share_limit(servers):
    body = {"email": f"{uuid4().hex}@example.com"}

    statuses = [server.request("POST", "/auth/forgot", json=body).status_code for server in servers * 3]

    assert statuses == [202] * 5 + [429]
