"""Every member reads the menu, owners and managers edit it, and availability follows branch assignments.

Each write holds the workspace's lock and reads its target after taking it. That keeps the limits exact,
and keeps a product from being saved into a category that is being deleted.
"""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from common.errors import NotFoundError, PermissionDeniedError
from menu.models import Category, Product, VariantGroup, VariantOption
from team.errors import UNKNOWN_BRANCH
from workspaces.access import get_membership, lock_workspace_for_member
from workspaces.errors import FieldError
from workspaces.models import Branch, Membership, Role

MenuRecord = TypeVar("MenuRecord", Category, Product, VariantGroup, VariantOption)


def filter_products() -> QuerySet[Product]:
    return Product.objects.filter(deleted=False)


def filter_variant_groups() -> QuerySet[VariantGroup]:
    return VariantGroup.objects.filter(product__deleted=False).select_related("product")


def filter_variant_options() -> QuerySet[VariantOption]:
    return VariantOption.objects.filter(group__product__deleted=False).select_related("group__product")


def get_record(*, user: User, records: QuerySet[MenuRecord], record_id: UUID) -> tuple[Membership, MenuRecord]:
    record = _get_or_raise(records, record_id)
    return get_membership(user=user, workspace_id=record.workspace_id), record


def lock_record_for_member(
    *, user: User, records: QuerySet[MenuRecord], record_id: UUID
) -> tuple[Membership, MenuRecord]:
    membership = lock_workspace_for_member(user=user, workspace_id=_get_or_raise(records, record_id).workspace_id)
    return membership, _get_or_raise(records, record_id)


def lock_record_for_editor(
    *, user: User, records: QuerySet[MenuRecord], record_id: UUID
) -> tuple[Membership, MenuRecord]:
    membership = lock_menu_for_editor(user=user, workspace_id=_get_or_raise(records, record_id).workspace_id)
    return membership, _get_or_raise(records, record_id)


def lock_menu_for_editor(*, user: User, workspace_id: UUID) -> Membership:
    membership = lock_workspace_for_member(user=user, workspace_id=workspace_id)
    if membership.role not in (Role.OWNER, Role.MANAGER):
        raise PermissionDeniedError
    return membership


def list_workspace_branch_ids(workspace_id: UUID) -> list[UUID]:
    """List every branch that is not archived, oldest first, without authorization."""
    branches = Branch.objects.filter(workspace_id=workspace_id, archived=False).order_by("created_at", "code_prefix")
    return list(branches.values_list("id", flat=True))


def list_accessible_branch_ids(membership: Membership) -> list[UUID]:
    return list(filter(membership.can_access_branch, list_workspace_branch_ids(membership.workspace_id)))


def require_branches(membership: Membership, branch_ids_by_path: Mapping[str, UUID]) -> None:
    """Authorize branch ids from a request body, each keyed by its path there."""
    known_ids = set(list_workspace_branch_ids(membership.workspace_id))
    for path, branch_id in branch_ids_by_path.items():
        if branch_id not in known_ids:
            raise FieldError(path, UNKNOWN_BRANCH)
        if not membership.can_access_branch(branch_id):
            raise PermissionDeniedError


def _get_or_raise(records: QuerySet[MenuRecord], record_id: UUID) -> MenuRecord:
    record = records.filter(id=record_id).first()
    if record is None:
        raise NotFoundError
    return record
