"""A webhook receiver on loopback."""

import base64
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from standardwebhooks import Webhook

SECRET = "whsec_" + base64.b64encode(b"test-webhook-secret-of-32-bytes!").decode()
SLOW_BODY_BYTE_COUNT = 100


@dataclass
class ReceivedRequest:
    path: str
    headers: dict[str, str]
    body: bytes

    def verify(self):
        return Webhook(SECRET).verify(self.body, self.headers)


class Receiver(ThreadingHTTPServer):
    request_queue_size = 100

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}/webhooks"
        self.requests = []
        self.status_code = 200
        self.seconds_per_body_byte = 0
        # While it is clear, requests are recorded and left unanswered.
        self.responses_enabled = Event()
        self.responses_enabled.set()


class _Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(ReceivedRequest(self.path, dict(self.headers), body))
        self.server.responses_enabled.wait()
        with suppress(ConnectionError):
            self.send_response(self.server.status_code)
            self.send_header("Location", "/redirected")
            self.end_headers()
            for _ in range(SLOW_BODY_BYTE_COUNT if self.server.seconds_per_body_byte else 0):
                self.wfile.write(b".")
                time.sleep(self.server.seconds_per_body_byte)

    def log_message(self, *args):
        pass


@contextmanager
def start_receiver():
    with Receiver() as receiver:
        Thread(target=receiver.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        try:
            yield receiver
        finally:
            receiver.responses_enabled.set()
            receiver.shutdown()
