from enum import StrEnum
from uuid import UUID

from common.events import get_workspace_group, publish_event


class Resource(StrEnum):
    WORKSPACE = "workspace"
    BRANCHES = "branches"
    MENU = "menu"
    TEAM = "team"


def publish_resource_change(*, workspace_id: UUID, resource: Resource) -> None:
    """Tell every member's app to refetch `resource`. The event carries no data, so it needs no role filter."""
    publish_event(
        group=get_workspace_group(workspace_id),
        name="resource.changed",
        data={"resource": resource, "workspaceId": workspace_id},
    )
