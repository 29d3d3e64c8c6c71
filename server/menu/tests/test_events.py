import pytest

from menu.tests.permissions import ROWS
from menu.tests.requests import build_group, patch_product

WRITE_ROWS = {f"{row.method} {row.route}": row for row in ROWS if row.method != "GET"}


@pytest.mark.parametrize("row", WRITE_ROWS.values(), ids=WRITE_ROWS)
def test_write_publishes_one_menu_change(event_log, owner_client, branch, row):
    call = row.prepare_call(branch)

    getattr(owner_client, row.method.lower())(row.route.format(id=call.id), call.data)

    assert event_log.events == [("resource.changed", {"resource": "menu", "workspaceId": str(branch.workspace_id)})]


def test_refused_write_publishes_nothing(event_log, owner_client, product):
    patch_product(owner_client, product, priceQar="1", variantGroups=[build_group(max=3)])

    assert event_log.events == []
