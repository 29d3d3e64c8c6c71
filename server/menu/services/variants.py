"""A group or option that is sent with its id keeps it, one without an id is new, and one left out is deleted."""

from collections import defaultdict
from collections.abc import Collection
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User
from activity.services import PriceChange, record_price_changes
from common.i18n import Message
from menu.access import filter_variant_groups, lock_record_for_editor
from menu.errors import DUPLICATE_ENTRY, UNKNOWN_GROUP, UNKNOWN_OPTION
from menu.events import publish_product_change
from menu.models import Product, VariantGroup, VariantOption
from menu.rules import check_selection_range
from workspaces.errors import FieldError
from workspaces.models import Membership
from workspaces.rules import apply_changes

OPTION_FIELDS = ["name_en", "name_ar", "price_delta_qar", "sort_index"]
PRICE_FIELD_INDEX = OPTION_FIELDS.index("price_delta_qar")


@transaction.atomic
def update_variant_group(
    *, user: User, group_id: UUID, options: list[dict[str, Any]] | None = None, **changes: Any
) -> tuple[Membership, VariantGroup]:
    membership, group = lock_record_for_editor(user=user, records=filter_variant_groups(), record_id=group_id)
    apply_changes(group, changes)
    stored_option_ids = set(group.options.values_list("id", flat=True))
    check_selection_range(group, option_count=len(stored_option_ids if options is None else options))
    if options is not None:
        _check_ids(options, stored_ids=stored_option_ids, path="options", unknown_message=UNKNOWN_OPTION)
        _replace_options(_build_options(group, options), stored=group.options.all(), product=group.product, actor=user)
    group.save(update_fields=changes.keys())
    publish_product_change(group.product)
    return membership, group


@transaction.atomic
def delete_variant_group(*, user: User, group_id: UUID) -> None:
    _, group = lock_record_for_editor(user=user, records=filter_variant_groups(), record_id=group_id)
    group.delete()
    publish_product_change(group.product)


def replace_variant_groups(product: Product, entries: list[dict[str, Any]], *, actor: User) -> None:
    """Run it in the transaction that saves `product`. Its query count does not grow with `entries`."""
    stored_group_ids = set(product.variant_groups.values_list("id", flat=True))
    stored_option_ids = _get_option_ids_by_group(stored_group_ids)
    _check_ids(entries, stored_ids=stored_group_ids, path="variantGroups", unknown_message=UNKNOWN_GROUP)

    groups, options = [], []
    for index, entry in enumerate(entries):
        path_prefix = f"variantGroups.{index}."
        group_values = dict(entry)
        option_entries = group_values.pop("options")
        group = VariantGroup(product_id=product.id, sort_index=index, **group_values)
        check_selection_range(group, option_count=len(option_entries), path_prefix=path_prefix)
        _check_ids(
            option_entries,
            stored_ids=stored_option_ids[group.id],
            path=f"{path_prefix}options",
            unknown_message=UNKNOWN_OPTION,
        )
        groups.append(group)
        options += _build_options(group, option_entries)

    VariantGroup.objects.bulk_create(
        groups,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["name_en", "name_ar", "required", "min_selections", "max_selections", "sort_index"],
    )
    stored_options = VariantOption.objects.filter(group_id__in=stored_group_ids)
    _replace_options(options, stored=stored_options, product=product, actor=actor)
    VariantGroup.objects.filter(id__in=stored_group_ids - {group.id for group in groups}).delete()


def _get_option_ids_by_group(group_ids: Collection[UUID]) -> defaultdict[UUID, set[UUID]]:
    option_ids = defaultdict(set)
    for group_id, option_id in VariantOption.objects.filter(group_id__in=group_ids).values_list("group_id", "id"):
        option_ids[group_id].add(option_id)
    return option_ids


def _check_ids(entries: list[dict[str, Any]], *, stored_ids: set[UUID], path: str, unknown_message: Message) -> None:
    """The upserts match by id alone, so an id outside `stored_ids` would overwrite another product's row."""
    seen_ids = set()
    for index, entry in enumerate(entries):
        if "id" not in entry:
            continue
        if entry["id"] not in stored_ids:
            raise FieldError(f"{path}.{index}.id", unknown_message)
        if entry["id"] in seen_ids:
            raise FieldError(f"{path}.{index}.id", DUPLICATE_ENTRY)
        seen_ids.add(entry["id"])


def _build_options(group: VariantGroup, entries: list[dict[str, Any]]) -> list[VariantOption]:
    return [VariantOption(group_id=group.id, sort_index=index, **entry) for index, entry in enumerate(entries)]


def _replace_options(
    options: list[VariantOption], *, stored: QuerySet[VariantOption], product: Product, actor: User
) -> None:
    """Write only the differences, because a save sends up to 2,000 options and usually changes few."""
    stored_values = {row[0]: row[1:] for row in stored.values_list("id", *OPTION_FIELDS)}
    get_values = attrgetter(*OPTION_FIELDS)
    changed = [option for option in options if get_values(option) != stored_values.get(option.id)]
    stored.filter(id__in=stored_values.keys() - {option.id for option in options}).delete()
    VariantOption.objects.bulk_create(changed, update_conflicts=True, unique_fields=["id"], update_fields=OPTION_FIELDS)
    price_changes = [
        PriceChange(product, stored_values[option.id][PRICE_FIELD_INDEX], option.price_delta_qar, option)
        for option in changed
        if option.id in stored_values
    ]
    record_price_changes(actor=actor, workspace_id=product.workspace_id, changes=price_changes)
