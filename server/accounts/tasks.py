from celery import shared_task

from accounts.codes import delete_expired_codes
from accounts.services import delete_expired_sessions


@shared_task
def clear_expired_sessions() -> None:
    delete_expired_sessions()


@shared_task
def clear_expired_codes() -> None:
    delete_expired_codes()
