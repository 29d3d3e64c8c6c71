from functools import partial

import pytest

from accounts.tests.factories import UserFactory
from testing.clients import create_user_client, get_outcome
from testing.races import run_concurrently


def post_workspace(client, **fields):
    return client.post("/workspaces", {"nameEn": "Sidra", "phone": "44123456", **fields})


@pytest.fixture
def user_client():
    return create_user_client(UserFactory())


def test_new_workspace_is_pending_and_owned_by_caller(user_client):
    post_workspace(user_client, status="active")

    [workspace] = user_client.get("/workspaces").json()
    assert (workspace["status"], workspace["role"]) == ("pending_review", "owner")


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("4412 3456", "+97444123456"),
        ("+974 5512-3456", "+97455123456"),
        ("0097433123456", "+97433123456"),
        ("٥٥١٢٣٤٥٦", "+97455123456"),
        ("۵۵۱۲۳۴۵۶", "+97455123456"),
        ("\u202a+974 4412 3456\u202c", "+97444123456"),
    ],
)
def test_phone_is_stored_as_e164(user_client, phone, expected):
    assert post_workspace(user_client, phone=phone).json()["phone"] == expected


@pytest.mark.parametrize(
    "phone", ["", "phone", "4412345", "12345678", "+971501234567", "44123456 x12", "4" * 999, None]
)
def test_invalid_phone_is_field_error(user_client, phone):
    assert list(post_workspace(user_client, phone=phone).json()["fields"]) == ["phone"]


def test_one_trimmed_name_is_enough(user_client):
    workspace = post_workspace(user_client, nameEn="", nameAr=" سدرة ").json()

    assert (workspace["nameEn"], workspace["nameAr"]) == ("", "سدرة")


@pytest.mark.parametrize("name", ["  ", "a" * 81, "a\x00b"])
def test_invalid_name_is_field_error(user_client, name):
    assert list(post_workspace(user_client, nameEn=name).json()["fields"]) == ["nameEn"]


def test_foreign_image_url_is_field_error(user_client):
    assert list(post_workspace(user_client, logoUrl="https://example.com/logo.jpg").json()["fields"]) == ["logoUrl"]


@pytest.mark.django_db(transaction=True)
def test_parallel_creation_gives_one_workspace():
    user = UserFactory()

    responses = run_concurrently(*(partial(post_workspace, create_user_client(user)) for _ in range(2)))

    assert {get_outcome(response) for response in responses} == {(201, None), (409, "already_owner")}


def test_edit_changes_only_given_fields(owner_client, branch):
    branch.workspace.logo = branch.workspace.banner = "image.jpg"
    branch.workspace.save()
    path = f"/workspaces/{branch.workspace_id}"
    original = owner_client.get(path).json()

    owner_client.patch(path, {"nameEn": "", "logoUrl": None, "status": "suspended"})

    assert owner_client.get(path).json() == original | {"nameEn": "", "logoUrl": None}


def test_edit_cannot_clear_last_name(owner_client, branch):
    owner_client.patch(f"/workspaces/{branch.workspace_id}", {"nameAr": ""})

    response = owner_client.patch(f"/workspaces/{branch.workspace_id}", {"nameEn": ""})

    assert list(response.json()["fields"]) == ["nameEn"]


def test_edit_notifies_team(event_log, owner_client, branch):
    owner_client.patch(f"/workspaces/{branch.workspace_id}", {"phone": "55123456"})

    assert [event.data["resource"] for event in event_log.events] == ["workspace"]
