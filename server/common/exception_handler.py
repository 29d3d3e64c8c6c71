"""Turns every failure into the API's `{code, message}` body."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse
from rest_framework import exceptions

from common import errors
from common.json import encode_json

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> HttpResponse | None:
    """DRF's EXCEPTION_HANDLER. Returning None re-raises `exception`, which ends in `handle_server_error`."""
    match exception:
        case errors.ApiError():
            return build_error_response(exception)
        case exceptions.ValidationError():
            return build_error_response(errors.InvalidInputError(fields=dict(_flatten_errors(exception.detail))))
        case exceptions.APIException():
            return _build_response({"code": exception.default_code, "message": exception.detail}, exception.status_code)
        case OperationalError():
            logger.error("Database operation failed: %s", exception)
            return build_error_response(errors.ServiceUnavailableError())
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(errors.MalformedRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_error_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return build_error_response(errors.ServerError())


def build_error_response(error: errors.ApiError) -> HttpResponse:
    response = _build_response(error.build_body(), error.status_code)
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    if isinstance(error, errors.TooManyRequestsError):
        response["Retry-After"] = error.retry_after_seconds
    return response


def _build_response(body: dict[str, Any], status_code: int) -> HttpResponse:
    return HttpResponse(encode_json(body), status=status_code, content_type="application/json")


def _flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield DRF's nested errors under dotted paths such as `items.0.qty`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_parent_error = key == "non_field_errors" and path
            yield from _flatten_errors(value, path if is_parent_error else (*path, str(key)))
    elif all(isinstance(entry, str) for entry in detail):
        yield ".".join(path), detail
    else:
        for index, entry in enumerate(detail):
            yield from _flatten_errors(entry, (*path, str(index)))
