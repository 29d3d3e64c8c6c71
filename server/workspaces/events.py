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


def publish_resource_change(*, workspace_id: UUID, resource: Resource, product_id: UUID | None = None) -> None:
    """Tell every member's app to refetch `resource`. The event carries only ids, so it needs no role filter."""
    group = get_workspace_group(workspace_id)
    _publish_to_group(group, workspace_id=workspace_id, resource=resource, product_id=product_id)


def publish_invites_change(*, user_id: UUID, workspace_id: UUID) -> None:
    _publish_to_group(get_user_group(user_id), workspace_id=workspace_id, resource=Resource.INVITES, product_id=None)


def _publish_to_group(group: str, *, workspace_id: UUID, resource: Resource, product_id: UUID | None) -> None:
    data = {"resource": resource, "workspaceId": workspace_id, "productId": product_id}
    publish_event(group=group, name="resource.changed", data=data)
