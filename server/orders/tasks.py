from celery import shared_task

from orders.escalation import escalate_branch_orders, list_branch_ids_to_escalate


@shared_task
def escalate_unanswered_orders() -> None:
    for branch_id in list_branch_ids_to_escalate():
        escalate_branch_orders(branch_id)
