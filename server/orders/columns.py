from datetime import datetime
from typing import Any

from django.db.models import TextField
from django.db.models.functions import Cast


class InstantColumn(Cast):
    """Reads a non-null DateTimeField through `datetime.fromisoformat`. Django's timestamp loader is pure Python."""

    def __init__(self, field_name: str) -> None:
        super().__init__(field_name, TextField())

    def convert_value(self, value: str, expression: Any, connection: Any) -> datetime:
        return datetime.fromisoformat(value)
