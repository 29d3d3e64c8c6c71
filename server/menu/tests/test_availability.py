from datetime import timedelta

import pytest
from django.utils import timezone

from marketplace.tests.requests import build_item, post_order
from menu.tests.requests import get_error_paths, get_product, patch_product, post_product, put_availability
from testing.clients import get_outcome
from workspaces.tests.factories import BranchFactory


@pytest.fixture
def assert_available_at(owner_client, workspace):
    """Assert the branches of the menu's only product, as the owner sees them."""

    def assert_branches(*branches):
        [product] = owner_client.get(f"/workspaces/{workspace.id}/products").json()
        assert product["availableBranchIds"] == [str(branch.id) for branch in branches]

    return assert_branches


@pytest.fixture
def switch_off(staff_client, product, branch):
    return lambda **fields: put_availability(staff_client, product, branch, available=False, **fields)


def add_hours(hours):
    return timezone.now() + timedelta(hours=hours)


def test_switch_affects_one_branch(switch_off, other_branch, assert_available_at):
    switch_off()

    assert_available_at(other_branch)


def test_product_is_switched_on_again(switch_off, staff_client, product, branch):
    switch_off()

    response = put_availability(staff_client, product, branch, available=True)

    assert response.json()["availableBranchIds"] == [str(branch.id)]


def test_switched_off_product_cannot_be_ordered(switch_off, marketplace_client, branch, product):
    switch_off()

    assert get_outcome(post_order(marketplace_client, branch, build_item(product))) == (422, "product_unavailable")


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 0), (60, 1)])
def test_timed_switch_expires(clock, switch_off, staff_client, product, minutes, expected_count):
    switch_off(unavailableUntil=add_hours(1))

    clock.shift(timedelta(minutes=minutes))

    assert len(get_product(staff_client, product)["availableBranchIds"]) == expected_count


def test_switch_without_end_time_replaces_timed_switch(clock, switch_off, assert_available_at):
    switch_off(unavailableUntil=add_hours(1))
    switch_off()

    clock.shift(timedelta(hours=2))

    assert_available_at()


@pytest.mark.parametrize(("available", "hours"), [(False, -1), (True, 1)])
def test_end_time_needs_future_and_unavailable(staff_client, product, branch, available, hours):
    response = put_availability(staff_client, product, branch, available=available, unavailableUntil=add_hours(hours))

    assert get_error_paths(response) == ["unavailableUntil"]


def test_new_product_is_available_at_its_authors_branches(
    manager_client, category, branch, other_branch, assert_available_at
):
    post_product(manager_client, category)

    assert_available_at(branch)


def test_new_product_takes_the_listed_branches(owner_client, category, other_branch, assert_available_at):
    post_product(owner_client, category, availableBranchIds=[other_branch.id])

    assert_available_at(other_branch)


def test_new_branch_gets_existing_products(owner_client, workspace, category, assert_available_at):
    post_product(owner_client, category, availableBranchIds=[])

    assert_available_at(BranchFactory(workspace=workspace))


def test_save_keeps_a_switch_that_it_does_not_name(
    switch_off, owner_client, product, other_branch, assert_available_at
):
    switch_off()

    patch_product(owner_client, product, availabilityChanges=[{"branchId": other_branch.id, "available": False}])

    assert_available_at()


def test_branch_list_switches_on_and_off(switch_off, owner_client, product, branch, other_branch, assert_available_at):
    switch_off()

    patch_product(owner_client, product, availableBranchIds=[branch.id])

    assert_available_at(branch)


def test_branch_list_covers_only_the_callers_branches(manager_client, product, other_branch, assert_available_at):
    patch_product(manager_client, product, availableBranchIds=[])

    assert_available_at(other_branch)


def test_branch_list_keeps_the_end_time(clock, switch_off, owner_client, product, branch, assert_available_at):
    switch_off(unavailableUntil=add_hours(1))
    patch_product(owner_client, product, availableBranchIds=[])

    clock.shift(timedelta(hours=1))

    assert_available_at(branch)


def test_save_switches_off_after_a_timed_switch_expired(clock, switch_off, owner_client, product, assert_available_at):
    switch_off(unavailableUntil=add_hours(1))
    clock.shift(timedelta(hours=1))

    patch_product(owner_client, product, availableBranchIds=[])

    assert_available_at()


@pytest.mark.parametrize("is_archived", [False, True], ids=["foreign", "archived"])
def test_unknown_branch_is_refused_at_its_path(owner_client, workspace, category, product, is_archived):
    unknown = BranchFactory(workspace=workspace, archived=True) if is_archived else BranchFactory()

    responses = [
        put_availability(owner_client, product, unknown, available=False),
        post_product(owner_client, category, availableBranchIds=[unknown.id]),
        patch_product(owner_client, product, availabilityChanges=[{"branchId": unknown.id, "available": False}]),
    ]

    expected = [["branchId"], ["availableBranchIds.0"], ["availabilityChanges.0.branchId"]]
    assert [get_error_paths(response) for response in responses] == expected
