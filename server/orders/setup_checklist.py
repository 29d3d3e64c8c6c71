"""What a new workspace has prepared. The order list shows it until the workspace is approved."""

from dataclasses import dataclass
from uuid import UUID

from accounts.models import User
from menu.models import Product
from workspaces.access import get_membership
from workspaces.hours import build_closed_week
from workspaces.models import MembershipStatus, Role


@dataclass(frozen=True)
class SetupChecklist:
    has_logo: bool
    has_branch: bool
    has_hours: bool
    has_product: bool
    has_team: bool


def get_setup_checklist(*, user: User, workspace_id: UUID) -> SetupChecklist:
    workspace = get_membership(user=user, workspace_id=workspace_id).workspace
    branches = workspace.branches.filter(archived=False)
    return SetupChecklist(
        has_logo=bool(workspace.logo),
        has_branch=branches.exists(),
        has_hours=branches.exclude(hours=build_closed_week()).exists(),
        has_product=Product.objects.filter(workspace=workspace, deleted=False).exists(),
        has_team=workspace.memberships.exclude(role=Role.OWNER).exclude(status=MembershipStatus.REMOVED).exists(),
    )
