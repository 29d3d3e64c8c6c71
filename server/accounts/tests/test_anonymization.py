from accounts.services import anonymize_user
from accounts.tests.requests import EMAIL, register, request_reset, reset_password, sign_in
from mail.models import Mail
from testing.clients import create_user_client, get_outcome
from uploads.tests.images import upload_image


def test_personal_data_is_replaced(user):
    anonymize_user(user)

    user.refresh_from_db()
    assert (user.email, user.display_name) == (f"{user.id.hex}@deleted.invalid", "Deleted account")


def test_sessions_are_revoked(staff, staff_client):
    anonymize_user(staff)

    assert staff_client.get("/me").status_code == 401


def test_password_stops_working(user):
    anonymize_user(user)

    user.refresh_from_db()
    assert get_outcome(sign_in(user.email)) == (400, "invalid_credentials")


def test_codes_stop_working(user, reset_code):
    anonymize_user(user)

    assert get_outcome(reset_password(reset_code)) == (400, "invalid_code")


def test_mail_rows_are_deleted(user):
    request_reset(EMAIL)

    anonymize_user(user)

    assert not Mail.objects.exists()


def test_address_can_register_again(user):
    anonymize_user(user)

    assert register(email=EMAIL).status_code == 201


def test_own_photo_is_deleted(transactional_db, client, staff, staff_client):
    url = upload_image(staff_client).json()["url"]
    staff_client.patch("/me", {"photoUrl": url})

    anonymize_user(staff)

    assert client.get(url).status_code == 404


def test_image_of_another_uploader_is_kept(transactional_db, client, user, staff_client):
    url = upload_image(staff_client).json()["url"]
    create_user_client(user).patch("/me", {"photoUrl": url})

    anonymize_user(user)

    assert client.get(url).status_code == 200
