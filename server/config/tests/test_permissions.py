"""Calls every route as every kind of actor, and validates each response against openapi.yaml."""

import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import URLResolver, get_resolver

from common.pages import PageView
from config.tests.permission_table import ROWS, create_actor_client
from testing.permissions import ACTORS
from testing.queries import list_writes
from testing.schema import assert_matches_operation

PUBLIC_FILE_ROUTES = {"/media/{name}", "/assets/{name}"}


def list_routes(patterns, prefix="/"):
    """Files and pages are left out: they ignore tokens, so every actor is the same to them."""
    for pattern in patterns:
        route = prefix + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", str(pattern.pattern))
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        elif route not in PUBLIC_FILE_ROUTES and not issubclass(pattern.callback.view_class, PageView):
            yield route, pattern.callback.view_class


def test_table_covers_every_route():
    operations = {
        (method.upper(), route)
        for route, view_class in list_routes(get_resolver().url_patterns)
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(view_class, method)
    }

    assert {(row.method, row.route) for row in ROWS} == operations


@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("row", ROWS, ids=lambda row: f"{row.method} {row.route}")
def test_actor_gets_expected_status(row, actor, branch):
    client = create_actor_client(actor, branch)
    call = row.prepare_call(branch)

    with CaptureQueriesContext(connection) as queries:
        response = getattr(client, row.method.lower())(
            row.route.format(id=call.id), call.data, format=call.format, headers=call.headers
        )

    assert response.status_code == row.expected_statuses[actor]
    assert_matches_operation(response, method=row.method, route=row.route)
    if response.status_code >= 400:
        assert list_writes(queries) == []
