import re
from decimal import Decimal

from rest_framework.serializers import ValidationError

from menu_files.row_messages import AMBIGUOUS_NUMBER
from menu_files.text import build_match_key

_CURRENCY = r"(?:qar|qr|q\.r|(?:qatari )?riyals?|ر\.? ?ق|ر[يی]ال(?: قطري)?)\.?"
_CURRENCY_AFFIX = re.compile(rf"^{_CURRENCY} ?| ?{_CURRENCY}$")
_AMBIGUOUS_NUMBER = re.compile(r"([1-9][0-9]{0,2})[.,]([0-9]{3})")
_PLAIN_NUMBER = re.compile(r"(?P<whole>-?[0-9]+)(?:[.,](?P<fraction>[0-9]+))?")
# Thousands separators are all alike, and differ from the decimal separator.
_GROUPED_NUMBER = re.compile(
    r"(?P<whole>-?[1-9][0-9]{0,2}(?P<separator>[., '٬])[0-9]{3}(?:(?P=separator)[0-9]{3})*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>[0-9]+))?"
)


def parse_price(text: str) -> Decimal | None:
    return parse_number(_CURRENCY_AFFIX.sub("", build_match_key(text)))


def parse_number(text: str) -> Decimal | None:
    """Return None if `text` is not a number. Raise ValidationError if it has two readings, as `1,250` does."""
    number = build_match_key(text).replace("،", ",")
    if match := _AMBIGUOUS_NUMBER.fullmatch(number):
        fraction = Decimal(f"{match[1]}.{match[2]}").normalize()
        message = AMBIGUOUS_NUMBER.format(value=number, whole=match[1] + match[2], fraction=f"{fraction:f}")
        raise ValidationError(str(message))
    match = _PLAIN_NUMBER.fullmatch(number) or _GROUPED_NUMBER.fullmatch(number)
    if match is None:
        return None
    whole = re.sub(r"[^-0-9]", "", match["whole"])
    return Decimal(f"{whole}.{(match['fraction'] or '').rstrip('0')}")
