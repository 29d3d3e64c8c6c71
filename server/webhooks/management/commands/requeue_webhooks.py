from typing import Any

from django.core.management.base import BaseCommand

from webhooks.services import requeue_abandoned_webhooks


class Command(BaseCommand):
    help = "Retry the webhooks that were abandoned after 24 hours, with their original ids."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Requeued events: {requeue_abandoned_webhooks()}")
