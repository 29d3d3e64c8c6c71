from datetime import timedelta

import pytest
from django.contrib.auth import authenticate

from accounts import services
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.requests import EMAIL, NEW_PASSWORD, request_reset, reset_password, sign_in
from testing.clients import create_user_client, get_outcome
from testing.mail import deliver_mail, read_latest_code
from testing.races import run_concurrently


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_response_does_not_reveal_account(user, email):
    response = request_reset(email)

    assert (response.status_code, response.content) == (202, b"")


def test_unknown_address_gets_no_mail():
    request_reset("unknown@example.com")

    assert deliver_mail() == []


def test_mail_uses_language_of_recipient():
    request_reset(UserFactory(locale="ar").email.upper())

    assert deliver_mail()[0].subject == "إعادة تعيين كلمة المرور في تفضّل للشركاء"


def test_reset_replaces_password(reset_code):
    reset_password(reset_code)

    assert (sign_in(EMAIL, NEW_PASSWORD).status_code, sign_in(EMAIL, PASSWORD).status_code) == (200, 400)


def test_reset_revokes_sessions(user, reset_code):
    client = create_user_client(user)

    reset_password(reset_code)

    assert client.get("/me").status_code == 401


def test_reset_verifies_address(new_user):
    request_reset(EMAIL)

    reset_password(read_latest_code())

    assert sign_in(EMAIL, NEW_PASSWORD).json()["user"]["emailVerified"] is True


def test_reset_invalidates_other_codes(reset_code):
    request_reset(EMAIL)

    reset_password(read_latest_code())

    assert get_outcome(reset_password(reset_code)) == (400, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 204), (60, 400)])
def test_code_lasts_one_hour(clock, reset_code, age_minutes, expected_status):
    clock.shift(timedelta(minutes=age_minutes))

    assert reset_password(reset_code).status_code == expected_status


def test_short_password_leaves_code_unused(reset_code):
    assert reset_password(reset_code, "short").json()["fields"].keys() == {"password"}
    assert reset_password(reset_code).status_code == 204


def test_verification_code_cannot_reset_password(verification_code):
    assert get_outcome(reset_password(verification_code)) == (400, "invalid_code")


def test_concurrent_resets_use_code_once(transactional_db, reset_code):
    responses = run_concurrently(lambda: reset_password(reset_code), lambda: reset_password(reset_code))

    assert sorted(response.status_code for response in responses) == [204, 400]


def test_sign_in_fails_when_reset_commits_during_password_check(reset_code, monkeypatch):
    def authenticate_then_reset(**credentials):
        user = authenticate(**credentials)
        reset_password(reset_code)
        return user

    monkeypatch.setattr(services, "authenticate", authenticate_then_reset)

    assert get_outcome(sign_in(EMAIL)) == (400, "invalid_credentials")
