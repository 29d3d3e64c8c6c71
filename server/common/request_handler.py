import asyncio
import contextvars
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import cast

from django.conf import settings
from django.core import signals
from django.core.handlers.asgi import ASGIRequest
from django.core.handlers.base import BaseHandler
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse

from common.asgi import AsgiMessage, Receive, Scope, Send, read_body, send_error
from common.errors import BodyTooLargeError, MalformedRequestError
from common.events import server_loop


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
        loop = asyncio.get_running_loop()
        server_loop.set(loop)
        context = contextvars.copy_context()
        for message in await loop.run_in_executor(self._executor, context.run, self._respond, request, send, loop):
            await send(message)

    def _respond(self, request: ASGIRequest, send: Send, loop: asyncio.AbstractEventLoop) -> list[AsgiMessage]:
        """Run on a pool thread, and return the messages that remain to be sent."""

        async def send_message(message: AsgiMessage) -> None:
            await send(message)

        signals.request_started.send(sender=type(self), scope=request.scope)
        response = self.get_response(request)
        try:
            if isinstance(response, HttpResponse):
                return [_build_start_message(response), {"type": "http.response.body", "body": response.content}]
            # A streamed body may read from this thread's database connection, so it is consumed here.
            asyncio.run_coroutine_threadsafe(send_message(_build_start_message(response)), loop).result()
            for chunk in cast("StreamingHttpResponse", response):
                message = {"type": "http.response.body", "body": chunk, "more_body": True}
                asyncio.run_coroutine_threadsafe(send_message(message), loop).result()
            return [{"type": "http.response.body"}]
        finally:
            # Sends `request_finished`, which returns the database connection to the pool.
            response.close()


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
