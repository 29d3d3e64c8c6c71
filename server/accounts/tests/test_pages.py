import pytest

from accounts.tests.requests import EMAIL, NEW_PASSWORD, confirm_code, register, reset_password, sign_in
from testing.mail import read_latest_code


def test_opening_verification_link_changes_nothing(client, verification_code):
    client.get(f"/verify-email?code={verification_code}")

    assert sign_in(EMAIL).json()["user"]["emailVerified"] is False
    assert confirm_code(verification_code).status_code == 204


def test_verification_form_verifies_account(client, verification_code):
    response = client.post("/verify-email", {"code": verification_code})

    assert "E-mail verified" in response.text
    assert sign_in(EMAIL).json()["user"]["emailVerified"] is True


def test_opening_reset_link_leaves_code_unused(client, reset_code):
    client.get(f"/reset-password?code={reset_code}")

    assert reset_password(reset_code).status_code == 204


def test_reset_form_changes_password(client, reset_code):
    client.post("/reset-password", {"code": reset_code, "password": NEW_PASSWORD})

    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_short_password_shows_error_in_form(client, reset_code):
    response = client.post("/reset-password", {"code": reset_code, "password": "short"})

    assert response.status_code == 400
    assert "Use 8 to 128 characters." in response.text


@pytest.mark.parametrize(("page", "fixture"), [("verify-email", "verification_code"), ("reset-password", "reset_code")])
def test_page_offers_deep_link(client, request, page, fixture):
    code = request.getfixturevalue(fixture)

    assert f'href="tafaddal-partner://{page}?code={code}"' in client.get(f"/{page}?code={code}").text


@pytest.mark.parametrize("method", ["get", "post"])
@pytest.mark.parametrize("path", ["/verify-email", "/reset-password"])
@pytest.mark.parametrize("data", [{}, {"code": "unknown"}, {"code": "\x00"}])
def test_invalid_code_is_explained(client, method, path, data):
    response = getattr(client, method)(path, data)

    assert response.status_code == 400
    assert "This link has expired or was used" in response.text


@pytest.mark.parametrize(
    ("accept_language", "query", "expected_attributes"),
    [
        ("ar", "", 'lang="ar" dir="rtl"'),
        ("ar", "lang=en", 'lang="en" dir="ltr"'),
        ("en", "lang=fr", 'lang="en" dir="ltr"'),
    ],
)
def test_lang_parameter_overrides_browser_language(client, accept_language, query, expected_attributes):
    response = client.get(f"/verify-email?{query}", headers={"Accept-Language": accept_language})

    assert f"<html {expected_attributes}>" in response.text


def test_language_switch_keeps_code(client):
    assert 'href="?code=abc&amp;lang=ar"' in client.get("/verify-email?code=abc").text


def test_markup_in_address_stays_text(client):
    register(email='"<b>noora</b>"@example.com')

    assert "&lt;b&gt;noora&lt;/b&gt;" in client.get(f"/verify-email?code={read_latest_code()}").text


def test_page_keeps_code_out_of_caches_and_referrers(client):
    response = client.get("/reset-password")

    assert (response["Cache-Control"], response["Referrer-Policy"]) == ("no-store", "no-referrer")
