from uuid import uuid4

import pytest
from django.utils import timezone

from activity.tests.requests import get_activity, list_branch_names, list_kinds
from menu.tests.requests import get_error_paths, patch_product
from team.tests.factories import create_manager
from testing.clients import create_user_client
from workspaces.activity import record_activity
from workspaces.models import ActivityEntry
from workspaces.tests.factories import BranchFactory


def create_entries(*branches, count=1, **fields):
    workspace = branches[0].workspace
    entries = [ActivityEntry(kind="role_changed", member=workspace.owner, **fields) for _ in range(count)]
    branch_ids = [branch.id for branch in branches]
    record_activity(actor=workspace.owner, workspace_id=workspace.id, entries=entries, branch_ids=branch_ids)
    return entries


def list_ids_of_all_pages(client, branch, *, limit):
    page = get_activity(client, branch, limit=limit).json()
    results = page["results"]
    while page["next"]:
        page = get_activity(client, branch, limit=limit, cursor=page["next"]).json()
        results += page["results"]
    return [entry["id"] for entry in results]


@pytest.fixture(params=["owner", "manager"])
def client_of_both_branches(request, branch, other_branch):
    user = branch.workspace.owner if request.param == "owner" else create_manager(branch, other_branch).user
    return create_user_client(user)


def test_pages_have_each_entry_once_newest_first(client_of_both_branches, branch, other_branch):
    entries = [
        *create_entries(branch, count=4),
        *create_entries(branch, other_branch, count=5, created_at=timezone.now()),
        *create_entries(other_branch, count=3),
    ]
    entries.sort(key=lambda entry: (entry.created_at, entry.id), reverse=True)

    assert list_ids_of_all_pages(client_of_both_branches, branch, limit=2) == [str(entry.id) for entry in entries]


@pytest.mark.parametrize("entry_count", [1, 60])
def test_query_count_is_constant(client_of_both_branches, branch, other_branch, entry_count, django_assert_num_queries):
    create_entries(branch, other_branch, count=entry_count)

    with django_assert_num_queries(4):
        get_activity(client_of_both_branches, branch)


def test_manager_gets_no_entry_of_other_branch(manager_client, branch, other_branch):
    create_entries(other_branch)

    assert list_kinds(manager_client, branch) == []


def test_shared_entry_names_only_branches_of_manager(manager_client, branch, other_branch):
    create_entries(branch, other_branch)

    assert list_branch_names(manager_client, branch) == [("role_changed", ["Al Sadd"])]


def test_manager_without_branch_sees_only_prices(owner_client, branch, product):
    client = create_user_client(create_manager(branch).user)
    branch.workspace.memberships.update(branch_ids=[])

    patch_product(owner_client, product, priceQar="27.00", availableBranchIds=[])

    assert list_kinds(client, branch) == ["price_changed"]


def test_owner_gets_no_entry_of_other_workspace(owner_client, branch):
    create_entries(BranchFactory())

    assert list_kinds(owner_client, branch) == []


@pytest.mark.parametrize(
    ("name", "value"),
    [("cursor", "abc"), ("cursor", str(uuid4())), ("limit", 0), ("limit", 201)],
    ids=["malformed cursor", "unknown cursor", "limit 0", "limit 201"],
)
def test_invalid_parameter_is_refused(owner_client, branch, name, value):
    assert get_error_paths(get_activity(owner_client, branch, **{name: value})) == [name]
