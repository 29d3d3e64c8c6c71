# Importing the app here binds every `shared_task` to its broker, in web processes too.
from config.celery import app as celery_app

__all__ = ["celery_app"]
