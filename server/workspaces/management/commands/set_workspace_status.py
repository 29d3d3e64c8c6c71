from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from common.errors import NotFoundError
from workspaces.models import WorkspaceStatus
from workspaces.services import set_workspace_status


class Command(BaseCommand):
    help = "Approve or suspend a workspace, mail its owner and notify its open apps."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("workspace_id", type=UUID)
        parser.add_argument("status", choices=WorkspaceStatus.values)

    def handle(self, *args: Any, workspace_id: UUID, status: str, **options: Any) -> str:
        try:
            workspace = set_workspace_status(workspace_id=workspace_id, status=WorkspaceStatus(status))
        except NotFoundError as error:
            raise CommandError(f"workspace_id {workspace_id} is not the id of an open workspace") from error
        return f"Workspace {workspace.id} has status {workspace.status}."
