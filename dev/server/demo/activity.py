"""Recent activity that leads to the demo restaurant's present state."""

from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from accounts.models import User
from demo.catalog import UNAVAILABLE_OPTION
from menu.models import VariantOption
from workspaces.activity import build_name_snapshot, record_activity
from workspaces.models import ActivityEntry, ActivityKind, Branch, Role, Workspace

DAY_MINUTES = 24 * 60


def create_activity(workspace: Workspace, branches: list[Branch], *, manager: User, staff: User) -> None:
    now = timezone.now()
    owner = workspace.owner
    first, second, third = branches
    products = {product.name_en: product for product in workspace.products.all()}
    option = VariantOption.objects.get(group__product__workspace=workspace, **UNAVAILABLE_OPTION)

    def record(age_minutes: int, actor: User, kind: ActivityKind, *branches: Branch, **values: Any) -> None:
        entry = ActivityEntry(kind=kind, created_at=now - timedelta(minutes=age_minutes), **values)
        branch_ids = [branch.id for branch in branches]
        record_activity(actor=actor, workspace_id=workspace.id, entries=[entry], branch_ids=branch_ids)

    def describe_product(name: str) -> dict[str, Any]:
        return {"product": build_name_snapshot(products[name])}

    def describe_price_rise(name: str, rise_qar: str) -> dict[str, Any]:
        price_qar = products[name].price_qar
        return describe_product(name) | {"old_price_qar": price_qar - Decimal(rise_qar), "new_price_qar": price_qar}

    option_values = describe_product(option.group.product.name_en) | {"option": build_name_snapshot(option)}
    record(12, staff, ActivityKind.MADE_UNAVAILABLE, first, **option_values)
    record(47, manager, ActivityKind.PRICE_CHANGED, **describe_price_rise("Karak tea", "1.00"))
    record(95, manager, ActivityKind.RESUMED, second)
    record(113, manager, ActivityKind.PAUSED, second, until=now - timedelta(minutes=83))
    record(170, owner, ActivityKind.INVITE_SENT, first, invite_email="yousef@example.com", role=Role.STAFF)
    record(DAY_MINUTES + 20, staff, ActivityKind.MADE_UNAVAILABLE, first, **describe_product("Baharat ribeye"))
    busy_until = now - timedelta(minutes=DAY_MINUTES + 15)
    record(DAY_MINUTES + 75, manager, ActivityKind.BUSY_STARTED, first, extra_prep_minutes=20, until=busy_until)
    record(DAY_MINUTES + 140, owner, ActivityKind.HOURS_CHANGED, third, weekdays=[4, 5])
    record(2 * DAY_MINUTES + 31, manager, ActivityKind.MADE_AVAILABLE, first, second, **describe_product("Fattoush"))
    record(3 * DAY_MINUTES + 8, manager, ActivityKind.MADE_UNAVAILABLE, first, second, **describe_product("Fattoush"))
    record(3 * DAY_MINUTES + 52, owner, ActivityKind.PRICE_CHANGED, **describe_price_rise("Lamb ghuzi", "6.00"))
    record(3 * DAY_MINUTES + 54, owner, ActivityKind.PRICE_CHANGED, **describe_price_rise("Shrimp machboos", "4.50"))
    record(5 * DAY_MINUTES + 26, owner, ActivityKind.MEMBER_ASSIGNED, second, member=manager, role=Role.MANAGER)
    record(6 * DAY_MINUTES + 44, staff, ActivityKind.MEMBER_JOINED, first, member=staff, role=Role.STAFF)
    record(6 * DAY_MINUTES + 90, manager, ActivityKind.INVITE_SENT, first, invite_email=staff.email, role=Role.STAFF)
