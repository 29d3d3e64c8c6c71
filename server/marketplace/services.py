from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from common.time import truncate_to_milliseconds
from marketplace.errors import BranchNotFoundError, IdempotencyConflictError
from marketplace.intake_rules import check_branch_takes_orders, resolve_items, resolve_pickup_time
from marketplace.order_request import OrderRequest
from orders.events import publish_order_created
from orders.models import Order, OrderHistoryEntry
from orders.selectors import get_next_order_number
from orders.snapshots import calculate_total
from workspaces.models import Branch


def place_order(*, idempotency_key: str, request: OrderRequest) -> Order:
    try:
        order = _get_or_create_order(idempotency_key=idempotency_key, request=request)
    except IntegrityError as error:
        # Requests for different branches take different locks, so only the unique key stops the second.
        if Order.objects.filter(idempotency_key=idempotency_key).exists():
            raise IdempotencyConflictError from error
        raise
    if order.request_hash != request.compute_hash():
        raise IdempotencyConflictError
    return order


@transaction.atomic
def _get_or_create_order(*, idempotency_key: str, request: OrderRequest) -> Order:
    branch = _lock_branch(request.branch_id)
    # A retry returns its order even if the branch has closed or sold out since.
    if existing_order := Order.objects.filter(idempotency_key=idempotency_key).first():
        return existing_order

    now = truncate_to_milliseconds(timezone.now())
    check_branch_takes_orders(branch, now)
    pickup_at = resolve_pickup_time(branch=branch, requested=request.pickup_at, now=now)
    items = resolve_items(branch=branch, requested=request.items, now=now)
    number = get_next_order_number(branch.id)
    order = Order.objects.create(
        workspace_id=branch.workspace_id,
        branch=branch,
        code=f"{branch.code_prefix}-{number}",
        number=number,
        customer_first_name=request.customer_first_name,
        items=items,
        total_qar=calculate_total(items),
        payment_status=request.payment_status or "",
        pickup_at=pickup_at,
        estimated_ready_at=pickup_at,
        idempotency_key=idempotency_key,
        request_hash=request.compute_hash(),
        created_at=now,
        updated_at=now,
    )
    OrderHistoryEntry.objects.create(order=order, status=order.status, created_at=now)
    publish_order_created(order)
    return order


def _lock_branch(branch_id: UUID) -> Branch:
    """Serialize the branch's intake: its order numbers, stock checks and retries."""
    # `no_key` lets other transactions insert rows that reference the branch meanwhile.
    branches = Branch.objects.select_related("workspace").select_for_update(of=["self"], no_key=True)
    try:
        return branches.get(id=branch_id)
    except Branch.DoesNotExist as error:
        raise BranchNotFoundError from error
