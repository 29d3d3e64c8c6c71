"""Random customers and baskets."""

from random import Random

from django.utils import timezone

from menu.models import Product, VariantOption
from menu.selectors import get_available_products
from orders.snapshots import ItemSnapshot, build_item_snapshot
from workspaces.models import Branch

FIRST_NAMES = [
    *("Maryam", "Hamad", "Priya", "Omar", "Sara", "James", "Aisha", "Rahul", "Leila", "Yousef", "Elena", "Joseph"),
    *("محمد", "فاطمة", "خالد", "العنود", "عبدالله", "حصة", "جاسم", "ريم", "سلطان", "دانة"),
]
NOTES = [
    "No onions, please",
    "Sauce on the side",
    "Nut allergy: please pack it separately",
    "Cutlery for two",
    "بدون بصل لو سمحت",
    "زيادة ليمون",
    "الصلصة في علبة منفصلة",
]
MEAL_CATEGORY_NAMES = {"Breakfast", "Mains", "Sandwiches"}
OPTIONAL_GROUP_PROBABILITY = 0.5


class BasketGenerator:
    """Builds baskets of one meal plus sides, desserts and drinks, from what is available at `branch`."""

    def __init__(self, branch: Branch, random: Random) -> None:
        self.random = random
        category_names = dict(branch.workspace.products.values_list("id", "category__name_en"))
        available = get_available_products(branch=branch, product_ids=category_names, now=timezone.now())
        # A fixed order makes the seeded choices repeatable.
        products = sorted(available.values(), key=lambda product: product.name_en)
        self.meals = [product for product in products if category_names[product.id] in MEAL_CATEGORY_NAMES]
        self.extras = [product for product in products if product not in self.meals]

    def build_items(self, *, line_count: int, note: str | None = None) -> list[ItemSnapshot]:
        meal = self._build_item(self.random.choice(self.meals), note)
        return [meal, *(self._build_item(extra, None) for extra in self.random.sample(self.extras, line_count - 1))]

    def _build_item(self, product: Product, note: str | None) -> ItemSnapshot:
        options: list[VariantOption] = []
        for group in product.variant_groups.all():
            if group.required or self.random.random() < OPTIONAL_GROUP_PROBABILITY:
                selection_count = self.random.randint(max(group.min_selections, 1), group.max_selections)
                options += self.random.sample(list(group.options.all()), selection_count)
        return build_item_snapshot(product=product, options=options, qty=self.random.choice([1, 1, 1, 2, 2]), note=note)
