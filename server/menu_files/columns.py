import re
from decimal import Decimal
from enum import StrEnum
from typing import cast

from menu.models import Category, Product
from menu_files.text import build_match_key


class Column(StrEnum):
    CATEGORY_EN = "category_en"
    CATEGORY_AR = "category_ar"
    NAME_EN = "name_en"
    NAME_AR = "name_ar"
    DESCRIPTION_EN = "description_en"
    DESCRIPTION_AR = "description_ar"
    PRICE = "price"
    DAILY_LIMIT = "daily_limit"


Value = str | Decimal | int | None

CATEGORY_COLUMNS = (Column.CATEGORY_EN, Column.CATEGORY_AR)
NAME_COLUMNS = (Column.NAME_EN, Column.NAME_AR)
PRODUCT_ATTRIBUTES = {
    Column.NAME_EN: "name_en",
    Column.NAME_AR: "name_ar",
    Column.DESCRIPTION_EN: "desc_en",
    Column.DESCRIPTION_AR: "desc_ar",
    Column.PRICE: "price_qar",
    Column.DAILY_LIMIT: "daily_limit",
}

# The English and Arabic column of a text, with its English and Arabic headers.
_TEXT_HEADERS = [
    (CATEGORY_COLUMNS, ["category", "category name", "section"], ["الفئة", "اسم الفئة", "التصنيف", "القسم"]),
    (
        NAME_COLUMNS,
        ["name", "product", "product name", "item", "item name"],
        ["الاسم", "المنتج", "اسم المنتج", "الصنف", "اسم الصنف"],
    ),
    ((Column.DESCRIPTION_EN, Column.DESCRIPTION_AR), ["description", "desc"], ["الوصف", "وصف المنتج"]),
]
_ENGLISH_LABELS = ["en", "english", "in english", "إنجليزي", "الإنجليزي", "الإنجليزية", "بالإنجليزي", "بالإنجليزية"]
_ARABIC_LABELS = ["ar", "arabic", "in arabic", "عربي", "العربي", "العربية", "بالعربي", "بالعربية"]
_CURRENCY_LABELS = ["", "qar", "qr", "in qar", "ر.ق", "ريال", "بالريال", "ريال قطري", "بالريال القطري"]
_LETTER_VARIANTS = str.maketrans("أإآةى", "اااهي")


def _build_header_key(header: str) -> str:
    return re.sub(r"[\W_]", "", build_match_key(header)).translate(_LETTER_VARIANTS)


def _list_headers() -> dict[str, Column]:
    headers = {f"{header} {label}": Column.PRICE for header in ("price", "السعر") for label in _CURRENCY_LABELS}
    headers |= dict.fromkeys(["daily limit", "الحد اليومي"], Column.DAILY_LIMIT)
    for (en_column, ar_column), en_headers, ar_headers in _TEXT_HEADERS:
        # A header that names no language stands for the language that it is written in.
        headers |= dict.fromkeys(en_headers, en_column) | dict.fromkeys(ar_headers, ar_column)
        for header in en_headers + ar_headers:
            for column, labels in ((en_column, _ENGLISH_LABELS), (ar_column, _ARABIC_LABELS)):
                headers |= {f"{header} {label}": column for label in labels}
                headers |= {f"{label} {header}": column for label in labels}
    return headers


_COLUMNS_BY_HEADER_KEY = {_build_header_key(header): column for header, column in _list_headers().items()}


def find_column(header: str) -> Column | None:
    """Ignores case, spaces, punctuation and the common spelling variants of Arabic letters."""
    return _COLUMNS_BY_HEADER_KEY.get(_build_header_key(header))


def get_product_values(product: Product) -> dict[Column, Value]:
    """Return every column in file order. `product` must not be deleted, which guarantees its category."""
    category = cast("Category", product.category)
    values: dict[Column, Value] = {
        Column.CATEGORY_EN: category.name_en,
        Column.CATEGORY_AR: category.name_ar,
    }
    return values | {column: getattr(product, attribute) for column, attribute in PRODUCT_ATTRIBUTES.items()}
