import pytest

from marketplace.tests.requests import build_item, post_order
from testing.clients import get_outcome
from workspaces.hours import build_closed_week
from workspaces.tests.factories import BranchFactory
from workspaces.tests.schedules import FRIDAY, build_day, parse_qatar_time


@pytest.fixture
def branch():
    return BranchFactory(hours=build_closed_week() | {FRIDAY: build_day("08:00", "23:00", ("11:00", "13:00"))})


@pytest.fixture
def get_listing_at(branch, marketplace_client, time_machine):
    def get_listing(qatar_time):
        time_machine.move_to(parse_qatar_time(qatar_time).timestamp(), tick=False)
        [listing] = marketplace_client.get("/marketplace/branches").json()
        return listing

    return get_listing


@pytest.mark.parametrize(
    "fields", [{"archived": True}, {"workspace__status": "pending_review"}, {"workspace__status": "suspended"}]
)
def test_invisible_branch_is_not_listed_and_has_no_menu(marketplace_client, fields):
    invisible = BranchFactory(**fields)

    assert marketplace_client.get("/marketplace/branches").json() == []
    assert get_outcome(marketplace_client.get(f"/marketplace/branches/{invisible.id}/menu")) == (404, "not_found")


def test_listing_describes_restaurant(get_listing_at, branch):
    assert get_listing_at("15 09:00")["restaurant"] == {
        "id": str(branch.workspace_id),
        "nameEn": "Bayt Al Machboos",
        "nameAr": "بيت المجبوس",
        "logoUrl": None,
        "bannerUrl": None,
        "phone": "+97444123456",
    }


@pytest.mark.parametrize(
    ("qatar_time", "expected"),
    [
        ("15 09:00", ("open", "2027-01-15T06:15:00.000Z")),
        ("15 10:45", ("open", "2027-01-15T10:00:00.000Z")),
        ("15 12:00", ("closed", "2027-01-15T10:00:00.000Z")),
        ("15 12:50", ("closed", "2027-01-15T10:05:00.000Z")),
        ("15 22:45", ("open", None)),
        ("14 20:00", ("closed", "2027-01-15T05:00:00.000Z")),
        ("14 19:59", ("closed", None)),
    ],
)
def test_earliest_pickup_is_first_open_time_after_preparation(get_listing_at, qatar_time, expected):
    listing = get_listing_at(qatar_time)

    assert (listing["openState"], listing["earliestPickupAt"]) == expected


@pytest.mark.parametrize("qatar_time", ["15 09:00", "15 10:45", "15 12:50", "14 20:00"])
def test_intake_accepts_earliest_pickup(get_listing_at, marketplace_client, branch, product, qatar_time):
    pickup_at = get_listing_at(qatar_time)["earliestPickupAt"]

    assert post_order(marketplace_client, branch, build_item(product), pickupAt=pickup_at).status_code == 201


def test_paused_branch_has_no_pickup(get_listing_at, branch):
    branch.workspace.branches.update(pickup_paused=True)

    listing = get_listing_at("15 09:00")

    assert (listing["openState"], listing["earliestPickupAt"]) == ("paused", None)


def test_list_takes_one_query(marketplace_client, django_assert_num_queries):
    BranchFactory.create_batch(3)

    with django_assert_num_queries(1):
        marketplace_client.get("/marketplace/branches")
