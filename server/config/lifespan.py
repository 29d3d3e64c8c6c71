import asyncio
import signal
import threading
from types import FrameType

from common.asgi import Receive, Send
from common.events import wait_for_pending_messages
from common.sse import close_all_streams


async def handle_lifespan(receive: Receive, send: Send) -> None:
    await receive()
    # uvicorn waits for open responses before it sends `lifespan.shutdown`, so streams must end on the signal itself.
    if threading.current_thread() is threading.main_thread():
        _close_streams_on_signal(signal.SIGINT)
        _close_streams_on_signal(signal.SIGTERM)
    await send({"type": "lifespan.startup.complete"})
    await receive()
    # Streams on other processes stay open, and would miss the events of this process's last writes.
    await wait_for_pending_messages()
    await send({"type": "lifespan.shutdown.complete"})


def _close_streams_on_signal(signal_number: signal.Signals) -> None:
    loop = asyncio.get_running_loop()
    server_handler = signal.getsignal(signal_number)
    if not callable(server_handler):
        return

    def handle_signal(received_number: int, frame: FrameType | None) -> None:
        loop.call_soon_threadsafe(close_all_streams)
        server_handler(received_number, frame)

    signal.signal(signal_number, handle_signal)
