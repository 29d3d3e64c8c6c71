"""The stream runs on the event loop. Every other request runs in Django on a fixed pool of threads.

Django's own ASGI handler would start a thread for each request and switch to it for each middleware.
"""

import asyncio
import os
from typing import cast

from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
wsgi_application = get_wsgi_application()

# These modules import models, which requires the set-up that get_wsgi_application() performs.
from common.asgi import AsgiApplication, BodyLimitMiddleware, Receive, Scope, Send  # noqa: E402
from common.events import server_loop  # noqa: E402
from config.lifespan import handle_lifespan  # noqa: E402
from orders.stream import STREAM_PATH, OrderStreamConsumer  # noqa: E402

threaded_application = WSGIMiddleware(wsgi_application, workers=settings.REQUEST_THREAD_COUNT)  # type: ignore[arg-type]
django_application = BodyLimitMiddleware(cast("AsgiApplication", threaded_application))
stream_application = cast("AsgiApplication", OrderStreamConsumer.as_asgi())


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["type"] == "lifespan":
        await handle_lifespan(receive, send)
    elif scope["type"] == "websocket":
        await send({"type": "websocket.close"})
    elif (scope["method"], scope["path"]) == ("GET", STREAM_PATH):
        await stream_application(scope, receive, send)
    else:
        server_loop.set(asyncio.get_running_loop())
        await django_application(scope, receive, send)
