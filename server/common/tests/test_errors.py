import pytest
from django.db import OperationalError, connection

from testing.clients import get_outcome


def patch_me(client, body):
    return client.patch("/me", body, content_type="application/json")


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b'{"displayName": "\\ud800"}',
        b'{"displayName": "\xff"}',
        b'{"displayName": 1e999}',
        b'{"locale": ' + b"[" * 1000 + b"]" * 1000 + b"}",
        b"[" * 100_000,
    ],
    ids=["truncated", "lone surrogate", "invalid UTF-8", "infinite number", "deep value", "deep document"],
)
def test_unreadable_json_is_refused(staff_client, body):
    assert get_outcome(patch_me(staff_client, body)) == (400, "malformed_request")


@pytest.mark.parametrize("body", [b"null", b"[]", b"7", b'{"displayName": "a\\u0000"}', b'{"displayName": {}}'])
def test_json_of_wrong_shape_is_refused(staff_client, body):
    assert get_outcome(patch_me(staff_client, body)) == (400, "validation_error")


def test_form_body_is_refused(staff_client):
    response = staff_client.patch("/me", {"locale": "ar"}, format="multipart")

    assert get_outcome(response) == (415, "unsupported_media_type")


def test_unknown_route_is_json_404(client):
    assert get_outcome(client.get("/orders/not-a-uuid")) == (404, "not_found")


def test_unsupported_method_is_json_405(client):
    assert get_outcome(client.delete("/health")) == (405, "method_not_allowed")


def test_unknown_host_is_refused(client):
    assert get_outcome(client.get("/health", headers={"Host": "other.example"})) == (400, "malformed_request")


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "Sign in to continue."), ("ar-QA,en;q=0.5", "سجّل الدخول للمتابعة."), ("fr", "Sign in to continue.")],
)
def test_message_follows_accept_language(client, language, expected):
    assert client.get("/me", headers={"Accept-Language": language}).json()["message"] == expected


def test_field_message_follows_accept_language(client):
    response = client.post("/auth/login", {}, content_type="application/json", headers={"Accept-Language": "ar"})

    assert response.json()["fields"]["email"] == ["هذا الحقل مطلوب."]


@pytest.mark.parametrize(
    ("exception", "expected"),
    [(OperationalError(), (503, "service_unavailable")), (RuntimeError(), (500, "server_error"))],
)
def test_server_failure_is_json_5xx(staff_client, exception, expected):
    def raise_exception(*args):
        raise exception

    staff_client.raise_request_exception = False

    with connection.execute_wrapper(raise_exception):
        response = staff_client.get("/me")

    assert get_outcome(response) == expected
