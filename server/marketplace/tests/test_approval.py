from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from testing.event_log import build_change_event
from testing.mail import deliver_mail
from workspaces.tests.factories import WorkspaceFactory


def put_status(client, workspace, status):
    return client.put(f"/marketplace/workspaces/{workspace.id}/status", {"status": status})


@pytest.fixture
def workspace():
    return WorkspaceFactory(status="pending_review")


def test_list_filters_by_status(marketplace_client, workspace):
    WorkspaceFactory()

    rows = marketplace_client.get("/marketplace/workspaces?status=pending_review").json()

    assert [(row["id"], row["ownerEmail"]) for row in rows] == [(str(workspace.id), workspace.owner.email)]


def test_list_is_one_query(marketplace_client, django_assert_num_queries):
    WorkspaceFactory.create_batch(5)

    with django_assert_num_queries(1):
        marketplace_client.get("/marketplace/workspaces")


def test_unknown_status_is_field_error(marketplace_client, workspace):
    assert list(put_status(marketplace_client, workspace, "approved").json()["fields"]) == ["status"]


@pytest.mark.parametrize(
    ("locale", "status", "subject"),
    [
        ("en", "active", "Bayt Al Machboos is approved"),
        ("en", "suspended", "Bayt Al Machboos is suspended"),
        ("ar", "active", "تم اعتماد بيت المجبوس"),
    ],
)
def test_owner_gets_mail_in_own_language(marketplace_client, locale, status, subject):
    workspace = WorkspaceFactory(status="pending_review", owner__locale=locale)

    put_status(marketplace_client, workspace, status)

    assert [(message.to, message.subject) for message in deliver_mail()] == [([workspace.owner.email], subject)]


def test_repeated_status_sends_no_mail(marketplace_client, workspace):
    response = put_status(marketplace_client, workspace, "pending_review")

    assert (response.status_code, deliver_mail()) == (200, [])


def test_change_notifies_team(event_log, marketplace_client, workspace):
    put_status(marketplace_client, workspace, "active")

    assert event_log.events == [build_change_event("workspace", workspace.id)]


def test_command_approves_and_mails(workspace):
    call_command("set_workspace_status", str(workspace.id), "active")

    workspace.refresh_from_db()
    assert (workspace.status, len(deliver_mail())) == ("active", 1)


def test_command_names_unknown_workspace():
    workspace_id = str(uuid4())

    with pytest.raises(CommandError, match=workspace_id):
        call_command("set_workspace_status", workspace_id, "active")
