from celery import shared_task

from webhooks.services import delete_old_webhooks


@shared_task
def clear_old_webhooks() -> None:
    delete_old_webhooks()
