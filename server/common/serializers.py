from datetime import datetime
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from common.digits import normalize_digits
from common.models import PRICE_MAX_DIGITS
from common.time import format_instant

# DRF's Serializer is generic only in its type stubs.
Serializer = serializers.Serializer[Any]


def validate_input(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    """Return the validated values, keyed by each field's `source`, or raise a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class LocalizedTextSerializer(Serializer):
    """One of the two may be empty; show the other in its place."""

    en = serializers.CharField()
    ar = serializers.CharField()


class InstantField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            # DRF handles the overflow only for a `value` that has an offset.
            self.fail("overflow")

    def to_representation(self, value: datetime) -> str:
        return format_instant(value)


class MoneyField(serializers.DecimalField):
    """A non-negative QAR amount as a decimal string. A third decimal is refused, not rounded."""

    def __init__(self, *, max_digits: int = PRICE_MAX_DIGITS, **kwargs: Any) -> None:
        super().__init__(max_digits=max_digits, decimal_places=2, min_value=Decimal(0), **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        return super().to_internal_value(normalize_digits(data) if isinstance(data, str) else data)


class BoundedListField(serializers.ListField):
    """Checks `max_length` first. DRF's ListField validates every element before it refuses a long list."""

    max_length: int

    def run_child_validation(self, data: list[Any]) -> Any:
        if len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().run_child_validation(data)
