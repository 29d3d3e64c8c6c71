from uuid import UUID

from accounts.models import User
from common.errors import PermissionDeniedError
from workspaces.access import get_membership
from workspaces.models import Role


def require_menu_editor(*, user: User, workspace_id: UUID) -> None:
    """Takes no lock, so that reading or writing a file delays no change to the menu."""
    if get_membership(user=user, workspace_id=workspace_id).role == Role.STAFF:
        raise PermissionDeniedError
