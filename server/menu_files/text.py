"""Cells and stored values pass through the same functions, so an exported value equals its source on import."""

import re
import unicodedata

from common.digits import normalize_digits
from common.spreadsheet import escape_formula

# Characters that XML cannot hold, and `_x000D_`, which is Excel's escape sequence for a carriage return.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_x000D_")
# Zero-width and direction marks, the Arabic tatweel and Arabic vowel marks.
_IGNORED_MARKS = re.compile(r"[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff\u0640\u064b-\u0652]")
# Keyboards and word processors substitute these for each other.
_PLAIN_PUNCTUATION = str.maketrans("‘’“”–—", "''\"\"--")
_FORMULA_ERROR = re.compile(r"#(NULL!|DIV/0!|VALUE!|REF!|NAME\?|NUM!|N/A|SPILL!|CALC!|ERROR!)")
# A legacy code page writes Arabic as question marks, and reads Arabic UTF-8 as pairs that start with Ø or Ù.
_ENCODING_DAMAGE = re.compile(r"(?<!\S)\?{2,}|\ufffd|(?:[ØÙ][^\x00-\x7f]){2}")


def remove_control_characters(text: str) -> str:
    return _CONTROL_CHARACTERS.sub("", text)


def clean_text(text: str) -> str:
    """Undo what saving a file adds: outer and no-break spaces, CRLF and the apostrophe of `escape_formula`."""
    text = unicodedata.normalize("NFC", remove_control_characters(text))
    text = text.replace("\r\n", "\n").replace("\r", "\n").replace("\xa0", " ").strip()
    unescaped = text.lstrip("'")
    return unescaped if escape_formula(unescaped) != unescaped else text


def build_match_key(text: str) -> str:
    """Return a key that ignores case, spacing, digit script, the style of quotes and dashes, and `_IGNORED_MARKS`."""
    text = _IGNORED_MARKS.sub("", unicodedata.normalize("NFKC", clean_text(text)))
    return " ".join(normalize_digits(text).translate(_PLAIN_PUNCTUATION).casefold().split())


def is_formula_error(text: str) -> bool:
    return _FORMULA_ERROR.fullmatch(text) is not None


def has_encoding_damage(text: str) -> bool:
    return _ENCODING_DAMAGE.search(text) is not None
