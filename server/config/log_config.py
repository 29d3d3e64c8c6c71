"""Makes Django, uvicorn and Celery write the same JSON lines."""

import logging
import logging.config
from typing import Any

from celery import signals

from common.log_format import AccessFormatter, JsonFormatter, request_id

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The access log already records 4xx responses.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}


def configure_uvicorn_logging() -> None:
    """Replace only the formatters, so that `--log-level` and `--no-access-log` keep their effect."""
    for logger_name, formatter in (("uvicorn", JsonFormatter()), ("uvicorn.access", AccessFormatter())):
        for handler in logging.getLogger(logger_name).handlers:
            handler.setFormatter(formatter)
    logging.captureWarnings(capture=True)


@signals.setup_logging.connect
def configure_celery_logging(loglevel: int, **kwargs: Any) -> None:
    """Celery installs its own handlers unless this signal has a receiver."""
    logging.config.dictConfig(LOG_CONFIG)
    logging.getLogger("celery").setLevel(loglevel)


@signals.task_prerun.connect
def set_task_request_id(task_id: str, **kwargs: Any) -> None:
    request_id.set(task_id)


@signals.task_postrun.connect
def clear_task_request_id(**kwargs: Any) -> None:
    request_id.set(None)
