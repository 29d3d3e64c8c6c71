"""Formats each log record as one line of JSON, without the values that a query string or an exception can quote."""

import logging
import traceback
from collections.abc import Iterator
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any, cast

import orjson
import psycopg
import redis
from django.core.exceptions import ImproperlyConfigured

# The id of the HTTP request or the Celery task that is running.
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# The messages of these types describe the infrastructure. Any other message may quote a row or a request body.
SAFE_MESSAGE_TYPES = (
    OSError,
    ImportError,
    ImproperlyConfigured,
    psycopg.OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "requestId": request_id.get(),
            **self.build_fields(record),
        }
        return orjson.dumps(entry).decode()

    def build_fields(self, record: logging.LogRecord) -> dict[str, Any]:
        message = _format_message(record)
        _, error, error_traceback = record.exc_info or (None, None, None)
        if error is None:
            return {"message": message}
        return {
            # Celery and asyncio put the exception's repr in their messages.
            "message": message.replace(repr(error), type(error).__name__),
            "exception": _describe_exception(error),
            "traceback": [
                f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error_traceback)
            ],
        }


class AccessFormatter(JsonFormatter):
    """Formats the records of `uvicorn.access`. The query string is dropped, because it can hold a mail code."""

    def build_fields(self, record: logging.LogRecord) -> dict[str, Any]:
        client, method, target, _, status = cast("tuple[str, str, str, str, int]", record.args)
        return {
            "client": client.rpartition(":")[0],
            "method": method,
            "path": target.partition("?")[0],
            "status": status,
        }


def _format_message(record: logging.LogRecord) -> str:
    message = str(_redact_exception(record.msg))
    if record.args:
        message %= tuple(map(_redact_exception, record.args)) if isinstance(record.args, tuple) else record.args
    # orjson refuses lone surrogates.
    return message.encode(errors="backslashreplace").decode()


def _redact_exception(value: object) -> object:
    return _describe_exception(value) if isinstance(value, BaseException) else value


def _describe_exception(error: BaseException) -> str:
    return ", caused by ".join(_summarize_exception(cause) for cause in _walk_causes(error))


def _walk_causes(error: BaseException) -> Iterator[BaseException]:
    visited_ids = set()
    cause: BaseException | None = error
    while cause is not None and id(cause) not in visited_ids:
        visited_ids.add(id(cause))
        yield cause
        cause = cause.__cause__


def _summarize_exception(error: BaseException) -> str:
    type_name = type(error).__name__
    if isinstance(error, SAFE_MESSAGE_TYPES):
        # PostgreSQL's DETAIL and CONTEXT, which quote values, start on the second line.
        first_line = str(error).partition("\n")[0]
        return f"{type_name}: {first_line}"
    if isinstance(error, psycopg.Error) and error.diag.table_name:
        return f"{type_name}: table={error.diag.table_name} constraint={error.diag.constraint_name}"
    return type_name
