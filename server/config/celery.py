import os
from datetime import timedelta

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("tafaddal")
# Without this, `current_app` is an unconfigured app on every other thread.
app.set_default()
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
# The tasks wait on I/O, and the webhook dispatcher's database connections must not be inherited by a forked pool.
app.conf.worker_pool = "threads"
# With the dispatcher, these threads fill the default database pool of 5 connections.
app.conf.worker_concurrency = 4
# By default the worker exits after 100 failed attempts to reach Redis.
app.conf.broker_connection_max_retries = None
app.steps["worker"].add("webhooks.dispatcher:WebhookDispatcherStep")
app.conf.beat_schedule = {
    "send-due-mail": {"task": "mail.tasks.send_due_mail", "schedule": timedelta(seconds=2)},
    "escalate-unanswered-orders": {
        "task": "orders.tasks.escalate_unanswered_orders",
        "schedule": timedelta(seconds=15),
    },
    "clear-old-mail": {"task": "mail.tasks.clear_old_mail", "schedule": timedelta(hours=1)},
    "clear-old-webhooks": {"task": "webhooks.tasks.clear_old_webhooks", "schedule": timedelta(hours=1)},
    "clear-expired-codes": {"task": "accounts.tasks.clear_expired_codes", "schedule": timedelta(hours=1)},
    "clear-expired-sessions": {"task": "accounts.tasks.clear_expired_sessions", "schedule": timedelta(hours=1)},
}
