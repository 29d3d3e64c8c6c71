import os
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command

from config import celery_app

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "MEDIA_ROOT",
    "MARKETPLACE_API_KEY",
]


def test_openapi_document_is_current(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", file=generated_path, validate=True, fail_on_warn=True)

    assert generated_path.read_text() == (settings.BASE_DIR / "openapi.yaml").read_text()


def test_no_migration_is_missing(capsys):
    call_command("makemigrations", dry_run=True)

    assert capsys.readouterr().out == "No changes detected\n"


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} <= set(celery_app.tasks)


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_start_up_names_missing_variable(missing_name):
    environment = {name: os.environ[name] for name in REQUIRED_VARIABLES if name != missing_name}

    result = subprocess.run(
        [sys.executable, "-c", "import config.asgi"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )

    assert f"Set the {missing_name} environment variable" in result.stderr
