import pytest

from menu.tests.permissions import ROWS
from menu.tests.requests import build_group, patch_product
from testing.event_log import build_change_event

WRITE_ROWS = {f"{row.method} {row.route}": row for row in ROWS if row.method != "GET"}
CATEGORY_ROWS = {name: row for name, row in WRITE_ROWS.items() if "categories" in name}
PRODUCT_ROWS = {name: row for name, row in WRITE_ROWS.items() if name not in CATEGORY_ROWS}


def send_write(client, row, branch):
    call = row.prepare_call(branch)
    getattr(client, row.method.lower())(row.route.format(id=call.id), call.data)


@pytest.mark.parametrize("row", CATEGORY_ROWS.values(), ids=CATEGORY_ROWS)
def test_category_write_publishes_one_menu_change(event_log, owner_client, branch, row):
    send_write(owner_client, row, branch)

    assert event_log.events == [build_change_event("menu", branch.workspace_id)]


@pytest.mark.parametrize("row", PRODUCT_ROWS.values(), ids=PRODUCT_ROWS)
def test_product_write_publishes_one_change_of_that_product(event_log, owner_client, branch, row):
    send_write(owner_client, row, branch)

    assert event_log.events == [build_change_event("menu", branch.workspace_id, branch.workspace.products.get().id)]


def test_refused_write_publishes_nothing(event_log, owner_client, product):
    patch_product(owner_client, product, priceQar="1", variantGroups=[build_group(max=3)])

    assert event_log.events == []
