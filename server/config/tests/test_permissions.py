"""Calls every route as every kind of actor, and validates each response against openapi.yaml."""

import re
from importlib import import_module

import pytest
from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import URLResolver, get_resolver
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from common.pages import PageView
from testing.clients import create_marketplace_client, create_user_client
from testing.permissions import ACTORS
from testing.schema import assert_matches_operation
from workspaces.tests.factories import BranchFactory, MembershipFactory, WorkspaceFactory

ROWS = [
    row
    for path in sorted(settings.BASE_DIR.glob("*/tests/permissions.py"))
    for row in import_module(f"{path.parts[-3]}.tests.permissions").ROWS
]
PUBLIC_FILE_ROUTES = {"/media/{name}", "/assets/{name}"}


def create_member(branch, **fields):
    return MembershipFactory(workspace=branch.workspace, branch_ids=[branch.id], **fields).user


USER_BUILDERS = {
    "owner": lambda branch: branch.workspace.owner,
    "manager": lambda branch: create_member(branch, role="manager"),
    "staff": create_member,
    "other_branch_manager": lambda branch: create_member(BranchFactory(workspace=branch.workspace), role="manager"),
    "other_branch_staff": lambda branch: create_member(BranchFactory(workspace=branch.workspace)),
    "invited": lambda branch: create_member(branch, status="invited", invite_email="invited@example.com"),
    "removed": lambda branch: create_member(branch, status="removed"),
    "outsider": lambda branch: WorkspaceFactory().owner,
    "unverified": lambda branch: create_member(branch, user=UserFactory(email_verified=False)),
}


def create_actor_client(actor, branch):
    if actor == "anonymous":
        return APIClient()
    if actor == "marketplace":
        return create_marketplace_client()
    return create_user_client(USER_BUILDERS[actor](branch))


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
        assert [query for query in queries if query["sql"].startswith(("INSERT", "UPDATE", "DELETE"))] == []
