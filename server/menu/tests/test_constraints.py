import pytest
from django.db import IntegrityError

from menu.models import Category
from menu.tests.factories import ProductFactory, VariantGroupFactory, VariantOptionFactory


@pytest.mark.parametrize(
    ("model_factory", "fields", "constraint_name"),
    [
        (ProductFactory, {"price_qar": -1}, "product_price_is_not_negative"),
        (ProductFactory, {"name_en": "", "name_ar": ""}, "product_has_name"),
        (VariantGroupFactory, {"min_selections": 2, "max_selections": 1}, "variantgroup_range_is_valid"),
        (VariantGroupFactory, {"required": True, "min_selections": 0}, "variantgroup_required_has_minimum"),
        (VariantOptionFactory, {"price_delta_qar": -1}, "variantoption_delta_is_not_negative"),
    ],
)
def test_database_refuses_invalid_record(model_factory, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        model_factory(**fields)


def test_category_with_product_cannot_be_deleted():
    with pytest.raises(IntegrityError, match="product_has_category"):
        ProductFactory().category.delete()


def test_category_with_only_deleted_products_can_be_deleted():
    ProductFactory(deleted=True).category.delete()

    assert not Category.objects.exists()
