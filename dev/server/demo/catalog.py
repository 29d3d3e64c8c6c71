import json
from pathlib import Path
from typing import Any

from demo.media import store_image
from menu.models import Category, OptionUnavailability, Product, VariantGroup, VariantOption
from workspaces.models import Branch, Workspace

MENU_PATH = Path(__file__).parent / "data" / "menu.json"
UNAVAILABLE_OPTION = {"group__product__name_en": "Chicken shawarma", "name_en": "Cheese"}


def create_menu(workspace: Workspace) -> None:
    menu = json.loads(MENU_PATH.read_text(encoding="utf-8"))
    for sort_index, category_fields in enumerate(menu["categories"]):
        products = category_fields.pop("products")
        category = Category.objects.create(workspace=workspace, sort_index=sort_index, **category_fields)
        for product_fields in products:
            groups = [menu["variant_groups"][key] for key in product_fields.pop("variant_groups")]
            product_fields["image"] = store_image(f"products/{product_fields['image']}")
            product = Product.objects.create(workspace=workspace, category=category, **product_fields)
            _create_variant_groups(product, groups)


def switch_off_demo_option(branch: Branch) -> None:
    option = VariantOption.objects.get(group__product__workspace=branch.workspace, **UNAVAILABLE_OPTION)
    OptionUnavailability.objects.create(option=option, branch=branch)


def _create_variant_groups(product: Product, groups: list[dict[str, Any]]) -> None:
    for group_index, fields in enumerate(groups):
        group = VariantGroup.objects.create(
            product=product,
            name_en=fields["name_en"],
            name_ar=fields["name_ar"],
            required=fields["required"],
            min_selections=fields["min"],
            max_selections=fields["max"],
            sort_index=group_index,
        )
        VariantOption.objects.bulk_create(
            VariantOption(group=group, sort_index=option_index, **option_fields)
            for option_index, option_fields in enumerate(fields["options"])
        )
