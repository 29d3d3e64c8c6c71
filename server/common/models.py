import uuid

from django.db import models
from django.db.models import Q

NAME_MAX_LENGTH = 80
TEXT_MAX_LENGTH = 500
STORAGE_NAME_MAX_LENGTH = 200
PRICE_MAX_DIGITS = 8


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class NamedModel(UuidModel):
    """A record named in English, Arabic or both. A subclass's Meta must extend `constraints`, not replace it."""

    name_en = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default="")
    name_ar = models.CharField(max_length=NAME_MAX_LENGTH, blank=True, default="")

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(name="%(class)s_has_name", condition=~Q(name_en="", name_ar="")),
        ]
