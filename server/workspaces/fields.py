import math
from typing import Any

import phonenumbers
from rest_framework import serializers

from common.digits import normalize_digits
from workspaces.errors import INVALID_PHONE

CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
PHONE_REGION = "QA"


class QatarPhoneField(serializers.CharField):
    """Accepts a mobile or landline number, with or without the country code, and gives its E.164 form."""

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(normalize_digits(super().to_internal_value(data)), PHONE_REGION)
        except phonenumbers.NumberParseException as error:
            raise serializers.ValidationError(str(INVALID_PHONE)) from error
        # E.164 has no extension, so accepting one would drop it silently.
        if number.extension or not phonenumbers.is_valid_number_for_region(number, PHONE_REGION):
            raise serializers.ValidationError(str(INVALID_PHONE))
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class ClockTimeField(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(CLOCK_TIME_PATTERN)

    def to_internal_value(self, data: Any) -> str:
        return normalize_digits(super().to_internal_value(data))


class CoordinateField(serializers.FloatField):
    def __init__(self, *, max_degrees: int) -> None:
        super().__init__(min_value=-max_degrees, max_value=max_degrees, allow_null=True, required=False)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # The string "NaN" parses, and passes both range validators.
        if math.isnan(degrees):
            self.fail("invalid")
        return degrees
