"""A private deployment with the production settings. It shares no process, port or file with the machine's services."""

import asyncio
import base64
import os
import secrets
import shutil
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import psycopg

from child_process import ChildProcess
from network import HOST, generate_free_ports, wait_until_listening
from receivers import SmtpReceiver, WebhookReceiver

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
SERVER_COUNT = 2
# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "nobody" if os.geteuid() == 0 else None


class Deployment:
    def __init__(self, *, data_directory: Path, log_directory: Path) -> None:
        self._data_directory = data_directory
        self._log_directory = log_directory
        ports = generate_free_ports()
        postgresql_port, redis_port = next(ports), next(ports)
        self._server_ports = [next(ports) for _ in range(SERVER_COUNT)]
        webhook_secret = f"whsec_{base64.b64encode(secrets.token_bytes(32)).decode()}"

        self.server_urls = [f"http://{HOST}:{port}" for port in self._server_ports]
        self.database_url = f"postgresql://faults@{HOST}:{postgresql_port}/postgres"
        self.marketplace_key = secrets.token_urlsafe()
        self.smtp_receiver = SmtpReceiver(next(ports))
        self.webhook_receiver = WebhookReceiver(next(ports), webhook_secret)
        self._environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": self.database_url,
            "EMAIL_URL": f"smtp://{HOST}:{self.smtp_receiver.port}",
            "MARKETPLACE_API_KEY": self.marketplace_key,
            "MARKETPLACE_WEBHOOK_SECRET": webhook_secret,
            "MARKETPLACE_WEBHOOK_URL": f"http://{HOST}:{self.webhook_receiver.port}/",
            "MEDIA_ROOT": str(data_directory / "media"),
            "PUBLIC_URL": self.server_urls[0],
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "SECRET_KEY": secrets.token_urlsafe(48),
        }

        self._initdb = self._define_postgresql_program("initdb", "--username=faults", "--auth=trust", "--encoding=UTF8")
        self._migration = self._define_python_module("migrate", "manage", "migrate")
        self.postgresql = self._define_postgresql_program("postgres", "-h", HOST, "-p", str(postgresql_port), "-k", "")
        # Without persistence, a restart loses every subscription, queued task and counter.
        redis_command = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        self.redis = ChildProcess(redis_command, data_directory, log_directory / "redis.log")
        self.servers = [self._define_server(port) for port in self._server_ports]
        worker_options = ["--beat", "--concurrency=2", f"--schedule={data_directory / 'schedule'}"]
        self.worker = self._define_python_module("celery", "celery", "-A", "config", "worker", *worker_options)

    async def start(self) -> None:
        if POSTGRESQL_USER:
            shutil.chown(self._data_directory, POSTGRESQL_USER)
        await self._initdb.run_to_completion()
        for service in (self.postgresql, self.redis, self.smtp_receiver, self.webhook_receiver):
            await service.start()
        await self._wait_for_postgresql()
        await self._migration.run_to_completion()
        for process in (*self.servers, self.worker):
            await process.start()
        for port in self._server_ports:
            await wait_until_listening(port)

    async def stop(self) -> None:
        for process in (self._initdb, self._migration, *self.servers, self.worker, self.redis, self.postgresql):
            await process.stop()
        await self.smtp_receiver.stop()
        await self.webhook_receiver.stop()

    async def _wait_for_postgresql(self) -> None:
        while True:
            with suppress(psycopg.OperationalError):
                async with await psycopg.AsyncConnection.connect(self.database_url):
                    return
            await asyncio.sleep(0.1)

    def _define_postgresql_program(self, name: str, *arguments: str) -> ChildProcess:
        # Debian keeps the server's programs out of PATH.
        program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()  # noqa: S607
        return ChildProcess(
            [f"{program_directory}/{name}", "-D", "postgresql", *arguments],
            self._data_directory,
            self._log_directory / f"{name}.log",
            user=POSTGRESQL_USER,
            # An immediate shutdown writes no checkpoint, so the next start runs crash recovery.
            stop_signal=signal.SIGQUIT,
        )

    def _define_server(self, port: int) -> ChildProcess:
        options = [f"--host={HOST}", f"--port={port}", "--no-access-log"]
        return self._define_python_module(f"server-{port}", "uvicorn", "config.asgi:application", *options)

    def _define_python_module(self, log_name: str, *arguments: str) -> ChildProcess:
        log_path = self._log_directory / f"{log_name}.log"
        return ChildProcess([sys.executable, "-m", *arguments], SERVER_DIRECTORY, log_path, self._environment)
