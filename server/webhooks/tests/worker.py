"""The production worker command, on the test database."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

from django.conf import settings
from django.db import connection
from redis import Redis

TIMEOUT_SECONDS = 60


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate stayed false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)


def delete_broker_keys():
    with Redis.from_url(settings.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{settings.REDIS_KEY_PREFIX}:celery:*"):
            redis.delete(key)


@contextmanager
def start_worker(schedule_path, *, broker_url=None):
    """Run the worker until the block ends, then kill it and its beat process with SIGKILL."""
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "testing.settings",
        "DATABASE_URL": _get_test_database_url(),
        "CELERY_BROKER_URL": broker_url or settings.REDIS_URL,
        "MARKETPLACE_WEBHOOK_URL": settings.MARKETPLACE_WEBHOOK_URL,
        "MARKETPLACE_WEBHOOK_SECRET": settings.MARKETPLACE_WEBHOOK_SECRET,
    }
    command = [sys.executable, "-m", "celery", "-A", "config", "worker", "--beat", f"--schedule={schedule_path}"]
    process = subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment, start_new_session=True)
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        delete_broker_keys()


def _get_test_database_url():
    base_url, separator, query = os.environ["DATABASE_URL"].partition("?")
    return f"{base_url.rpartition('/')[0]}/{connection.settings_dict['NAME']}{separator}{query}"
