"""Decides when the demo orders were placed and what became of them."""

from datetime import datetime, timedelta
from random import Random
from typing import NamedTuple

from accounts.models import User
from common.time import get_qatar_day_start
from demo.customers import FIRST_NAMES, NOTES, BasketGenerator
from demo.order_writer import OrderPlan
from orders.models import OrderStatus, PaymentStatus
from workspaces.models import Branch

HISTORY_DAY_COUNT = 30
# The relative order volume of each hour from 00:00, with a lunch peak and a dinner peak.
HOUR_WEIGHTS = [3, 2, 1, 1, 1, 1, 2, 4, 5, 4, 4, 8, 16, 18, 11, 5, 5, 7, 11, 18, 20, 15, 9, 5]
# Indexed by date.weekday(): Thursday to Saturday are the busy days.
WEEKDAY_FACTORS = [0.85, 0.9, 0.95, 1.25, 1.35, 1.15, 0.9]
OUTCOME_WEIGHTS = {OrderStatus.PICKED_UP: 92, OrderStatus.CANCELLED: 4, OrderStatus.REJECTED: 3, OrderStatus.NO_SHOW: 1}
REJECT_REASONS = ["An item is sold out", "The kitchen is too busy", "نفدت كمية أحد الأصناف"]
NOTE_PROBABILITY = 0.2


class RecentOrder(NamedTuple):
    status: OrderStatus
    age_minutes: float
    # From creation to pickup.
    lead_minutes: int
    customer_first_name: str
    line_count: int
    payment_status: PaymentStatus = PaymentStatus.PAID
    note: str | None = None


FIRST_BRANCH_ORDERS = [
    RecentOrder(OrderStatus.NEW, 0.5, 30, "Priya", 1),
    RecentOrder(OrderStatus.NEW, 3, 25, "العنود", 4, PaymentStatus.PAY_AT_PICKUP, "بدون بصل لو سمحت"),
    RecentOrder(OrderStatus.NEW, 6, 20, "Hamad", 2, note="Sauce on the side"),
    RecentOrder(OrderStatus.ACCEPTED, 7, 35, "فاطمة", 2, PaymentStatus.PAY_AT_PICKUP),
    # Due in two hours, so it is in the Later group.
    RecentOrder(OrderStatus.ACCEPTED, 9, 129, "James", 5, note="Nut allergy: please pack it separately"),
    RecentOrder(OrderStatus.PREPARING, 11, 20, "Leila", 3, note="Cutlery for two"),
    RecentOrder(OrderStatus.PREPARING, 16, 20, "جاسم", 2),
    RecentOrder(OrderStatus.READY, 23, 20, "Omar", 2, PaymentStatus.PAY_AT_PICKUP),
    RecentOrder(OrderStatus.READY, 28, 25, "ريم", 3, note="زيادة ليمون"),
    # Over an hour past its pickup time, so No-show is allowed.
    RecentOrder(OrderStatus.READY, 90, 20, "Rahul", 1),
    RecentOrder(OrderStatus.CANCELLED, 14, 20, "Elena", 1),
    RecentOrder(OrderStatus.REJECTED, 20, 20, "خالد", 2),
    RecentOrder(OrderStatus.PICKED_UP, 32, 20, "Sara", 3),
    RecentOrder(OrderStatus.NO_SHOW, 100, 20, "Joseph", 2, PaymentStatus.PAY_AT_PICKUP),
]
# These statuses stay plausible when the branch is closed and the pickup waits for its opening.
OTHER_BRANCH_ORDERS = [
    RecentOrder(OrderStatus.NEW, 1.5, 25, "Aisha", 2),
    RecentOrder(OrderStatus.ACCEPTED, 8, 40, "سلطان", 3, PaymentStatus.PAY_AT_PICKUP),
]


class OrderPlanner:
    def __init__(self, *, branch: Branch, actors: list[User], random: Random, now: datetime) -> None:
        self.branch = branch
        self.actors = actors
        self.random = random
        self.now = now
        self.baskets = BasketGenerator(branch, random)

    def plan_recent_order(self, recent: RecentOrder) -> OrderPlan:
        created_at = self.now - timedelta(minutes=recent.age_minutes)
        pickup_at = created_at + timedelta(minutes=recent.lead_minutes)
        while not self.branch.schedule.is_open_at(pickup_at):
            pickup_at += timedelta(minutes=30)
        return OrderPlan(
            status=recent.status,
            created_at=created_at,
            pickup_at=pickup_at,
            items=self.baskets.build_items(line_count=recent.line_count, note=recent.note),
            actor=self.random.choice(self.actors),
            customer_first_name=recent.customer_first_name,
            payment_status=recent.payment_status,
            reject_reason=self._choose_reject_reason(recent.status),
        )

    def plan_history(self, *, daily_order_count: int) -> list[OrderPlan]:
        """Plan the orders finished in the last HISTORY_DAY_COUNT days and so far today."""
        plans = []
        for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
            day_start = get_qatar_day_start(self.now) - timedelta(days=days_ago)
            factor = WEEKDAY_FACTORS[day_start.weekday()] * self.random.uniform(0.85, 1.15)
            plans += [self.plan_done_order(day_start) for _ in range(round(daily_order_count * factor))]
        return [
            plan
            for plan in plans
            if self.branch.schedule.is_open_at(plan.pickup_at) and plan.build_timeline()[plan.status] < self.now
        ]

    def plan_done_order(self, day_start: datetime) -> OrderPlan:
        [hour] = self.random.choices(range(len(HOUR_WEIGHTS)), HOUR_WEIGHTS)
        [status] = self.random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        created_at = day_start + timedelta(hours=hour + self.random.random())
        note = self.random.choice(NOTES) if self.random.random() < NOTE_PROBABILITY else None
        return OrderPlan(
            status=status,
            created_at=created_at,
            pickup_at=created_at + timedelta(minutes=self.branch.prep_minutes + self.random.choice([0, 0, 0, 10, 25])),
            items=self.baskets.build_items(line_count=self.random.choice([1, 2, 2, 3, 3, 4]), note=note),
            actor=self.random.choice(self.actors),
            customer_first_name=self.random.choice(FIRST_NAMES),
            payment_status=self.random.choice([PaymentStatus.PAID, PaymentStatus.PAID, PaymentStatus.PAY_AT_PICKUP]),
            reject_reason=self._choose_reject_reason(status),
            staff_delay=timedelta(seconds=self.random.uniform(10, 110)),
        )

    def _choose_reject_reason(self, status: OrderStatus) -> str:
        return self.random.choice(REJECT_REASONS) if status == OrderStatus.REJECTED else ""
