"""The stream runs on the event loop. Every other request runs in Django on a pool of threads."""

import os
from typing import cast

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# These modules import models, which requires django.setup().
from common.asgi import AsgiApplication, Receive, Scope, Send  # noqa: E402
from common.request_handler import ThreadPoolHandler  # noqa: E402
from common.request_ids import assign_request_id  # noqa: E402
from config.garbage_collection import tune_garbage_collector  # noqa: E402
from config.lifespan import handle_lifespan  # noqa: E402
from config.log_config import configure_uvicorn_logging  # noqa: E402
from orders.stream import STREAM_PATH, OrderStreamConsumer  # noqa: E402

configure_uvicorn_logging()

django_application = ThreadPoolHandler()
stream_application = cast("AsgiApplication", OrderStreamConsumer.as_asgi())
tune_garbage_collector()


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    if scope["type"] == "lifespan":
        await handle_lifespan(receive, send)
    elif scope["type"] == "websocket":
        await send({"type": "websocket.close"})
    elif (scope["method"], scope["path"]) == ("GET", STREAM_PATH):
        await stream_application(scope, receive, assign_request_id(send))
    else:
        await django_application(scope, receive, assign_request_id(send))
