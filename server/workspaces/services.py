from copy import copy
from datetime import datetime, timedelta
from itertools import product
from string import ascii_uppercase
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.access import lock_user, require_verified_email
from accounts.models import User
from common.errors import PermissionDeniedError
from common.events import close_user_streams
from common.time import truncate_to_milliseconds
from mail.services import queue_mail
from workspaces.access import lock_branch_for_member, lock_workspace, lock_workspace_for_owner
from workspaces.activity import record_activity
from workspaces.branch_activity import build_branch_entries
from workspaces.errors import INCOMPLETE_PIN, AlreadyOwnerError, BranchLimitError, FieldError
from workspaces.events import Resource, publish_resource_change
from workspaces.limits import MAX_BRANCH_COUNT
from workspaces.mails import build_status_mail
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace, WorkspaceStatus
from workspaces.rules import apply_changes
from workspaces.selectors import find_owned_workspace

BUSY_DURATION = timedelta(hours=1)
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
    apply_changes(workspace, changes)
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
    if "pickup_paused" in changes:
        changes = {"paused_until": None, **changes}
    old_branch = copy(branch)
    apply_changes(branch, changes)
    _validate_pin(branch)
    branch.save(update_fields=changes.keys())
    entries = build_branch_entries(old_branch, branch, now=timezone.now())
    record_activity(actor=user, workspace_id=branch.workspace_id, entries=entries, branch_ids=[branch.id])
    publish_resource_change(workspace_id=branch.workspace_id, resource=Resource.BRANCHES)
    return branch


def pause_branch(*, user: User, branch_id: UUID, minutes: int | None) -> Branch:
    paused_until = None if minutes is None else _compute_end_time(timedelta(minutes=minutes))
    return update_branch(user=user, branch_id=branch_id, changes={"pickup_paused": True, "paused_until": paused_until})


def resume_branch(*, user: User, branch_id: UUID) -> Branch:
    return update_branch(user=user, branch_id=branch_id, changes={"pickup_paused": False})


def start_busy_period(*, user: User, branch_id: UUID, extra_minutes: int) -> Branch:
    changes = {"extra_prep_minutes": extra_minutes, "busy_until": _compute_end_time(BUSY_DURATION)}
    return update_branch(user=user, branch_id=branch_id, changes=changes)


def end_busy_period(*, user: User, branch_id: UUID) -> Branch:
    return update_branch(user=user, branch_id=branch_id, changes={"extra_prep_minutes": 0, "busy_until": None})


def _compute_end_time(duration: timedelta) -> datetime:
    """Truncate to the API's precision, so that a read at the published instant sees the expiry."""
    return truncate_to_milliseconds(timezone.now() + duration)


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
