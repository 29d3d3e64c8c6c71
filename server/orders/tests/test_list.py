from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from orders.models import OrderStatus
from orders.tests.factories import OrderFactory
from testing.clients import create_user_client
from workspaces.tests.factories import BranchFactory, MembershipFactory

STATE_STATUSES = [("open", "new"), ("done", "cancelled")]


def list_values(client, field_name, **query):
    return [order[field_name] for order in client.get("/orders", query).json()["results"]]


def list_codes(client, **query):
    return list_values(client, "code", **query)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, {"new", "accepted", "preparing", "ready"}),
        ({"state": "done"}, {"picked_up", "rejected", "cancelled", "no_show"}),
    ],
)
def test_state_selects_statuses(branch, staff_client, query, expected):
    for status in OrderStatus.values:
        OrderFactory(branch=branch, status=status)

    assert set(list_values(staff_client, "status", **query)) == expected


def test_open_orders_sort_by_pickup_time(branch, staff_client):
    for minutes in (30, 10, 20):
        OrderFactory(branch=branch, pickup_at=timezone.now() + timedelta(minutes=minutes))

    assert list_codes(staff_client) == ["A-1002", "A-1003", "A-1001"]


def test_done_orders_of_several_branches_sort_newest_first(branch):
    other_branch = BranchFactory(workspace=branch.workspace)
    member = MembershipFactory(workspace=branch.workspace, branch_ids=[branch.id, other_branch.id]).user
    for order_branch, minutes in ((branch, 30), (branch, 10), (other_branch, 20), (other_branch, 40)):
        OrderFactory(branch=order_branch, status="cancelled", updated_at=timezone.now() - timedelta(minutes=minutes))

    assert list_codes(create_user_client(member), state="done", limit=3) == ["A-1002", "B-1001", "A-1001"]


@pytest.mark.parametrize(("state", "status"), STATE_STATUSES)
def test_pages_return_tied_orders_once(branch, staff_client, state, status):
    orders = OrderFactory.create_batch(4, branch=branch, status=status, created_at=timezone.now())

    first = staff_client.get("/orders", {"state": state, "limit": 2}).json()
    second = staff_client.get("/orders", {"state": state, "limit": 2, "cursor": first["next"]}).json()

    assert sorted(order["code"] for order in first["results"] + second["results"]) == [order.code for order in orders]
    assert second["next"] is None


@pytest.mark.parametrize(("state", "status"), STATE_STATUSES)
def test_list_without_ids_covers_only_callers_branches(branch, staff, staff_client, state, status):
    owned_branch = BranchFactory(workspace__owner=staff, code_prefix="Z")
    for order_branch in (branch, owned_branch, BranchFactory(workspace=branch.workspace), BranchFactory()):
        OrderFactory(branch=order_branch, status=status)

    assert sorted(list_codes(staff_client, state=state)) == ["A-1001", "Z-1001"]


@pytest.mark.parametrize(("state", "status"), STATE_STATUSES)
def test_user_without_membership_lists_nothing(branch, state, status):
    OrderFactory(branch=branch, status=status)
    user = MembershipFactory(workspace=branch.workspace, status="removed", branch_ids=[branch.id]).user

    assert list_codes(create_user_client(user), state=state) == []


def test_branch_id_narrows_owners_list(branch, owner_client):
    OrderFactory(branch=branch)
    OrderFactory(branch=BranchFactory(workspace=branch.workspace))

    assert list_codes(owner_client, branchId=branch.id) == ["A-1001"]


def test_branch_outside_given_workspace_is_404(branch, owner_client):
    query = {"workspaceId": BranchFactory().workspace_id, "branchId": branch.id}

    assert owner_client.get("/orders", query).status_code == 404


@pytest.mark.parametrize(("state", "status"), STATE_STATUSES)
@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("A-1002", ["A-1002"]),
        ("a1002", ["A-1002"]),
        ("١٠٠٢", ["A-1002"]),
        ("kha", ["A-1002"]),
        ("B-1002", []),
        ("%", []),
    ],
)
def test_search_matches_code_or_name(branch, staff_client, state, status, search, expected):
    for name in ("Maryam", "Khalid"):
        OrderFactory(branch=branch, status=status, customer_first_name=name)

    assert list_codes(staff_client, state=state, search=search) == expected


@pytest.mark.parametrize(
    "query",
    [
        {"limit": 0},
        {"limit": 201},
        {"cursor": "abc"},
        {"cursor": "م"},
        {"state": "all"},
        {"search": "\0"},
        {"branchId": 1},
    ],
)
def test_invalid_query_names_parameter(staff_client, query):
    assert staff_client.get("/orders", query).json()["fields"].keys() == query.keys()


@pytest.mark.parametrize(("state", "status"), STATE_STATUSES)
@pytest.mark.parametrize("order_count", [1, 50])
def test_list_takes_three_queries(branch, staff_client, django_assert_num_queries, state, status, order_count):
    OrderFactory.create_batch(order_count, branch=branch, status=status)

    with django_assert_num_queries(3):
        assert len(list_codes(staff_client, branchId=branch.id, state=state)) == order_count


def test_summary_counts_qatar_day(branch, time_machine):
    before_midnight, after_midnight = (
        datetime(2027, 1, 14, 20, 59, tzinfo=UTC),
        datetime(2027, 1, 14, 21, 1, tzinfo=UTC),
    )
    time_machine.move_to(after_midnight)
    OrderFactory(branch=branch, status="cancelled", created_at=before_midnight)
    OrderFactory(branch=branch, status="picked_up", created_at=before_midnight, updated_at=after_midnight)
    OrderFactory.create_batch(2, branch=branch, created_at=after_midnight)
    OrderFactory(created_at=after_midnight)

    response = create_user_client(branch.workspace.owner).get("/orders/summary", {"branchId": branch.id})

    assert response.json() == {"todayCount": 2, "doneTodayCount": 1}
