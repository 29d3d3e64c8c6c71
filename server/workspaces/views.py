from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from workspaces import access, selectors
from workspaces.serializers import BranchSerializer, WorkspaceSerializer


class WorkspaceListView(APIView):
    @extend_schema(operation_id="listWorkspaces", responses=WorkspaceSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(WorkspaceSerializer(selectors.list_memberships(user=request.user), many=True).data)


class WorkspaceView(APIView):
    @extend_schema(operation_id="getWorkspace", responses=WorkspaceSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(WorkspaceSerializer(access.get_membership(user=request.user, workspace_id=id)).data)


class BranchListView(APIView):
    @extend_schema(operation_id="listBranches", responses=BranchSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the branches that the caller may access, oldest first."""
        now = timezone.now()
        branches = selectors.list_branches(user=request.user, workspace_id=id)
        states = [selectors.compute_branch_state(branch, now) for branch in branches]
        return Response(BranchSerializer(states, many=True).data)


class BranchView(APIView):
    @extend_schema(operation_id="getBranch", responses=BranchSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        branch = access.get_branch_for_user(user=request.user, branch_id=id)
        return Response(BranchSerializer(selectors.compute_branch_state(branch, timezone.now())).data)
