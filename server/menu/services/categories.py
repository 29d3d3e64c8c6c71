from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from menu.access import filter_products, lock_menu_for_editor, lock_record_for_editor
from menu.errors import CategoriesChangedError, CategoryLimitError, CategoryNotEmptyError
from menu.events import publish_menu_change
from menu.limits import MAX_CATEGORY_COUNT
from menu.models import Category
from menu.selectors import list_categories
from workspaces.rules import apply_changes


@transaction.atomic
def create_category(*, user: User, workspace_id: UUID, values: dict[str, Any]) -> Category:
    lock_menu_for_editor(user=user, workspace_id=workspace_id)
    categories = list_categories(workspace_id)
    if len(categories) >= MAX_CATEGORY_COUNT:
        raise CategoryLimitError
    sort_index = categories[-1].sort_index + 1 if categories else 0
    category = Category.objects.create(workspace_id=workspace_id, sort_index=sort_index, **values)
    publish_menu_change(workspace_id)
    return category


@transaction.atomic
def update_category(*, user: User, category_id: UUID, changes: dict[str, Any]) -> Category:
    _, category = lock_record_for_editor(user=user, records=Category.objects.all(), record_id=category_id)
    apply_changes(category, changes)
    category.save(update_fields=changes.keys())
    publish_menu_change(category.workspace_id)
    return category


@transaction.atomic
def delete_category(*, user: User, category_id: UUID) -> None:
    _, category = lock_record_for_editor(user=user, records=Category.objects.all(), record_id=category_id)
    if filter_products().filter(category=category).exists():
        raise CategoryNotEmptyError
    category.delete()
    publish_menu_change(category.workspace_id)


@transaction.atomic
def reorder_categories(*, user: User, workspace_id: UUID, category_ids: list[UUID]) -> list[Category]:
    lock_menu_for_editor(user=user, workspace_id=workspace_id)
    categories_by_id = {category.id: category for category in list_categories(workspace_id)}
    if sorted(category_ids) != sorted(categories_by_id):
        raise CategoriesChangedError
    categories = [categories_by_id[category_id] for category_id in category_ids]
    for sort_index, category in enumerate(categories):
        category.sort_index = sort_index
    Category.objects.bulk_update(categories, ["sort_index"])
    publish_menu_change(workspace_id)
    return categories
