from decimal import Decimal

import factory

from menu.models import Category, Product, VariantGroup, VariantOption
from workspaces.tests.factories import WorkspaceFactory


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Category

    workspace = factory.SubFactory(WorkspaceFactory)
    name_en = "Mains"


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    workspace = factory.SubFactory(WorkspaceFactory)
    category = factory.SubFactory(CategoryFactory, workspace=factory.SelfAttribute("..workspace"))
    name_en = "Chicken machboos"
    name_ar = "مجبوس دجاج"
    price_qar = Decimal("25.50")


class VariantGroupFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VariantGroup

    product = factory.SubFactory(ProductFactory)
    name_en = "Size"
    name_ar = "الحجم"


class VariantOptionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VariantOption

    group = factory.SubFactory(VariantGroupFactory)
    name_en = "Large"
    name_ar = "كبير"
    price_delta_qar = Decimal("1.50")


def create_products(category, count):
    return Product.objects.bulk_create(
        ProductFactory.build_batch(count, workspace=category.workspace, category=category)
    )
