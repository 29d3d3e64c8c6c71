import asyncio
import time
from dataclasses import dataclass

from child_process import ChildProcess
from deployment import Deployment
from receivers import Receiver


@dataclass
class Fault:
    """Stops `service` at `start_seconds` into the load, and starts it again after `duration_seconds`."""

    name: str
    service: ChildProcess | Receiver
    start_seconds: int
    duration_seconds: int
    stopped_at: float = 0
    restarted_at: float = 0

    async def inject(self) -> None:
        await asyncio.sleep(self.start_seconds)
        print(f"  {self.start_seconds:>3} s  {self.name} down for {self.duration_seconds} s", flush=True)
        self.stopped_at = time.monotonic()
        await self.service.stop()
        await asyncio.sleep(self.duration_seconds)
        await self.service.start()
        self.restarted_at = time.monotonic()


def define_faults(deployment: Deployment) -> list[Fault]:
    return [
        Fault("SMTP receiver", deployment.smtp_receiver, start_seconds=2, duration_seconds=8),
        Fault("Webhook receiver", deployment.webhook_receiver, start_seconds=4, duration_seconds=8),
        Fault("Celery worker", deployment.worker, start_seconds=15, duration_seconds=3),
        Fault("Redis", deployment.redis, start_seconds=26, duration_seconds=6),
        Fault("PostgreSQL", deployment.postgresql, start_seconds=36, duration_seconds=8),
        # Last, so that no later reconnection hides an event that the killed process did not publish.
        Fault("Server process", deployment.servers[0], start_seconds=55, duration_seconds=2),
    ]
