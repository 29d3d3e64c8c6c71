"""ASGI helpers for the code that runs outside Django's request cycle."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.http import HttpRequest
from django.utils import translation

from common.errors import ApiError, BodyTooLargeError
from common.exception_handler import build_error_response

Scope = Mapping[str, Any]
AsgiMessage = Mapping[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[Any], Awaitable[None]]
AsgiApplication = Callable[[Scope, Receive, Send], Awaitable[None]]


def get_header(scope: Scope, name: bytes) -> str:
    return next((value.decode("latin-1") for key, value in scope["headers"] if key == name), "")


async def send_error(scope: Scope, send: Send, error: ApiError) -> None:
    request = HttpRequest()
    request.META["HTTP_ACCEPT_LANGUAGE"] = get_header(scope, b"accept-language")
    with translation.override(translation.get_language_from_request(request)):
        response = build_error_response(error)
    headers = [(name.lower().encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})


async def read_body(scope: Scope, receive: Receive) -> bytes | None:
    """Return None if the client disconnects first. Raise as soon as the body exceeds MAX_REQUEST_BODY_BYTES."""
    if int(get_header(scope, b"content-length") or 0) > settings.MAX_REQUEST_BODY_BYTES:
        raise BodyTooLargeError
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] == "http.disconnect":
            return None
        body += message.get("body", b"")
        if len(body) > settings.MAX_REQUEST_BODY_BYTES:
            raise BodyTooLargeError
        if not message.get("more_body"):
            return bytes(body)
