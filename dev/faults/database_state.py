from collections import defaultdict
from dataclasses import dataclass

import psycopg

from receivers import OrderVersion

INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
ORDERS_QUERY = "SELECT branch_id::text, id::text, status, to_char(updated_at, %s) FROM orders_order"
HISTORY_QUERY = "SELECT order_id::text, status, to_char(created_at, %s) FROM orders_orderhistoryentry ORDER BY 3"
SALES_QUERY = "SELECT product_id::text, sum(quantity) FROM menu_dailysales GROUP BY 1"
MAIL_QUERY = "SELECT recipient, count(*) FROM mail_mail GROUP BY 1"


@dataclass(frozen=True)
class DatabaseState:
    orders_by_branch_id: dict[str, set[OrderVersion]]
    # Oldest first.
    history: list[OrderVersion]
    sold_counts_by_product_id: dict[str, int]
    mail_counts_by_recipient: dict[str, int]


def read_database_state(database_url: str) -> DatabaseState:
    with psycopg.connect(database_url, options="-c TimeZone=UTC") as connection:
        orders_by_branch_id = defaultdict(set)
        for branch_id, *version in connection.execute(ORDERS_QUERY, [INSTANT_FORMAT]):
            orders_by_branch_id[branch_id].add(OrderVersion(*version))
        return DatabaseState(
            orders_by_branch_id,
            [OrderVersion(*row) for row in connection.execute(HISTORY_QUERY, [INSTANT_FORMAT])],
            dict(connection.execute(SALES_QUERY).fetchall()),
            dict(connection.execute(MAIL_QUERY).fetchall()),
        )
