from uuid import UUID

from workspaces.events import Resource, publish_resource_change


def publish_menu_change(workspace_id: UUID) -> None:
    publish_resource_change(workspace_id=workspace_id, resource=Resource.MENU)
