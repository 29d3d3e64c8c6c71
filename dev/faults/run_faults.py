"""Entry point of `npm run test:faults`. docs/faults.md describes the run."""

import asyncio
import shutil
import signal
import sys
import tempfile
import time
from collections.abc import Callable, Coroutine
from pathlib import Path

import httpx

import invariants
from api_client import REQUEST_TIMEOUT_SECONDS, ApiClient
from database_state import read_database_state
from deployment import Deployment
from faults import define_faults
from invariants import Check
from restaurants import create_restaurant
from stream_client import StreamClient
from workload import ORDER_COUNT, Workload

LOG_DIRECTORY = Path(__file__).resolve().parents[2] / "build/faults"
RESTAURANT_COUNT = 5
RUN_TIMEOUT_SECONDS = 480
# Covers the retry delays of mail and webhooks, and one poll of a connected stream client.
CONVERGENCE_TIMEOUT_SECONDS = 120
CHECK_INTERVAL_SECONDS = 2


async def run_scenario(deployment: Deployment, http_client: httpx.AsyncClient) -> list[Check]:
    api = ApiClient(http_client, deployment.server_urls)
    restaurants = [
        await create_restaurant(api, deployment, f"owner{index}@example.com") for index in range(RESTAURANT_COUNT)
    ]
    clients = [
        StreamClient(http_client, api, url, restaurant) for restaurant in restaurants for url in deployment.server_urls
    ]
    workload = Workload(api, deployment.marketplace_key, restaurants)
    faults = define_faults(deployment)
    postgresql_fault = next(fault for fault in faults if fault.service is deployment.postgresql)

    def run_checks() -> list[Check]:
        state = read_database_state(deployment.database_url)
        return [
            invariants.check_orders(state, workload),
            invariants.check_transitions(state, workload),
            invariants.check_sold_counts(state, workload),
            invariants.check_mail(state, workload, deployment.smtp_receiver),
            invariants.check_webhooks(state, deployment.webhook_receiver),
            invariants.check_stream_clients(state, clients),
        ]

    async with asyncio.TaskGroup() as client_tasks:
        running_clients = [client_tasks.create_task(client.run()) for client in clients]
        print(f"Driving {ORDER_COUNT} orders, with {len(clients)} stream clients", flush=True)
        async with asyncio.TaskGroup() as load_tasks:
            load_tasks.create_task(workload.run())
            for fault in faults:
                load_tasks.create_task(fault.inject())
        print("Waiting for mail, webhooks and stream clients", flush=True)
        checks = await wait_for_convergence(run_checks)
        for task in running_clients:
            task.cancel()
    return [
        *checks,
        invariants.check_error_responses(api, postgresql_fault),
        invariants.check_error_latency(api, postgresql_fault),
    ]


async def wait_for_convergence(run_checks: Callable[[], list[Check]]) -> list[Check]:
    deadline = time.monotonic() + CONVERGENCE_TIMEOUT_SECONDS
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        checks = run_checks()
        if all(check.has_passed for check in checks) or time.monotonic() > deadline:
            return checks


async def deploy_and_run(data_directory: Path) -> list[Check]:
    deployment = Deployment(data_directory=data_directory, log_directory=LOG_DIRECTORY)
    try:
        async with (
            asyncio.timeout(RUN_TIMEOUT_SECONDS),
            httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as http_client,
        ):
            await deployment.start()
            return await run_scenario(deployment, http_client)
    finally:
        await deployment.stop()


async def cancel_on_signal(coroutine: Coroutine[None, None, list[Check]]) -> list[Check]:
    task = asyncio.create_task(coroutine)

    def cancel_once() -> None:
        # npm forwards Ctrl-C, so it arrives twice. A second cancellation would interrupt the clean-up.
        if not task.cancelling():
            task.cancel()

    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, cancel_once)
    return await task


def main() -> int:
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    print(f"Starting PostgreSQL, Redis, the servers and the worker. Logs: {LOG_DIRECTORY}", flush=True)
    started_at = time.monotonic()
    try:
        with tempfile.TemporaryDirectory(prefix="tafaddal-faults-") as data_directory:
            checks = asyncio.run(cancel_on_signal(deploy_and_run(Path(data_directory))))
    except asyncio.CancelledError:
        sys.exit("The run was interrupted by a signal.")
    except TimeoutError:
        sys.exit(f"The run did not finish within {RUN_TIMEOUT_SECONDS} s. See the logs in {LOG_DIRECTORY}.")
    for check in checks:
        print(f"{'PASS' if check.has_passed else 'FAIL'}  {check.invariant}: {check.evidence}")
    print(f"Finished in {time.monotonic() - started_at:.0f} s")
    return 0 if all(check.has_passed for check in checks) else 1


if __name__ == "__main__":
    sys.exit(main())
