import asyncio
import random
import socket
from collections.abc import Iterator
from contextlib import suppress

HOST = "127.0.0.1"
# Below the ephemeral range, so no outgoing connection takes the port of a service that is down.
PORT_RANGE = range(20_000, 30_000)


def generate_free_ports() -> Iterator[int]:
    for port in random.sample(PORT_RANGE, len(PORT_RANGE)):
        with suppress(OSError):
            socket.create_server((HOST, port)).close()
            yield port


async def wait_until_listening(port: int) -> None:
    while True:
        with suppress(ConnectionRefusedError):
            _, writer = await asyncio.open_connection(HOST, port)
            writer.close()
            return
        await asyncio.sleep(0.1)
