from celery import shared_task

from mail.services import delete_old_mail, send_next_mail


@shared_task
def send_due_mail() -> None:
    while send_next_mail():
        pass


@shared_task
def clear_old_mail() -> None:
    delete_old_mail()
