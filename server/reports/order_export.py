import codecs
import csv
from collections.abc import Iterable, Iterator
from datetime import datetime
from io import StringIO
from typing import Any

from django.db.models import Q, QuerySet

from common.i18n import Message
from common.spreadsheet import escape_formula
from common.time import QATAR_TIMEZONE
from orders.models import IS_OPEN, Order
from orders.snapshots import ItemSnapshot
from reports.export_labels import HEADERS, PAYMENT_LABELS, STATUS_LABELS
from reports.periods import Period
from reports.selectors import filter_done_orders

BATCH_ROW_COUNT = 500
_FIELD_NAMES = (
    "id",
    "code",
    "branch__name_en",
    "branch__name_ar",
    "status",
    "created_at",
    "pickup_at",
    "updated_at",
    "customer_first_name",
    "items",
    "total_qar",
    "payment_status",
    "reject_reason",
)

OrderValues = dict[str, Any]


def generate_order_csv(*, scope: Q, period: Period, language: str) -> Iterator[bytes]:
    """Yield the orders that finished in `period`, then those that were placed in it and are still open."""
    done_orders = filter_done_orders(scope=scope, period=period)
    open_orders = Order.objects.filter(scope, IS_OPEN, created_at__range=period.get_instant_range())
    # Without the byte-order mark, Excel decodes the file with the system's legacy code page.
    yield codecs.BOM_UTF8 + _encode_rows([[_select_text(header, language) for header in HEADERS]])
    for batch in _iterate_batches(done_orders, sort_field="updated_at"):
        yield _encode_rows(_build_row(order, language, finished_at=order["updated_at"]) for order in batch)
    for batch in _iterate_batches(open_orders, sort_field="created_at"):
        yield _encode_rows(_build_row(order, language, finished_at=None) for order in batch)


def _iterate_batches(orders: QuerySet[Order], *, sort_field: str) -> Iterator[list[OrderValues]]:
    """Paginate by key. A server-side cursor would hold a database connection for as long as the download takes."""
    rows = orders.order_by(sort_field, "id").values(*_FIELD_NAMES)
    remaining_rows = rows
    while batch := list(remaining_rows[:BATCH_ROW_COUNT]):
        yield batch
        last_instant, last_id = batch[-1][sort_field], batch[-1]["id"]
        remaining_rows = rows.filter(**{f"{sort_field}__gte": last_instant}).exclude(
            **{sort_field: last_instant, "id__lte": last_id}
        )


def _build_row(order: OrderValues, language: str, *, finished_at: datetime | None) -> list[str]:
    return [
        order["code"],
        _select_text(Message(en=order["branch__name_en"], ar=order["branch__name_ar"]), language),
        _select_text(STATUS_LABELS[order["status"]], language),
        _format_qatar_time(order["created_at"]),
        _format_qatar_time(order["pickup_at"]),
        _format_qatar_time(finished_at) if finished_at else "",
        order["customer_first_name"],
        " | ".join(_describe_item(item, language) for item in order["items"]),
        str(sum(item["qty"] for item in order["items"])),
        str(order["total_qar"]),
        _select_text(PAYMENT_LABELS[order["payment_status"]], language) if order["payment_status"] else "",
        order["reject_reason"],
    ]


def _describe_item(item: ItemSnapshot, language: str) -> str:
    description = f"{item['qty']} x {_select_text(Message(**item['nameSnapshot']), language)}"
    option_names = [_select_text(Message(**option["name"]), language) for option in item["options"]]
    return f"{description} ({', '.join(option_names)})" if option_names else description


def _select_text(text: Message, language: str) -> str:
    """Fall back to the other language, because a name may have only one."""
    return (text.ar or text.en) if language == "ar" else (text.en or text.ar)


def _format_qatar_time(instant: datetime) -> str:
    return f"{instant.astimezone(QATAR_TIMEZONE):%Y-%m-%d %H:%M:%S}"


def _encode_rows(rows: Iterable[list[str]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(escape_formula, row) for row in rows)
    return output.getvalue().encode()
