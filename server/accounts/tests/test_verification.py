from datetime import timedelta

import pytest

from accounts.models import MailCode
from accounts.tasks import clear_expired_codes
from accounts.tests.factories import UserFactory
from accounts.tests.requests import confirm_code, request_reset
from testing.clients import create_user_client, get_outcome
from testing.mail import deliver_mail
from testing.races import run_concurrently

RESEND_PATH = "/auth/verify/resend"


@pytest.fixture
def client(new_user):
    return create_user_client(new_user)


def test_code_verifies_account(client, verification_code):
    confirm_code(verification_code)

    profile = client.get("/me").json()
    assert (profile["emailVerified"], profile["verificationResendAt"]) == (True, None)


def test_code_works_once(verification_code):
    confirm_code(verification_code)

    assert get_outcome(confirm_code(verification_code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23.9, 204), (24, 400)])
def test_code_lasts_24_hours(clock, verification_code, age_hours, expected_status):
    clock.shift(timedelta(hours=age_hours))

    assert confirm_code(verification_code).status_code == expected_status


@pytest.mark.parametrize("code", ["unknown", "رمز", "a" * 10_000], ids=["ascii", "arabic", "long"])
def test_unknown_code_is_refused(code):
    assert get_outcome(confirm_code(code)) == (400, "invalid_code")


def test_cooldown_starts_at_registration(client):
    assert get_outcome(client.post(RESEND_PATH)) == (429, "too_many_requests")


def test_refusal_says_when_to_retry(time_machine):
    time_machine.move_to("2027-01-14 09:00:00+00:00", tick=False)
    client = create_user_client(UserFactory(email_verified=False))
    client.post(RESEND_PATH)
    time_machine.shift(20)

    response = client.post(RESEND_PATH)

    assert (response["Retry-After"], response.json()["retryAt"]) == ("40", "2027-01-14T09:01:00.000Z")


def test_profile_reports_end_of_cooldown(client):
    assert client.post(RESEND_PATH).json()["retryAt"] == client.get("/me").json()["verificationResendAt"]


def test_resend_after_cooldown_sends_another_mail(clock, client):
    clock.shift(60)

    response = client.post(RESEND_PATH)

    assert (response.status_code, len(deliver_mail())) == (202, 2)


def test_earlier_code_survives_resend(clock, client, verification_code):
    clock.shift(60)
    client.post(RESEND_PATH)

    assert confirm_code(verification_code).status_code == 204


def test_get_does_not_start_cooldown():
    client = create_user_client(UserFactory(email_verified=False))

    client.get(RESEND_PATH)

    assert client.post(RESEND_PATH).status_code == 202


def test_verified_account_gets_no_mail(staff_client):
    staff_client.post(RESEND_PATH)

    assert deliver_mail() == []


def test_concurrent_resends_send_one_mail(transactional_db):
    user = UserFactory(email_verified=False)
    first, second = create_user_client(user), create_user_client(user)

    run_concurrently(lambda: first.post(RESEND_PATH), lambda: second.post(RESEND_PATH))

    assert len(deliver_mail()) == 1


def test_periodic_task_clears_only_expired_codes(clock, new_user):
    request_reset(new_user.email)
    clock.shift(timedelta(hours=2))

    clear_expired_codes()

    assert [code.purpose for code in MailCode.objects.all()] == ["verification"]
