from types import SimpleNamespace

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from marketplace.tests.requests import build_item, post_order
from menu.tests.requests import build_group, get_error_paths, patch_product, post_product

ARABIC_DIGITS = str.maketrans("0123456789.", "٠١٢٣٤٥٦٧٨٩٫")
# Examples may share the fixtures, because each overwrites everything that it reads.
seeded = settings(
    derandomize=True, deadline=None, max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
dirham_amounts = strategies.integers(0, 99_999_999)


def format_dirhams(dirhams):
    return f"{dirhams // 100}.{dirhams % 100:02}"


@pytest.fixture
def compute_order_total(owner_client, marketplace_client, branch, product):
    def save_and_order(*, price, deltas, qty):
        options = [{"nameEn": "Extra", "priceDeltaQar": delta} for delta in deltas]
        groups = [build_group(options=options, max=len(options))]
        [group] = patch_product(owner_client, product, priceQar=price, variantGroups=groups).json()["variantGroups"]
        item = build_item(product, qty=qty, options=[SimpleNamespace(**option) for option in group["options"]])
        return post_order(marketplace_client, branch, item).json()["totalQar"]

    return save_and_order


def test_total_includes_option_for_each_unit(compute_order_total):
    assert compute_order_total(price="19.99", deltas=["1.50"], qty=3) == "64.47"


@pytest.mark.parametrize("price", ["1.005", 1.005, "١٫٠٠٥"])
def test_price_with_third_decimal_is_refused(owner_client, category, price):
    assert get_error_paths(post_product(owner_client, category, priceQar=price)) == ["priceQar"]


def test_price_in_arabic_digits_is_saved(owner_client, category):
    assert post_product(owner_client, category, priceQar="٢٥٫٥٠").json()["priceQar"] == "25.50"


@seeded
@given(dirhams=dirham_amounts, is_arabic=strategies.booleans())
def test_price_is_stored_exactly(owner_client, product, dirhams, is_arabic):
    price = format_dirhams(dirhams)

    response = patch_product(owner_client, product, priceQar=price.translate(ARABIC_DIGITS) if is_arabic else price)

    assert response.json()["priceQar"] == price


@seeded
@given(dirhams=dirham_amounts, third_decimal=strategies.integers(1, 9))
def test_price_delta_is_never_rounded(owner_client, product, dirhams, third_decimal):
    options = [{"nameEn": "Extra", "priceDeltaQar": f"{format_dirhams(dirhams)}{third_decimal}"}]

    response = patch_product(owner_client, product, variantGroups=[build_group(options=options)])

    assert get_error_paths(response) == ["variantGroups.0.options.0.priceDeltaQar"]


@seeded
@given(
    price=dirham_amounts,
    deltas=strategies.lists(dirham_amounts, min_size=1, max_size=4),
    qty=strategies.integers(1, 20),
)
def test_total_equals_integer_arithmetic(compute_order_total, price, deltas, qty):
    total = compute_order_total(price=format_dirhams(price), deltas=list(map(format_dirhams, deltas)), qty=qty)

    assert total == format_dirhams((price + sum(deltas)) * qty)
