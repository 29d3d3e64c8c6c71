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

_FRAMING_HEADERS = (b"content-length", b"transfer-encoding")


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


class BodyLimitMiddleware:
    """Reads the whole body on the event loop, and answers 413 beyond MAX_REQUEST_BODY_BYTES.

    A slow upload therefore occupies no request thread.
    """

    def __init__(self, application: AsgiApplication) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body = await _read_body(scope, receive)
        except BodyTooLargeError as error:
            await send_error(scope, send, error)
            return
        if body is None:
            return

        async def receive_body() -> AsgiMessage:
            return {"type": "http.request", "body": body}

        # WSGI reads only Content-Length bytes, and a chunked request has no such header.
        headers = [header for header in scope["headers"] if header[0] not in _FRAMING_HEADERS]
        headers.append((b"content-length", b"%d" % len(body)))
        await self.application({**scope, "headers": headers}, receive_body, send)


async def _read_body(scope: Scope, receive: Receive) -> bytes | None:
    """Return None if the client disconnects first."""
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
