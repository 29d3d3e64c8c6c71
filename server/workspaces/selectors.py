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
    changes_at: datetime | None

    @property
    def next_opening_at(self) -> datetime | None:
        return self.changes_at if self.open_state == BranchOpenState.CLOSED else None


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
    if branch.pickup_paused:
        return BranchWithState(branch, BranchOpenState.PAUSED, changes_at=None)
    open_state = BranchOpenState.OPEN if branch.schedule.is_open_at(now) else BranchOpenState.CLOSED
    return BranchWithState(branch, open_state, changes_at=branch.schedule.find_next_change(now))
