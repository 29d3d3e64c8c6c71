import pytest
from rest_framework.test import APIClient

from accounts.models import MailCode, User
from accounts.tests.requests import EMAIL, register, sign_in
from testing.clients import create_token_client
from testing.mail import deliver_mail, get_html
from testing.races import run_concurrently


def test_registration_signs_in_unverified():
    token = register().json()["token"]

    assert create_token_client(token).get("/me").json()["emailVerified"] is False


def test_email_is_stored_in_lowercase():
    assert register(email=" Noora@Example.COM ").json()["user"]["email"] == EMAIL


def test_password_keeps_its_spaces():
    register(password=" 123456 ")

    assert sign_in(EMAIL, " 123456 ").status_code == 200


def test_taken_address_is_field_error(user):
    assert register(email=EMAIL.upper()).json()["fields"] == {"email": ["An account with this e-mail already exists."]}


@pytest.mark.parametrize(
    "fields",
    [
        {"password": "a" * 7},
        {"password": "a" * 129},
        {"email": "noora"},
        {"email": "noora@example.com\nBcc: other@example.com"},
        {"displayName": " "},
        {"displayName": "a" * 81},
        {"displayName": "a\x00"},
    ],
)
def test_invalid_registration_names_field(fields):
    assert register(**fields).json()["fields"].keys() == fields.keys()


def test_concurrent_registrations_create_one_account(transactional_db):
    responses = run_concurrently(register, register)

    assert sorted(response.status_code for response in responses) == [201, 400]


def test_mail_links_to_verification_page(verification_code):
    [message] = deliver_mail()

    assert message.to == [EMAIL]
    assert f'href="http://testserver/verify-email?code={verification_code}"' in get_html(message)


@pytest.mark.parametrize(("accept_language", "expected_locale"), [("ar-QA", "ar"), ("en-GB", "en"), ("fr", "en")])
def test_account_takes_language_of_request(accept_language, expected_locale):
    register(APIClient(headers={"Accept-Language": accept_language}))

    assert User.objects.get().locale == expected_locale


def test_code_is_not_stored(verification_code):
    assert verification_code not in str(MailCode.objects.values().get())
