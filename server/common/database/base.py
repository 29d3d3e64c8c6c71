"""Django's PostgreSQL backend with a circuit breaker. Django loads it from the ENGINE `common.database`."""

import time
from typing import Any

from django.db.backends.postgresql import base
from psycopg import OperationalError
from psycopg_pool import PoolTimeout

COOLDOWN_SECONDS = 1


class DatabaseWrapper(base.DatabaseWrapper):
    """After a pool timeout, every thread of the process fails at once for COOLDOWN_SECONDS.

    Otherwise each queued request waits for its own timeout, and an outage builds a backlog without a bound.
    """

    retry_at = 0.0

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        if time.monotonic() < DatabaseWrapper.retry_at:
            raise OperationalError(f"The connection pool timed out less than {COOLDOWN_SECONDS} s ago.")
        try:
            return super().get_new_connection(conn_params)
        except PoolTimeout:
            DatabaseWrapper.retry_at = time.monotonic() + COOLDOWN_SECONDS
            raise
