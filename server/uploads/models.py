from django.db import models

from common.models import STORAGE_NAME_MAX_LENGTH


class Upload(models.Model):
    """Records who uploaded a file. Anyone can refer to its URL, so only the uploader's actions may delete it."""

    storage_name = models.CharField(max_length=STORAGE_NAME_MAX_LENGTH, primary_key=True)
    # Not a foreign key, because `accounts` depends on this package.
    uploader_id = models.UUIDField()
