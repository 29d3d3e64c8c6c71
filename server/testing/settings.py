"""Settings for pytest and mypy. Only DATABASE_URL and REDIS_URL are taken from the caller's environment."""

import os
import secrets
import tempfile
from pathlib import Path

# Separates concurrent runs. Server processes that a test starts inherit it.
RUN_ID = os.environ.setdefault("TAFADDAL_TEST_RUN_ID", secrets.token_hex(6))

os.environ.setdefault("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    EMAIL_URL="memorymail://",
    MARKETPLACE_API_KEY="test-marketplace-key",
    MEDIA_ROOT=str(Path(tempfile.gettempdir()) / f"tafaddal-test-media-{RUN_ID}"),
    PUBLIC_URL=os.environ.get("TAFADDAL_TEST_PUBLIC_URL", "http://testserver"),
    REDIS_KEY_PREFIX=f"tafaddal-test-{RUN_ID}",
    SECRET_KEY="test-signing-key-of-at-least-32-bytes",
)

from config.settings import *  # noqa: E402, F403
from config.settings import DATABASES  # noqa: E402

DATABASES["default"]["TEST"] = {"NAME": f"test_tafaddal_{RUN_ID}"}

# No worker runs: a test calls the task that it needs.
CELERY_BROKER_URL = "memory://"

STREAM_PING_SECONDS = float(os.environ.get("TAFADDAL_TEST_PING_SECONDS", "15"))
STREAM_LIFETIME_SECONDS = float(os.environ.get("TAFADDAL_TEST_LIFETIME_SECONDS", "300"))
