from enum import StrEnum
from uuid import UUID

from common.events import get_user_group, get_workspace_group, publish_event


class Resource(StrEnum):
    WORKSPACE = "workspace"
    BRANCHES = "branches"
    MENU = "menu"
    TEAM = "team"
    # The invites addressed to one user.
    INVITES = "invites"


def publish_resource_change(*, workspace_id: UUID, resource: Resource) -> None:
    """Tell every member's app to refetch `resource`. The event carries no data, so it needs no role filter."""
    _publish_to_group(get_workspace_group(workspace_id), workspace_id=workspace_id, resource=resource)


def publish_invites_change(*, user_id: UUID, workspace_id: UUID) -> None:
    _publish_to_group(get_user_group(user_id), workspace_id=workspace_id, resource=Resource.INVITES)


def _publish_to_group(group: str, *, workspace_id: UUID, resource: Resource) -> None:
    publish_event(group=group, name="resource.changed", data={"resource": resource, "workspaceId": workspace_id})
