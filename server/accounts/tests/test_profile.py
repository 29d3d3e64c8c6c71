import pytest

from accounts.tests.factories import UserFactory
from testing.clients import create_user_client
from uploads.tests.images import upload_image


def test_me_returns_profile():
    user = UserFactory(email="noora@example.com", photo="noora.jpg")

    assert create_user_client(user).get("/me").json() == {
        "id": str(user.id),
        "email": "noora@example.com",
        "displayName": "Noora",
        "photoUrl": "http://testserver/media/noora.jpg",
        "locale": "en",
        "emailVerified": True,
        "verificationResendAt": None,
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


def test_uploaded_image_becomes_photo(staff_client):
    url = upload_image(staff_client).json()["url"]

    assert staff_client.patch("/me", {"photoUrl": url}).json()["photoUrl"] == url


@pytest.mark.parametrize(("body", "expected_photo"), [({"photoUrl": None}, ""), ({"locale": "ar"}, "noora.jpg")])
def test_only_null_removes_photo(body, expected_photo):
    user = UserFactory(photo="noora.jpg")

    create_user_client(user).patch("/me", body)

    user.refresh_from_db()
    assert user.photo == expected_photo


@pytest.mark.parametrize(
    "url_template",
    [
        "https://example.com/media/{name}",
        "http://testserver/media/../{name}",
        "http://testserver/media/" + "0" * 32 + ".jpg",
        "{name}",
        "",
    ],
)
def test_url_that_was_not_issued_is_refused(staff_client, url_template):
    name = upload_image(staff_client).json()["url"].rpartition("/")[2]

    response = staff_client.patch("/me", {"photoUrl": url_template.format(name=name)})

    assert response.json()["fields"].keys() == {"photoUrl"}
