from uuid import UUID

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from common.models import PRICE_MAX_DIGITS, STORAGE_NAME_MAX_LENGTH, TEXT_MAX_LENGTH, NamedModel
from workspaces.models import Branch, Workspace


class Category(NamedModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="categories")
    sort_index = models.PositiveIntegerField(default=0)


class Product(NamedModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="products")
    # Only a deleted product can lose its category, so the database refuses to delete a category in use.
    category = models.ForeignKey(Category, models.SET_NULL, null=True, blank=True, related_name="products")
    desc_en = models.CharField(max_length=TEXT_MAX_LENGTH, blank=True, default="")
    desc_ar = models.CharField(max_length=TEXT_MAX_LENGTH, blank=True, default="")
    price_qar = models.DecimalField(max_digits=PRICE_MAX_DIGITS, decimal_places=2)
    image = models.CharField(max_length=STORAGE_NAME_MAX_LENGTH, blank=True, default="")
    # Per branch and Qatar date. Null is unlimited.
    daily_limit = models.PositiveIntegerField(null=True, blank=True)
    deleted = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            *NamedModel.Meta.constraints,
            models.CheckConstraint(name="product_price_is_not_negative", condition=Q(price_qar__gte=0)),
            models.CheckConstraint(name="product_has_category", condition=Q(deleted=True) | Q(category__isnull=False)),
        ]


class ProductUnavailability(models.Model):
    """A product switched off at a branch. Without a row it is available, so a new branch needs no menu write."""

    product = models.ForeignKey(Product, models.CASCADE, related_name="unavailabilities", db_index=False)
    branch = models.ForeignKey(Branch, models.CASCADE, related_name="product_unavailabilities")
    # Null lasts until the product is switched on again.
    until = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="unavailability_is_unique", fields=["product", "branch"])]


class VariantGroup(NamedModel):
    product = models.ForeignKey(Product, models.CASCADE, related_name="variant_groups")
    required = models.BooleanField(default=False)
    min_selections = models.PositiveSmallIntegerField(default=0)
    max_selections = models.PositiveSmallIntegerField(default=1)
    sort_index = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["sort_index", "id"]
        constraints = [
            *NamedModel.Meta.constraints,
            models.CheckConstraint(
                name="variantgroup_range_is_valid",
                condition=Q(max_selections__gte=1, min_selections__lte=F("max_selections")),
            ),
            models.CheckConstraint(
                name="variantgroup_required_has_minimum", condition=Q(required=False) | Q(min_selections__gte=1)
            ),
        ]

    @property
    def workspace_id(self) -> UUID:
        return self.product.workspace_id

    def allows_selection_count(self, count: int) -> bool:
        if count == 0:
            return not self.required
        return self.min_selections <= count <= self.max_selections


class VariantOption(NamedModel):
    group = models.ForeignKey(VariantGroup, models.CASCADE, related_name="options")
    price_delta_qar = models.DecimalField(max_digits=PRICE_MAX_DIGITS, decimal_places=2, default=0)
    sort_index = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["sort_index", "id"]
        constraints = [
            *NamedModel.Meta.constraints,
            models.CheckConstraint(name="variantoption_delta_is_not_negative", condition=Q(price_delta_qar__gte=0)),
        ]

    @property
    def workspace_id(self) -> UUID:
        return self.group.workspace_id


class OptionUnavailability(models.Model):
    """An option switched off at a branch. Without a row it is available."""

    option = models.ForeignKey(VariantOption, models.CASCADE, related_name="unavailabilities", db_index=False)
    branch = models.ForeignKey(Branch, models.CASCADE, related_name="option_unavailabilities")
    # Null lasts until the option is switched on again.
    until = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="option_unavailability_is_unique", fields=["option", "branch"])]


class DailySales(models.Model):
    """The accepted quantity of a product at a branch on one Qatar date. A new date is a new row: nothing resets."""

    product = models.ForeignKey(Product, models.CASCADE, related_name="daily_sales")
    branch = models.ForeignKey(Branch, models.CASCADE, related_name="daily_sales", db_index=False)
    date = models.DateField()
    # `db_default` makes every INSERT return this column, which `add_daily_sales` relies on.
    quantity = models.PositiveIntegerField(default=0, db_default=0)

    class Meta:
        constraints = [models.UniqueConstraint(name="dailysales_is_unique", fields=["branch", "date", "product"])]
