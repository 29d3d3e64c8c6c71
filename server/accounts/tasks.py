from celery import shared_task

from accounts.services import delete_expired_sessions


@shared_task
def clear_expired_sessions() -> None:
    delete_expired_sessions()
