import pytest

from accounts.tests.factories import UserFactory
from testing.clients import create_user_client


def test_me_returns_profile():
    user = UserFactory(email="noora@example.com", photo="noora.jpg")

    assert create_user_client(user).get("/me").json() == {
        "id": str(user.id),
        "email": "noora@example.com",
        "displayName": "Noora",
        "photoUrl": "http://testserver/media/noora.jpg",
        "locale": "en",
        "emailVerified": True,
    }


def test_update_saves_trimmed_name_and_locale(staff, staff_client):
    staff_client.patch("/me", {"displayName": " نورة ", "locale": "ar"})

    staff.refresh_from_db()
    assert (staff.display_name, staff.locale) == ("نورة", "ar")


def test_update_cannot_verify_email():
    client = create_user_client(UserFactory(email_verified=False))

    client.patch("/me", {"emailVerified": True})

    assert client.get("/me").json()["emailVerified"] is False


@pytest.mark.parametrize("body", [{"displayName": " "}, {"displayName": "a" * 81}, {"locale": "fr"}])
def test_invalid_update_names_field(staff_client, body):
    assert staff_client.patch("/me", body).json()["fields"].keys() == body.keys()
