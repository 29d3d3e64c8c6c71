"""Adds DELETE to the resources whose other methods belong to lower packages."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from accounts.authentication import AuthenticatedRequest
from accounts.views import MeView
from closure import services
from workspaces.views import BranchView, WorkspaceView


class DeletableMeView(MeView):
    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Leave every workspace and anonymize the account. An owner gets 409 `owns_workspace`."""
        services.delete_account(user=request.user)
        return Response(status=204)


class ClosableWorkspaceView(WorkspaceView):
    @extend_schema(operation_id="closeWorkspace", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Close the workspace permanently. While orders are open it is 409 `has_open_orders`."""
        services.close_workspace(user=request.user, workspace_id=id)
        return Response(status=204)


class ArchivableBranchView(BranchView):
    @extend_schema(operation_id="archiveBranch", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Archive the branch permanently. Owner only. Fails with 409 `last_branch` or `has_open_orders`."""
        services.archive_branch(user=request.user, branch_id=id)
        return Response(status=204)
