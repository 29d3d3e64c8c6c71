from datetime import timedelta

import pytest

from menu.tests.requests import get_error_paths, get_product, patch_product, put_availability, put_option_availability
from testing.instants import format_minutes_from_now
from testing.schema import assert_matches_component

SWITCHED_ON = ([], {})


@pytest.fixture
def option(group):
    return group.options.first()


@pytest.fixture
def switch_off(owner_client, option, branch):
    return lambda **fields: put_option_availability(owner_client, option, branch, available=False, **fields)


def get_option_state(product_body):
    option = product_body["variantGroups"][0]["options"][0]
    return option["unavailableBranchIds"], option["unavailableUntil"]


def test_switch_affects_one_option_at_one_branch(switch_off, branch, other_branch):
    options = switch_off().json()["variantGroups"][0]["options"]

    assert [option["unavailableBranchIds"] for option in options] == [[str(branch.id)], []]


def test_timed_switch_states_its_end(switch_off, branch):
    until = format_minutes_from_now(60)

    body = switch_off(unavailableUntil=until).json()

    assert get_option_state(body) == ([str(branch.id)], {str(branch.id): until})
    assert_matches_component(body, "Product")


def test_timed_switch_expires(switch_off, owner_client, product, clock):
    switch_off(unavailableUntil=format_minutes_from_now(60))

    clock.shift(timedelta(minutes=61))

    assert get_option_state(get_product(owner_client, product)) == SWITCHED_ON


def test_indefinite_switch_replaces_timed_switch(switch_off, branch):
    switch_off(unavailableUntil=format_minutes_from_now(60))

    assert get_option_state(switch_off().json()) == ([str(branch.id)], {})


def test_option_can_be_switched_on_again(switch_off, owner_client, option, branch):
    switch_off()

    response = put_option_availability(owner_client, option, branch, available=True)

    assert get_option_state(response.json()) == SWITCHED_ON


def test_end_in_past_is_field_error(switch_off):
    assert get_error_paths(switch_off(unavailableUntil=format_minutes_from_now(-1))) == ["unavailableUntil"]


def test_option_of_deleted_product_is_not_found(switch_off, owner_client, product):
    owner_client.delete(f"/products/{product.id}")

    assert switch_off().status_code == 404


def test_response_omits_unassigned_branches(staff_client, product, option, other_branch):
    option.unavailabilities.create(branch=other_branch)

    assert get_option_state(get_product(staff_client, product)) == SWITCHED_ON


def test_product_save_keeps_switch(switch_off, owner_client, product, branch):
    groups = switch_off().json()["variantGroups"]
    groups[0]["options"][0]["nameEn"] = "Regular"

    response = patch_product(owner_client, product, variantGroups=groups)

    assert get_option_state(response.json()) == ([str(branch.id)], {})


def test_switched_off_option_can_be_deleted(switch_off, owner_client, product):
    switch_off()

    assert patch_product(owner_client, product, variantGroups=[]).json()["variantGroups"] == []


def test_product_states_only_timed_ends(owner_client, product, branch, other_branch):
    until = format_minutes_from_now(60)
    put_availability(owner_client, product, other_branch, available=False)

    response = put_availability(owner_client, product, branch, available=False, unavailableUntil=until)

    assert response.json()["unavailableUntil"] == {str(branch.id): until}
