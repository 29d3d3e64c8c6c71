import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

WRITE_DELAY_SECONDS = 0.05


def run_concurrently(*actions):
    """Start all `actions` together, each in its own thread with a real connection, and return their results.

    Every write is delayed, so that without a lock each action reads before any other has written.
    """
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        try:
            with connection.execute_wrapper(_delay_writes):
                return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def _delay_writes(execute, sql, params, many, context):
    if sql.startswith(("INSERT", "UPDATE")):
        time.sleep(WRITE_DELAY_SECONDS)
    return execute(sql, params, many, context)
