import asyncio
import contextvars
from collections.abc import Awaitable, Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import Any, TypeVar, cast

from django.conf import settings
from django.core import signals
from django.core.handlers.asgi import ASGIRequest
from django.core.handlers.base import BaseHandler
from django.db import close_old_connections
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

from common.asgi import AsgiMessage, Receive, Scope, Send, read_body, send_error
from common.errors import BodyTooLargeError, MalformedRequestError
from common.events import server_loop

T = TypeVar("T")


class ThreadPoolHandler(BaseHandler):
    """An ASGI application that runs Django's synchronous request cycle on a fixed pool of threads.

    A request switches threads once. Django's ASGIHandler starts a thread for each request and switches for each
    middleware, and WSGI adapters switch for each message. The body is read first, so a slow upload holds no thread.
    """

    def __init__(self) -> None:
        super().__init__()
        self.load_middleware()
        self._executor = ThreadPoolExecutor(settings.REQUEST_THREAD_COUNT, thread_name_prefix="request")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body = await read_body(scope, receive)
            if body is None:
                return
            request = _build_request(scope, body)
        except (BodyTooLargeError, MalformedRequestError) as error:
            await send_error(scope, send, error)
            return
        server_loop.set(asyncio.get_running_loop())
        context = contextvars.copy_context()
        response = await self._run_on_pool(context, self._respond, request)
        if isinstance(response, HttpResponse):
            await send(_build_start_message(response))
            await send({"type": "http.response.body", "body": response.content})
        else:
            await self._send_streamed(context, cast("StreamingHttpResponse", response), receive, send)

    def _run_on_pool(self, context: contextvars.Context, function: Callable[..., T], *args: Any) -> Awaitable[T]:
        return asyncio.get_running_loop().run_in_executor(self._executor, context.run, function, *args)

    def _respond(self, request: ASGIRequest) -> HttpResponseBase:
        signals.request_started.send(sender=type(self), scope=request.scope)
        response = self.get_response(request)
        if response.streaming:
            close_old_connections()
        else:
            # Sends `request_finished`, which returns the database connection to the pool.
            response.close()
        return response

    async def _send_streamed(
        self, context: contextvars.Context, response: StreamingHttpResponse, receive: Receive, send: Send
    ) -> None:
        """Produce each chunk on the pool and send it from the loop, so a stalled client holds no thread.

        Chunks may run on different threads: a body must not keep a cursor or a transaction open across a `yield`.
        """
        chunks = iter(response)
        # The request body has been read, so the only message left is `http.disconnect`.
        disconnection = asyncio.ensure_future(receive())
        try:
            await send(_build_start_message(response))
            while (chunk := await self._run_on_pool(context, _read_chunk, chunks)) is not None:
                if disconnection.done():
                    return
                await send({"type": "http.response.body", "body": chunk, "more_body": True})
            await send({"type": "http.response.body"})
        finally:
            disconnection.cancel()
            # A new context, because after a cancellation `_read_chunk` may still be running in `context`.
            await self._run_on_pool(context.copy(), response.close)


def _read_chunk(chunks: Iterator[bytes]) -> bytes | None:
    try:
        return next(chunks, None)
    finally:
        close_old_connections()


def _build_request(scope: Scope, body: bytes) -> ASGIRequest:
    try:
        request = ASGIRequest(scope, BytesIO(body))
    except (ValueError, LookupError) as error:
        raise MalformedRequestError from error
    # DRF treats a request without Content-Length as empty, and a chunked request has none.
    request.META["CONTENT_LENGTH"] = str(len(body))
    return request


def _build_start_message(response: HttpResponseBase) -> AsgiMessage:
    headers = [(name.lower().encode(), value.encode("latin-1")) for name, value in response.items()]
    headers += [(b"set-cookie", cookie.OutputString().encode()) for cookie in response.cookies.values()]
    return {"type": "http.response.start", "status": response.status_code, "headers": headers}
