from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies
from rest_framework.serializers import ValidationError

from common.serializers import MoneyField


@pytest.mark.parametrize("text", ["25.50", "25.5", "٢٥٫٥٠", "۲۵٫۵۰"])
def test_amount_is_read_in_any_digits(text):
    assert MoneyField().run_validation(text) == Decimal("25.50")


@pytest.mark.parametrize("text", ["1.005", "-0.01", "NaN", "Infinity", "1e999999", "1000000.00", "25,50"])
def test_invalid_amount_is_refused(text):
    with pytest.raises(ValidationError):
        MoneyField().run_validation(text)


@settings(derandomize=True, deadline=None)
@given(strategies.integers(0, 99_999_999))
def test_amount_survives_round_trip(dirhams):
    text = f"{dirhams // 100}.{dirhams % 100:02}"
    field = MoneyField()

    assert field.to_representation(field.run_validation(text)) == text
