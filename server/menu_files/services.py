from copy import copy
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from activity.services import PriceChange, record_price_changes
from menu.access import list_workspace_branch_ids, lock_menu_for_editor
from menu.events import publish_menu_change
from menu.models import Category, Product, ProductUnavailability
from menu.selectors import list_categories
from menu_files.columns import PRODUCT_ATTRIBUTES
from menu_files.errors import ImportHasErrorsError
from menu_files.plan import ChangedProduct, ImportPlan
from menu_files.planner import ImportPlanner
from menu_files.rows import validate_rows
from menu_files.selectors import list_menu_products
from menu_files.table import Table
from workspaces.models import Membership
from workspaces.rules import apply_changes


def plan_import(*, workspace_id: UUID, table: Table) -> ImportPlan:
    rows, errors = validate_rows(table)
    plan = ImportPlan(table.columns, errors)
    categories, products = list_categories(workspace_id), list_menu_products(workspace_id)
    ImportPlanner(plan=plan, workspace_id=workspace_id, categories=categories, products=products).add_rows(rows)
    return plan


@transaction.atomic
def apply_import(*, user: User, workspace_id: UUID, table: Table) -> ImportPlan:
    """Plans again under the lock, because the menu may have changed since the preview."""
    membership = lock_menu_for_editor(user=user, workspace_id=workspace_id)
    plan = plan_import(workspace_id=workspace_id, table=table)
    if plan.errors:
        raise ImportHasErrorsError
    if plan.has_changes:
        Category.objects.bulk_create(plan.new_categories)
        _create_products(membership, [entry.product for entry in plan.new_products])
        price_changes = _update_products(plan.changed_products)
        record_price_changes(actor=user, workspace_id=workspace_id, changes=price_changes)
        publish_menu_change(workspace_id)
    return plan


def _create_products(membership: Membership, products: list[Product]) -> None:
    # The menu is sorted by `created_at`, so distinct values preserve the order of the file.
    now = timezone.now()
    for index, product in enumerate(products):
        product.created_at = now + timedelta(microseconds=index)
    Product.objects.bulk_create(products)
    # As in `create_product`, a product starts switched off at the branches where its author has no access.
    ProductUnavailability.objects.bulk_create(
        ProductUnavailability(product_id=product.id, branch_id=branch_id)
        for branch_id in list_workspace_branch_ids(membership.workspace_id)
        if not membership.can_access_branch(branch_id)
        for product in products
    )


def _update_products(entries: list[ChangedProduct]) -> list[PriceChange]:
    """Works on copies, because the response names each product as the preview did."""
    products, price_changes = [], []
    for entry in entries:
        product = copy(entry.product)
        apply_changes(product, {PRODUCT_ATTRIBUTES[change.column]: change.new_value for change in entry.changes})
        products.append(product)
        price_changes.append(PriceChange(product, entry.product.price_qar, product.price_qar))
    # An upsert, because `bulk_update` builds a CASE branch for every field of every row.
    Product.objects.bulk_create(
        products,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=list(PRODUCT_ATTRIBUTES.values()),
    )
    return price_changes
