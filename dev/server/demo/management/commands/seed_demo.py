from random import Random
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from demo.activity import create_activity
from demo.catalog import create_menu, switch_off_demo_option
from demo.order_planner import FIRST_BRANCH_ORDERS, OTHER_BRANCH_ORDERS, OrderPlanner
from demo.order_writer import create_orders
from demo.restaurant import create_branches, create_workspace
from demo.team import ACCOUNTS_BY_ROLE, create_login_user, create_pending_invite, create_team
from menu.models import ProductUnavailability
from workspaces.models import Role

RANDOM_SEED = 974
DAILY_ORDER_COUNTS = [32, 22, 16]
UNAVAILABLE_PRODUCT_NAME = "Baharat ribeye"


class Command(BaseCommand):
    help = "Create the demo restaurant, unless a test login of dev/logins.json already exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> str:
        if User.objects.filter(email__in=[account["email"] for account in ACCOUNTS_BY_ROLE.values()]).exists():
            return "The demo data already exists."
        workspace = create_workspace(create_login_user(Role.OWNER))
        branches = create_branches(workspace)
        team = create_team(workspace, branches)
        create_pending_invite(workspace, branches[0])
        create_menu(workspace)
        ProductUnavailability.objects.create(
            product=workspace.products.get(name_en=UNAVAILABLE_PRODUCT_NAME), branch=branches[0]
        )
        switch_off_demo_option(branches[0])
        manager, staff = (
            User.objects.get(email=ACCOUNTS_BY_ROLE[role]["email"]) for role in (Role.MANAGER, Role.STAFF)
        )
        create_activity(workspace, branches, manager=manager, staff=staff)

        now = timezone.now()
        for index, (branch, daily_order_count) in enumerate(zip(branches, DAILY_ORDER_COUNTS, strict=True)):
            actors = [member.user for member in team if member.user and member.can_access_branch(branch.id)]
            planner = OrderPlanner(branch=branch, actors=actors, random=Random(RANDOM_SEED + index), now=now)
            # Recent orders draw their random numbers first, so their items do not depend on the date.
            recent_orders = FIRST_BRANCH_ORDERS if index == 0 else OTHER_BRANCH_ORDERS
            plans = [planner.plan_recent_order(recent) for recent in recent_orders]
            create_orders(branch, plans + planner.plan_history(daily_order_count=daily_order_count))
        return f"Created {workspace.name_en} with {workspace.orders.count()} orders."
