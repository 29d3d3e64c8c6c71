"""Creates a private copy of the demo restaurant for one browser test."""

import secrets
from decimal import Decimal
from random import Random
from typing import Any, Literal

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import create_session
from accounts.tokens import issue_token
from demo.activity import create_activity
from demo.catalog import create_menu, switch_off_demo_option
from demo.order_planner import FIRST_BRANCH_ORDERS, OrderPlanner
from demo.order_writer import create_orders
from demo.restaurant import ALWAYS_OPEN, create_branches, create_workspace
from demo.team import ACCOUNTS_BY_ROLE, LOGINS
from menu.models import Category, Product
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace, WorkspaceStatus

# Argon2 is slow by design, so all users share one hash.
PASSWORD_HASH = make_password(LOGINS["password"])
RANDOM_SEED = 974
DAILY_ORDER_COUNT = 8
SMALL_MENU = [("Chicken shawarma", "شاورما دجاج", "19.99"), ("Karak tea", "شاي كرك", "4.00")]


def create_account() -> dict[str, Any]:
    """Create a verified user who belongs to no workspace."""
    return _describe_account(_create_user(Role.STAFF))


@transaction.atomic
def create_restaurant(
    *,
    content: Literal["minimal", "demo"] = "minimal",
    status: str = WorkspaceStatus.ACTIVE,
    branches: Literal["open", "paused", "closed", "archived"] = "open",
) -> dict[str, Any]:
    owner, manager, staff = (_create_user(role) for role in Role)
    workspace = create_workspace(owner)
    first, second, third = create_branches(workspace)
    workspace.branches.update(hours=ALWAYS_OPEN)
    _add_member(workspace, manager, Role.MANAGER, [first, second])
    _add_member(workspace, staff, Role.STAFF, [first])
    if content == "demo":
        create_menu(workspace)
        switch_off_demo_option(first)
        create_activity(workspace, [first, second, third], manager=manager, staff=staff)
        _create_demo_orders(first, actors=[manager, staff])
    else:
        _create_small_menu(workspace)

    Workspace.objects.filter(id=workspace.id).update(status=status)
    workspace.branches.update(pickup_paused=branches == "paused", archived=branches == "archived")
    if branches == "closed":
        workspace.branches.update(hours=_build_hours_closed_today())
    return {
        "workspaceId": workspace.id,
        "branches": [_describe_record(branch) for branch in (first, second, third)],
        "products": [
            _describe_record(product)
            for product in workspace.products.filter(variant_groups=None, daily_limit=None).order_by("created_at")
        ],
        "owner": _describe_account(owner),
        "manager": _describe_account(manager),
        "staff": _describe_account(staff),
    }


def _create_user(role: Role) -> User:
    return User.objects.create(
        email=f"{role}.{secrets.token_hex(3)}@example.com",
        display_name=ACCOUNTS_BY_ROLE[role]["displayName"],
        password=PASSWORD_HASH,
        email_verified=True,
    )


def _add_member(workspace: Workspace, user: User, role: Role, branches: list[Branch]) -> None:
    branch_ids = [branch.id for branch in branches]
    Membership.objects.create(
        workspace=workspace, user=user, role=role, branch_ids=branch_ids, status=MembershipStatus.ACTIVE
    )


def _create_small_menu(workspace: Workspace) -> None:
    category = Category.objects.create(workspace=workspace, name_en="Favourites", name_ar="المفضلة")
    for name_en, name_ar, price in SMALL_MENU:
        Product.objects.create(
            workspace=workspace, category=category, name_en=name_en, name_ar=name_ar, price_qar=Decimal(price)
        )


def _create_demo_orders(branch: Branch, *, actors: list[User]) -> None:
    planner = OrderPlanner(branch=branch, actors=actors, random=Random(RANDOM_SEED), now=timezone.now())  # noqa: S311
    plans = [planner.plan_recent_order(recent) for recent in FIRST_BRANCH_ORDERS]
    create_orders(branch, plans + planner.plan_history(daily_order_count=DAILY_ORDER_COUNT))


def _build_hours_closed_today() -> dict[str, Any]:
    today = timezone.localdate().strftime("%w")
    return {day: None if day == today else {"open": "08:00", "close": "23:00"} for day in ALWAYS_OPEN}


def _describe_record(record: Branch | Product) -> dict[str, Any]:
    return {"id": record.id, "name": {"en": record.name_en, "ar": record.name_ar}}


def _describe_account(user: User) -> dict[str, Any]:
    return {"id": user.id, "email": user.email, "token": issue_token(create_session(user=user))}
