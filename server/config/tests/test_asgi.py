import json

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from accounts.tests.factories import PASSWORD, UserFactory
from testing.clients import get_outcome

JSON_HEADERS = {"Content-Type": "application/json"}


def test_head_health_returns_no_content(servers):
    assert servers[0].request("HEAD", "/health").status_code == 204


def test_oversized_body_is_refused_before_authentication(servers):
    response = servers[0].request("PATCH", "/me", content=b" " * (settings.MAX_REQUEST_BODY_BYTES + 1))

    assert get_outcome(response) == (413, "body_too_large")


def test_oversized_chunked_body_is_refused(servers):
    chunks = iter([b" " * settings.MAX_REQUEST_BODY_BYTES, b" "])

    assert get_outcome(servers[0].request("PATCH", "/me", content=chunks)) == (413, "body_too_large")


def test_chunked_body_reaches_view(servers):
    body = json.dumps({"email": UserFactory().email, "password": PASSWORD}).encode()

    response = servers[0].request("POST", "/auth/login", content=iter([body[:9], body[9:]]), headers=JSON_HEADERS)

    assert response.status_code == 200


def test_streamed_response_arrives_whole(servers):
    content = bytes(range(256)) * 4096
    name = default_storage.save("banner.jpg", ContentFile(content))

    assert servers[0].request("GET", f"/media/{name}").content == content
