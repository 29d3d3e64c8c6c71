"""Each check compares the database with what clients and receivers observed."""

from collections import defaultdict
from collections.abc import Sequence
from http import HTTPStatus
from typing import NamedTuple

from api_client import ApiClient
from database_state import DatabaseState
from faults import Fault
from receivers import SmtpReceiver, WebhookReceiver
from stream_client import OPEN_STATUSES, StreamClient
from workload import ORDER_COUNT, Workload

MAX_503_SECONDS = 4
# Includes PostgreSQL's own crash recovery.
MAX_RECOVERY_SECONDS = 8


class Check(NamedTuple):
    has_passed: bool
    invariant: str
    evidence: str


def check_orders(state: DatabaseState, workload: Workload) -> Check:
    stored = {order.order_id: order.status for orders in state.orders_by_branch_id.values() for order in orders}
    expected = {id: statuses[-1] for id, statuses in workload.statuses_by_order_id.items()}
    return Check(
        stored == expected and len(stored) == ORDER_COUNT,
        "Every acknowledged order exists exactly once",
        f"{len(expected)} acknowledged, {len(stored)} stored",
    )


def check_transitions(state: DatabaseState, workload: Workload) -> Check:
    stored = defaultdict(list)
    for entry in state.history:
        stored[entry.order_id].append(entry.status)
    acknowledged_count = sum(len(statuses) - 1 for statuses in workload.statuses_by_order_id.values())
    return Check(
        stored == workload.statuses_by_order_id,
        "Every acknowledged transition exists exactly once, in order",
        f"{acknowledged_count} acknowledged, {len(state.history) - len(stored)} stored, "
        f"{workload.lost_response_count} retried after a lost response",
    )


def check_sold_counts(state: DatabaseState, workload: Workload) -> Check:
    stored, expected = state.sold_counts_by_product_id, workload.sold_counts_by_product_id
    return Check(
        stored == expected,
        "Sold counts match",
        f"{expected.total()} units of {len(expected)} products accepted, {sum(stored.values())} counted",
    )


def check_mail(state: DatabaseState, workload: Workload, receiver: SmtpReceiver) -> Check:
    expected = dict.fromkeys(workload.invited_emails, 1) | state.mail_counts_by_recipient
    surpluses = [len(receiver.messages_by_recipient.get(email, [])) - count for email, count in expected.items()]
    missing_count = -sum(min(surplus, 0) for surplus in surpluses)
    return Check(
        missing_count == 0,
        "Every mail has arrived",
        f"{sum(expected.values())} expected, {missing_count} missing, {sum(surpluses) + missing_count} repeated",
    )


def check_webhooks(state: DatabaseState, receiver: WebhookReceiver) -> Check:
    expected, received = set(state.history), receiver.webhook_ids_by_version
    webhook_ids = [webhook_id for ids in received.values() for webhook_id in ids]
    return Check(
        received.keys() == expected and len(set(webhook_ids)) == len(received) and not receiver.invalid_signature_count,
        "Every webhook has arrived, signed and with one id",
        f"{len(expected)} expected, {len(expected - received.keys())} missing, "
        f"{len(webhook_ids) - len(received)} repeated, {receiver.invalid_signature_count} invalid signatures",
    )


def check_stream_clients(state: DatabaseState, clients: Sequence[StreamClient]) -> Check:
    equal_count = polling_count = 0
    for client in clients:
        orders = state.orders_by_branch_id[client.restaurant.branch_id]
        open_orders = {order for order in orders if order.status in OPEN_STATUSES}
        equal_count += client.cache.get_open_orders() == open_orders
        polling_count += client.cache_without_polling.get_open_orders() != open_orders
    return Check(
        equal_count == len(clients),
        "Each stream client's open orders equal the database",
        f"{equal_count} of {len(clients)} equal, {polling_count} needed polling, "
        f"{sum(client.connection_count - 1 for client in clients)} reconnections",
    )


def check_error_responses(api: ApiClient, postgresql_fault: Fault) -> Check:
    outage_end = postgresql_fault.restarted_at + MAX_RECOVERY_SECONDS
    unexpected_count = sum(
        error.status_code != HTTPStatus.SERVICE_UNAVAILABLE
        or not postgresql_fault.stopped_at <= error.received_at <= outage_end
        for error in api.server_errors
    )
    return Check(
        unexpected_count == api.timeout_count == 0,
        "REST requests fail only while PostgreSQL is down, and with 503",
        f"{len(api.server_errors)} 5xx responses, {unexpected_count} unexpected, {api.timeout_count} timeouts",
    )


def check_error_latency(api: ApiClient, postgresql_fault: Fault) -> Check:
    slowest_seconds = max((error.duration_seconds for error in api.server_errors), default=0)
    last_error_at = max((error.received_at for error in api.server_errors), default=postgresql_fault.restarted_at)
    return Check(
        slowest_seconds <= MAX_503_SECONDS,
        f"Every 503 arrives within {MAX_503_SECONDS} s",
        f"slowest {slowest_seconds:.1f} s, last one {last_error_at - postgresql_fault.restarted_at:.1f} s "
        "after PostgreSQL's restart",
    )
