"""An SMTP receiver and a webhook receiver. Each keeps what it has received across `stop` and `start`."""

import asyncio
import email
import email.policy
import json
from abc import ABC, abstractmethod
from collections import defaultdict
from contextlib import suppress
from email.message import EmailMessage
from typing import NamedTuple

from standardwebhooks import Webhook, WebhookVerificationError

from network import HOST


class OrderVersion(NamedTuple):
    order_id: str
    status: str
    updated_at: str


class Receiver(ABC):
    def __init__(self, port: int) -> None:
        self.port = port
        self._server: asyncio.Server | None = None
        self._writers: set[asyncio.StreamWriter] = set()

    async def start(self) -> None:
        self._server = await asyncio.start_server(self._handle_connection, HOST, self.port)

    async def stop(self) -> None:
        """Refuse new connections, and reset the open ones."""
        if self._server:
            self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    @abstractmethod
    async def serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None: ...

    async def _handle_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        self._writers.add(writer)
        with suppress(asyncio.IncompleteReadError, ConnectionError):
            await self.serve_connection(reader, writer)
        self._writers.remove(writer)
        writer.close()


class SmtpReceiver(Receiver):
    def __init__(self, port: int) -> None:
        super().__init__(port)
        self.messages_by_recipient: dict[str, list[EmailMessage]] = defaultdict(list)

    async def serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        writer.write(b"220 Ready\r\n")
        while (command := (await reader.readuntil(b"\r\n")).strip().upper()) != b"QUIT":
            if command == b"DATA":
                writer.write(b"354 Continue\r\n")
                message = email.message_from_bytes(await reader.readuntil(b"\r\n.\r\n"), policy=email.policy.default)
                self.messages_by_recipient[str(message["To"])].append(message)
            writer.write(b"250 OK\r\n")
        writer.write(b"221 Closing\r\n")


class WebhookReceiver(Receiver):
    def __init__(self, port: int, secret: str) -> None:
        super().__init__(port)
        self._verifier = Webhook(secret)
        # One entry for each delivery, so a repeated delivery repeats its id.
        self.webhook_ids_by_version: dict[OrderVersion, list[str]] = defaultdict(list)
        self.invalid_signature_count = 0

    async def serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        while await reader.readline():
            headers = email.message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
            self._record_delivery(dict(headers), await reader.readexactly(int(headers["Content-Length"])))
            writer.write(b"HTTP/1.1 204 No Content\r\n\r\n")

    def _record_delivery(self, headers: dict[str, str], body: bytes) -> None:
        try:
            self._verifier.verify(body, headers)
        except WebhookVerificationError:
            self.invalid_signature_count += 1
            return
        order = json.loads(body)["data"]
        version = OrderVersion(order["id"], order["status"], order["updatedAt"])
        self.webhook_ids_by_version[version].append(headers["webhook-id"])
