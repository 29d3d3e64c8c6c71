"""Starts uvicorn and Celery with their default logging options, and reads what they write."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from testing.servers import STARTUP_TIMEOUT_SECONDS, Server

POLL_INTERVAL_SECONDS = 0.05


@dataclass
class LogFile:
    path: Path

    def read_text(self):
        return self.path.read_text()

    def wait_for_entry(self, **expected_fields):
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            for line in self.read_text().splitlines():
                if line.startswith("{") and line.endswith("}") and expected_fields.items() <= json.loads(line).items():
                    return json.loads(line)
            time.sleep(POLL_INTERVAL_SECONDS)
        raise TimeoutError(f"No entry with {expected_fields} in:\n{self.read_text()}")


@contextmanager
def start_logged_server(log_file):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["uvicorn", "config.asgi:application", f"--fd={listener.fileno()}"]
        with _start_module(arguments, log_file, pass_fds=[listener.fileno()]) as process:
            log_file.wait_for_entry(message="Application startup complete.")
            yield Server(f"http://127.0.0.1:{listener.getsockname()[1]}", process)


def start_logged_worker(log_file):
    arguments = ["celery", "--quiet", "--app=config", f"--broker={settings.REDIS_URL}", "worker", "--pool=solo"]
    return _start_module([*arguments, "--without-mingle", "--without-gossip"], log_file)


@contextmanager
def _start_module(arguments, log_file, pass_fds=()):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "testing.settings",
        "DATABASE_URL": f"{database_url.scheme}://{database_url.netloc}/{connection.settings_dict['NAME']}"
        f"?{database_url.query}",
    }
    with log_file.path.open("w") as output:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=settings.BASE_DIR,
            env=environment,
            stdout=output,
            stderr=output,
            pass_fds=pass_fds,
        )
    try:
        yield process
    finally:
        process.kill()
        process.wait()
