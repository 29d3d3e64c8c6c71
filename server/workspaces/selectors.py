from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from accounts.models import User
from workspaces.access import filter_accessible_branches, filter_active_memberships, get_membership
from workspaces.hours import BranchOpenState
from workspaces.models import Branch, Membership, Workspace, WorkspaceStatus


@dataclass(frozen=True)
class BranchWithState:
    branch: Branch
    open_state: BranchOpenState
    next_opening_at: datetime | None
    paused_until: datetime | None
    extra_prep_minutes: int
    busy_until: datetime | None
    changes_at: datetime | None

    @property
    def is_paused(self) -> bool:
        return self.open_state == BranchOpenState.PAUSED


def list_memberships(*, user: User) -> list[Membership]:
    return list(filter_active_memberships(user).select_related("workspace").order_by("created_at", "id"))


def find_owned_workspace(user: User) -> Workspace | None:
    return Workspace.objects.filter(owner=user, closed_at=None).first()


def list_open_workspaces(*, status: WorkspaceStatus | None = None) -> list[Workspace]:
    """List across tenants, for the marketplace operator."""
    workspaces = Workspace.objects.filter(closed_at=None).select_related("owner").order_by("created_at", "id")
    return list(workspaces.filter(status=status) if status else workspaces)


def list_branches(*, user: User, workspace_id: UUID) -> list[Branch]:
    membership = get_membership(user=user, workspace_id=workspace_id)
    return list(filter_accessible_branches([membership]).order_by("created_at", "code_prefix"))


def compute_branch_state(branch: Branch, now: datetime) -> BranchWithState:
    open_state, state_ends_at = _compute_open_state(branch, now)
    busy_until = branch.busy_until if branch.is_busy_at(now) else None
    return BranchWithState(
        branch=branch,
        open_state=open_state,
        next_opening_at=state_ends_at if open_state == BranchOpenState.CLOSED else None,
        paused_until=state_ends_at if open_state == BranchOpenState.PAUSED else None,
        extra_prep_minutes=branch.get_extra_prep_minutes(now),
        busy_until=busy_until,
        changes_at=min(filter(None, [state_ends_at, busy_until]), default=None),
    )


def _compute_open_state(branch: Branch, now: datetime) -> tuple[BranchOpenState, datetime | None]:
    """Return the state at `now`, and the instant at which the clock ends it."""
    if branch.is_paused_at(now):
        return BranchOpenState.PAUSED, branch.paused_until
    open_state = BranchOpenState.OPEN if branch.schedule.is_open_at(now) else BranchOpenState.CLOSED
    return open_state, branch.schedule.find_next_change(now)
