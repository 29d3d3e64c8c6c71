"""Real server processes on loopback, and a client for their event stream."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection

from testing.event_log import parse_event

STARTUP_TIMEOUT_SECONDS = 60
RESPONSE_TIMEOUT_SECONDS = 10


@dataclass
class Server:
    url: str
    process: subprocess.Popen

    def request(self, method, path, *, token=None, headers=None, timeout=RESPONSE_TIMEOUT_SECONDS, **options):
        headers = {**_build_auth_headers(token), **(headers or {})}
        return httpx.request(method, self.url + path, headers=headers, timeout=timeout, trust_env=False, **options)

    @contextmanager
    def open_stream(self, token):
        """Yield an iterator over the events that follow `ready`."""
        headers = _build_auth_headers(token)
        url = f"{self.url}/orders/stream"
        with httpx.stream("GET", url, headers=headers, timeout=RESPONSE_TIMEOUT_SECONDS, trust_env=False) as response:
            assert response.status_code == 200
            events = _read_events(response)
            assert next(events) == ("ready", {})
            yield events


@contextmanager
def start_server(**environment_overrides):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    query = f"?{database_url.query}" if database_url.query else ""
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "testing.settings",
        "DATABASE_URL": f"{database_url.scheme}://{database_url.netloc}/{connection.settings_dict['NAME']}{query}",
        **environment_overrides,
    }
    # The test binds the port, so no other process can take it before the server starts.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--fd={descriptor}", "--no-access-log"]
        process = subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment, pass_fds=[descriptor])
        server = Server(f"http://127.0.0.1:{listener.getsockname()[1]}", process)
    try:
        assert server.request("GET", "/health", timeout=STARTUP_TIMEOUT_SECONDS).status_code == 204
        yield server
    finally:
        process.kill()
        process.wait()


def _build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"} if token else {}


def _read_events(response):
    lines = (line for line in response.iter_lines() if line)
    for name_line in lines:
        yield parse_event(name_line, next(lines))
