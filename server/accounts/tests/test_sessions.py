from datetime import timedelta

import jwt
import pytest

from accounts.models import Session
from accounts.tasks import clear_expired_sessions
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.requests import sign_in
from testing.clients import create_token, create_token_client, create_user_client, get_outcome


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_sign_in_returns_working_token():
    user = UserFactory()

    session = sign_in(user.email).json()

    assert create_token_client(session["token"]).get("/me").json() == session["user"]


def test_email_is_case_insensitive():
    UserFactory(email="noora@example.com")

    assert sign_in(" Noora@Example.COM ").status_code == 200


def test_unverified_account_can_sign_in():
    assert sign_in(UserFactory(email_verified=False).email).json()["user"]["emailVerified"] is False


def test_unverified_account_is_told_to_verify():
    client = create_user_client(UserFactory(email_verified=False))

    assert get_outcome(client.get("/workspaces")) == (403, "email_not_verified")


@pytest.mark.parametrize(("email", "password"), [("noora@example.com", "wrong"), ("unknown@example.com", PASSWORD)])
def test_wrong_credentials_are_400(email, password):
    UserFactory(email="noora@example.com")

    assert get_outcome(sign_in(email, password)) == (400, "invalid_credentials")


def test_password_is_hashed_with_argon2():
    assert UserFactory().password.startswith("argon2$argon2id$")


def test_token_lasts_30_days():
    claims = read_claims(create_token(UserFactory()))

    assert claims["exp"] - claims["iat"] == timedelta(days=30).total_seconds()


def test_expired_token_is_401(staff_client, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert get_outcome(staff_client.get("/me")) == (401, "not_authenticated")


def test_token_signed_with_another_key_is_401(staff):
    token = jwt.encode(read_claims(create_token(staff)), "another-signing-key-of-at-least-32-bytes")

    assert create_token_client(token).get("/me").status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic abc"])
def test_malformed_authorization_is_401(client, header):
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_refreshed_token_outlives_first_token(staff_client, clock):
    clock.shift(timedelta(days=20))
    token = staff_client.post("/auth/refresh").json()["token"]

    clock.shift(timedelta(days=20))

    assert create_token_client(token).get("/me").status_code == 200


def test_previous_token_expires_although_session_was_extended(staff_client, clock):
    clock.shift(timedelta(days=20))
    staff_client.post("/auth/refresh")

    clock.shift(timedelta(days=11))

    assert staff_client.get("/me").status_code == 401


def test_refresh_keeps_previous_token_valid(staff_client):
    staff_client.post("/auth/refresh")

    assert staff_client.get("/me").status_code == 200


def test_sign_out_revokes_every_token_of_session(staff_client):
    refreshed_client = create_token_client(staff_client.post("/auth/refresh").json()["token"])

    refreshed_client.post("/auth/logout")

    assert [client.get("/me").status_code for client in (staff_client, refreshed_client)] == [401, 401]


def test_sign_out_keeps_other_sessions(staff, staff_client):
    create_user_client(staff).post("/auth/logout")

    assert staff_client.get("/me").status_code == 200


def test_periodic_task_clears_only_expired_sessions(staff, clock):
    create_token(staff)
    clock.shift(timedelta(days=31))
    current_token = create_token(staff)

    clear_expired_sessions()

    assert [str(session.id) for session in Session.objects.all()] == [read_claims(current_token)["sid"]]
