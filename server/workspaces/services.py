from itertools import product
from string import ascii_uppercase
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.access import lock_user, require_verified_email
from accounts.models import User
from common.errors import PermissionDeniedError
from common.events import close_user_streams
from mail.services import queue_mail
from workspaces.access import lock_branch_for_member, lock_workspace, lock_workspace_for_owner
from workspaces.errors import INCOMPLETE_PIN, NAME_REQUIRED, AlreadyOwnerError, BranchLimitError, FieldError
from workspaces.events import Resource, publish_resource_change
from workspaces.limits import MAX_BRANCH_COUNT
from workspaces.mails import build_status_mail
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace, WorkspaceStatus
from workspaces.selectors import find_owned_workspace

# A to Z, then AA to ZZ.
CODE_PREFIXES = [*ascii_uppercase, *map("".join, product(ascii_uppercase, repeat=2))]


@transaction.atomic
def create_workspace(*, user: User, values: dict[str, Any]) -> Membership:
    owner = lock_user(user.id)
    # Fails if the account was deleted while this request waited for the lock.
    require_verified_email(owner)
    if find_owned_workspace(owner):
        raise AlreadyOwnerError
    workspace = Workspace.objects.create(owner=owner, **values)
    close_user_streams(user_id=owner.id)
    return Membership.objects.create(workspace=workspace, user=owner, role=Role.OWNER, status=MembershipStatus.ACTIVE)


@transaction.atomic
def update_workspace(*, user: User, workspace_id: UUID, changes: dict[str, Any]) -> Membership:
    membership = lock_workspace_for_owner(user=user, workspace_id=workspace_id)
    workspace = membership.workspace
    _apply_changes(workspace, changes)
    workspace.save(update_fields=changes.keys())
    publish_resource_change(workspace_id=workspace_id, resource=Resource.WORKSPACE)
    return membership


@transaction.atomic
def set_workspace_status(*, workspace_id: UUID, status: WorkspaceStatus) -> Workspace:
    """The operator's decision. Repeating the current status sends nothing."""
    workspace = lock_workspace(workspace_id)
    if workspace.status != status:
        workspace.status = status
        workspace.save(update_fields=["status"])
        owner = workspace.owner
        queue_mail(recipient=owner.email, language=owner.locale, content=build_status_mail(workspace))
        publish_resource_change(workspace_id=workspace_id, resource=Resource.WORKSPACE)
    return workspace


@transaction.atomic
def create_branch(*, user: User, workspace_id: UUID, values: dict[str, Any]) -> Branch:
    workspace = lock_workspace_for_owner(user=user, workspace_id=workspace_id).workspace
    if workspace.branches.filter(archived=False).count() >= MAX_BRANCH_COUNT:
        raise BranchLimitError
    branch = Branch(workspace=workspace, code_prefix=_choose_code_prefix(workspace), **values)
    _validate_pin(branch)
    branch.save()
    # A stream subscribes to the branches that exist when it opens.
    close_user_streams(user_id=user.id)
    publish_resource_change(workspace_id=workspace_id, resource=Resource.BRANCHES)
    return branch


@transaction.atomic
def update_branch(*, user: User, branch_id: UUID, changes: dict[str, Any]) -> Branch:
    membership, branch = lock_branch_for_member(user=user, branch_id=branch_id)
    if membership.role == Role.STAFF:
        raise PermissionDeniedError
    _apply_changes(branch, changes)
    _validate_pin(branch)
    branch.save(update_fields=changes.keys())
    publish_resource_change(workspace_id=branch.workspace_id, resource=Resource.BRANCHES)
    return branch


def _apply_changes(record: Workspace | Branch, changes: dict[str, Any]) -> None:
    """Set `changes` without saving. The name rule depends on the stored name in the other language."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    if not (record.name_en or record.name_ar):
        raise FieldError("nameEn", NAME_REQUIRED)


def _validate_pin(branch: Branch) -> None:
    if (branch.lat is None) != (branch.lng is None):
        raise FieldError("lat" if branch.lat is None else "lng", INCOMPLETE_PIN)


def _choose_code_prefix(workspace: Workspace) -> str:
    """An archived branch keeps its prefix, so an order code identifies one order in the workspace."""
    used_prefixes = set(workspace.branches.values_list("code_prefix", flat=True))
    for prefix in CODE_PREFIXES:
        if prefix not in used_prefixes:
            return prefix
    raise BranchLimitError
