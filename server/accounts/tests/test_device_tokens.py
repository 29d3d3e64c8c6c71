import pytest

from accounts.models import DeviceToken
from testing.clients import create_user_client

BODY = {"token": "push-token", "platform": "ios"}


def test_repeated_registration_returns_same_token(staff_client):
    first = staff_client.post("/device-tokens", BODY)

    assert staff_client.post("/device-tokens", BODY).json() == first.json()


def test_token_moves_to_latest_account(staff_client, user):
    staff_client.post("/device-tokens", BODY)

    create_user_client(user).post("/device-tokens", BODY)

    assert DeviceToken.objects.get().user == user


def test_user_deletes_own_token(staff_client):
    token_id = staff_client.post("/device-tokens", BODY).json()["id"]

    staff_client.delete(f"/device-tokens/{token_id}")

    assert not DeviceToken.objects.exists()


def test_sign_out_deletes_token(staff_client):
    staff_client.post("/device-tokens", BODY)

    staff_client.post("/auth/logout")

    assert not DeviceToken.objects.exists()


@pytest.mark.parametrize("fields", [{"token": ""}, {"token": "a" * 513}, {"platform": "web"}])
def test_invalid_token_names_field(staff_client, fields):
    assert staff_client.post("/device-tokens", BODY | fields).json()["fields"].keys() == fields.keys()
