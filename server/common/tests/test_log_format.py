import json
import logging

import psycopg

from common.log_format import JsonFormatter


def format_record(message, *args, error=None):
    exc_info = (type(error), error, error.__traceback__) if error else None
    return json.loads(JsonFormatter().format(logging.LogRecord("test", logging.ERROR, "", 0, message, args, exc_info)))


def test_exception_message_is_dropped():
    assert format_record("Failed", error=ValueError("739184"))["exception"] == "ValueError"


def test_exception_argument_is_reduced_to_its_type():
    assert format_record("Failed: %s", ValueError("739184"))["message"] == "Failed: ValueError"


def test_exception_repr_is_removed_from_message():
    error = ValueError("739184")

    assert format_record(f"Task raised {error!r}", error=error)["message"] == "Task raised ValueError"


def test_operational_error_keeps_only_its_first_line():
    error = psycopg.OperationalError("deadlock detected\nDETAIL: 739184")

    assert format_record("%s", error)["message"] == "OperationalError: deadlock detected"


def test_lone_surrogate_is_escaped():
    assert format_record("Path %s", "\ud800")["message"] == "Path \\ud800"
