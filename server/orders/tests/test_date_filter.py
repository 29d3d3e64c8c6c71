import pytest

from orders.tests.factories import OrderFactory
from workspaces.tests.factories import BranchFactory
from workspaces.tests.schedules import parse_qatar_time


def create_done_order(branch, qatar_time):
    created_at, finished_at = parse_qatar_time("01 12:00"), parse_qatar_time(qatar_time)
    return OrderFactory(branch=branch, status="picked_up", created_at=created_at, updated_at=finished_at)


def get_page(client, **query):
    return client.get("/orders", {"state": "done", "date": "2027-01-14", **query}).json()


def list_ids(page):
    return [order["id"] for order in page["results"]]


def test_date_selects_orders_finished_on_that_qatar_date(staff_client, branch):
    times = ["13 23:59:59.999", "14 00:00", "14 23:59:59.999", "15 00:00"]
    _, first, last, _ = (create_done_order(branch, time) for time in times)

    assert list_ids(get_page(staff_client)) == [str(last.id), str(first.id)]


def test_next_page_stays_within_date_across_branches(staff_client, staff, branch):
    other_branch = BranchFactory(workspace=branch.workspace)
    staff.memberships.update(branch_ids=[branch.id, other_branch.id])
    create_done_order(other_branch, "13 12:00")
    morning = create_done_order(other_branch, "14 09:00")
    create_done_order(branch, "14 21:00")

    page = get_page(staff_client, limit=1, cursor=get_page(staff_client, limit=1)["next"])

    assert (list_ids(page), page["next"]) == ([str(morning.id)], None)


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
def test_extreme_date_has_no_orders(staff_client, date):
    assert list_ids(get_page(staff_client, date=date)) == []


@pytest.mark.parametrize("query", [{"date": "2027-02-30"}, {"date": "yesterday"}, {"state": "open"}])
def test_invalid_date_query_is_field_error(staff_client, query):
    assert list(get_page(staff_client, **query)["fields"]) == ["date"]
