import secrets

from common.asgi import AsgiMessage, Send
from common.log_format import request_id


def assign_request_id(send: Send) -> Send:
    """Give the current request an id for its log records, and return a `send` that adds it as X-Request-ID.

    A client's own X-Request-ID is ignored, so nobody can write to the log or reuse another request's id.
    """
    new_id = secrets.token_hex(16)
    request_id.set(new_id)

    async def send_with_request_id(message: AsgiMessage) -> None:
        if message["type"] == "http.response.start":
            message = {**message, "headers": [*message["headers"], (b"x-request-id", new_id.encode())]}
        await send(message)

    return send_with_request_id
