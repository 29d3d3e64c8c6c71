"""The production application, with CORS headers on the responses that bypass Django's middleware.

Those are the order stream and the 413 for an oversized body. Django answers their preflight requests.
"""

from common.asgi import AsgiMessage, Receive, Scope, Send
from config.asgi import application as production_application
from dev_settings import CORS_EXPOSE_HEADERS

ALLOW_ORIGIN_HEADER = b"access-control-allow-origin"
CORS_HEADERS = [
    (ALLOW_ORIGIN_HEADER, b"*"),
    (b"access-control-expose-headers", ", ".join(CORS_EXPOSE_HEADERS).encode()),
]


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    async def send_with_cors(message: AsgiMessage) -> None:
        if message["type"] == "http.response.start" and ALLOW_ORIGIN_HEADER not in dict(message["headers"]):
            message = {**message, "headers": [*message["headers"], *CORS_HEADERS]}
        await send(message)

    await production_application(scope, receive, send_with_cors)
