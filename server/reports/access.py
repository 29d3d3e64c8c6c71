from uuid import UUID

from django.db.models import Q

from accounts.models import User
from common.errors import PermissionDeniedError
from workspaces.access import get_membership, list_branch_scopes
from workspaces.models import Role


def get_report_scope(*, user: User, workspace_id: UUID, branch_id: UUID | None) -> Q:
    """Return the condition on Order or SoldItem for the branches that `user` may report on, archived ones included."""
    if get_membership(user=user, workspace_id=workspace_id).role == Role.STAFF:
        raise PermissionDeniedError
    scopes = list_branch_scopes(user=user, workspace_id=workspace_id, branch_id=branch_id)
    branch_ids = [scope.branch_id for scope in scopes]
    # `workspace_id` lets PostgreSQL read several branches in time order from one index.
    in_workspace = Q(workspace_id=workspace_id)
    return in_workspace if None in branch_ids else in_workspace & Q(branch_id__in=branch_ids)
