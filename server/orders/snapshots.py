"""The copy of the menu that an order keeps, so that later menu edits never change it."""

from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from common.models import NamedModel
from menu.models import Product, VariantOption
from uploads.media import get_media_path


class LocalizedText(TypedDict):
    en: str
    ar: str


class OptionSnapshot(TypedDict):
    id: str
    groupName: LocalizedText
    name: LocalizedText
    priceDeltaQar: str


class ItemSnapshot(TypedDict):
    """The API's OrderItem, except that `imageUrl` is a path: PUBLIC_URL may change after the order is stored."""

    productId: str
    nameSnapshot: LocalizedText
    imageUrl: str | None
    qty: int
    optionIds: list[str]
    options: list[OptionSnapshot]
    unitPriceQar: str
    lineTotalQar: str
    note: str | None


def build_item_snapshot(*, product: Product, options: list[VariantOption], qty: int, note: str | None) -> ItemSnapshot:
    unit_price = product.price_qar + sum(option.price_delta_qar for option in options)
    return {
        "productId": str(product.id),
        "nameSnapshot": _get_localized_name(product),
        "imageUrl": get_media_path(product.image) if product.image else None,
        "qty": qty,
        "optionIds": [str(option.id) for option in options],
        "options": [_build_option_snapshot(option) for option in options],
        "unitPriceQar": f"{unit_price:.2f}",
        "lineTotalQar": f"{unit_price * qty:.2f}",
        "note": note or None,
    }


def calculate_total(items: Iterable[ItemSnapshot]) -> Decimal:
    return sum((Decimal(item["lineTotalQar"]) for item in items), Decimal("0.00"))


def count_product_quantities(items: Iterable[ItemSnapshot]) -> Counter[UUID]:
    quantities: Counter[UUID] = Counter()
    for item in items:
        quantities[UUID(item["productId"])] += item["qty"]
    return quantities


def _build_option_snapshot(option: VariantOption) -> OptionSnapshot:
    return {
        "id": str(option.id),
        "groupName": _get_localized_name(option.group),
        "name": _get_localized_name(option),
        "priceDeltaQar": f"{option.price_delta_qar:.2f}",
    }


def _get_localized_name(record: NamedModel) -> LocalizedText:
    return {"en": record.name_en, "ar": record.name_ar}
