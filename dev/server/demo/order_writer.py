"""Bulk-inserts backdated orders with the rows that the order services would have written."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from accounts.models import User
from common.time import get_qatar_date, truncate_to_milliseconds
from menu.models import DailySales
from orders.models import Order, OrderHistoryEntry, OrderStatus, PaymentStatus
from orders.rules import NO_SHOW_DELAY
from orders.selectors import get_next_order_number
from orders.snapshots import ItemSnapshot, calculate_total, count_product_quantities
from workspaces.models import Branch

PREVIOUS_STATUSES = {
    OrderStatus.ACCEPTED: OrderStatus.NEW,
    OrderStatus.REJECTED: OrderStatus.NEW,
    OrderStatus.CANCELLED: OrderStatus.NEW,
    OrderStatus.PREPARING: OrderStatus.ACCEPTED,
    OrderStatus.READY: OrderStatus.PREPARING,
    OrderStatus.PICKED_UP: OrderStatus.READY,
    OrderStatus.NO_SHOW: OrderStatus.READY,
}
CUSTOMER_STATUSES = {OrderStatus.NEW, OrderStatus.CANCELLED}


@dataclass(frozen=True, kw_only=True)
class OrderPlan:
    status: OrderStatus
    created_at: datetime
    # At least 15 minutes after `created_at`.
    pickup_at: datetime
    items: list[ItemSnapshot]
    actor: User
    customer_first_name: str
    payment_status: PaymentStatus = PaymentStatus.PAID
    reject_reason: str = ""
    # How late the staff make each change; under 2 minutes.
    staff_delay: timedelta = timedelta(seconds=30)

    def build_timeline(self) -> dict[OrderStatus, datetime]:
        """Return the time of each status that the order passed through, oldest first."""
        statuses = [self.status]
        while statuses[0] != OrderStatus.NEW:
            statuses.insert(0, PREVIOUS_STATUSES[statuses[0]])
        times = {
            OrderStatus.NEW: self.created_at,
            OrderStatus.ACCEPTED: self.created_at + self.staff_delay,
            OrderStatus.REJECTED: self.created_at + self.staff_delay,
            OrderStatus.CANCELLED: self.created_at + self.staff_delay,
            OrderStatus.PREPARING: self.pickup_at - timedelta(minutes=13) + self.staff_delay,
            OrderStatus.READY: self.pickup_at - timedelta(minutes=6) + 4 * self.staff_delay,
            OrderStatus.PICKED_UP: self.pickup_at + 5 * self.staff_delay,
            OrderStatus.NO_SHOW: self.pickup_at + NO_SHOW_DELAY + 5 * self.staff_delay,
        }
        return {status: truncate_to_milliseconds(times[status]) for status in statuses}


def create_orders(branch: Branch, plans: list[OrderPlan]) -> list[Order]:
    """Number the orders by creation time, after the branch's existing ones."""
    orders, history = [], []
    sales: defaultdict[date, Counter[UUID]] = defaultdict(Counter)
    for number, plan in enumerate(sorted(plans, key=lambda plan: plan.created_at), get_next_order_number(branch.id)):
        timeline = plan.build_timeline()
        order = _build_order(branch, number, plan, timeline)
        orders.append(order)
        history += [
            OrderHistoryEntry(
                order=order, status=status, actor=None if status in CUSTOMER_STATUSES else plan.actor, created_at=time
            )
            for status, time in timeline.items()
        ]
        if accepted_at := timeline.get(OrderStatus.ACCEPTED):
            sales[get_qatar_date(accepted_at)].update(count_product_quantities(plan.items))
    Order.objects.bulk_create(orders)
    OrderHistoryEntry.objects.bulk_create(history)
    _add_sales(branch, sales)
    return orders


def _build_order(branch: Branch, number: int, plan: OrderPlan, timeline: dict[OrderStatus, datetime]) -> Order:
    pickup_at = truncate_to_milliseconds(plan.pickup_at)
    return Order(
        workspace_id=branch.workspace_id,
        branch=branch,
        code=f"{branch.code_prefix}-{number}",
        number=number,
        customer_first_name=plan.customer_first_name,
        items=plan.items,
        total_qar=calculate_total(plan.items),
        payment_status=plan.payment_status,
        pickup_at=pickup_at,
        estimated_ready_at=pickup_at,
        status=plan.status,
        reject_reason=plan.reject_reason,
        verified_by=plan.actor if plan.status == OrderStatus.PICKED_UP else None,
        idempotency_key=str(uuid4()),
        created_at=timeline[OrderStatus.NEW],
        updated_at=timeline[plan.status],
    )


def _add_sales(branch: Branch, sales: dict[date, Counter[UUID]]) -> None:
    for row in DailySales.objects.filter(branch=branch, date__in=sales):
        sales[row.date][row.product_id] += row.quantity
    rows = [
        DailySales(branch=branch, date=day, product_id=product_id, quantity=quantity)
        for day, quantities in sales.items()
        for product_id, quantity in quantities.items()
    ]
    DailySales.objects.bulk_create(
        rows, update_conflicts=True, update_fields=["quantity"], unique_fields=["branch", "date", "product"]
    )
