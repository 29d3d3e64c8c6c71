from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.serializers import validate_input
from workspaces import access, selectors, services
from workspaces.models import Branch
from workspaces.serializers import (
    BranchBusySerializer,
    BranchPauseSerializer,
    BranchSerializer,
    BranchUpdateSerializer,
    NewBranchSerializer,
    NewWorkspaceSerializer,
    WorkspaceSerializer,
    WorkspaceUpdateSerializer,
)


class WorkspaceListView(APIView):
    @extend_schema(operation_id="listWorkspaces", responses=WorkspaceSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(WorkspaceSerializer(selectors.list_memberships(user=request.user), many=True).data)

    @extend_schema(operation_id="createWorkspace", request=NewWorkspaceSerializer, responses={201: WorkspaceSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create a workspace in `pending_review`. A caller who owns one gets 409 `already_owner`."""
        values = validate_input(NewWorkspaceSerializer, request.data)
        membership = services.create_workspace(user=request.user, values=values)
        return Response(WorkspaceSerializer(membership).data, status=201)


class WorkspaceView(APIView):
    @extend_schema(operation_id="getWorkspace", responses=WorkspaceSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(WorkspaceSerializer(access.get_membership(user=request.user, workspace_id=id)).data)

    @extend_schema(operation_id="updateWorkspace", request=WorkspaceUpdateSerializer, responses=WorkspaceSerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Edit the restaurant's profile. Owner only."""
        changes = validate_input(WorkspaceUpdateSerializer, request.data)
        membership = services.update_workspace(user=request.user, workspace_id=id, changes=changes)
        return Response(WorkspaceSerializer(membership).data)


class BranchListView(APIView):
    @extend_schema(operation_id="listBranches", responses=BranchSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the branches that the caller may access, oldest first."""
        now = timezone.now()
        branches = selectors.list_branches(user=request.user, workspace_id=id)
        states = [selectors.compute_branch_state(branch, now) for branch in branches]
        return Response(BranchSerializer(states, many=True).data)

    @extend_schema(operation_id="createBranch", request=NewBranchSerializer, responses={201: BranchSerializer})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add a branch. Owner only."""
        values = validate_input(NewBranchSerializer, request.data)
        branch = services.create_branch(user=request.user, workspace_id=id, values=values)
        return _build_branch_response(branch, status=201)


class BranchView(APIView):
    @extend_schema(operation_id="getBranch", responses=BranchSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _build_branch_response(access.get_branch_for_user(user=request.user, branch_id=id))

    @extend_schema(operation_id="updateBranch", request=BranchUpdateSerializer, responses=BranchSerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Edit a branch. For the owner and the branch's managers."""
        changes = validate_input(BranchUpdateSerializer, request.data)
        return _build_branch_response(services.update_branch(user=request.user, branch_id=id, changes=changes))


class BranchPauseView(APIView):
    @extend_schema(operation_id="pauseBranch", request=BranchPauseSerializer, responses=BranchSerializer)
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Refuse new orders, replacing any current pause. For the owner and the branch's managers."""
        body = validate_input(BranchPauseSerializer, request.data)
        return _build_branch_response(services.pause_branch(user=request.user, branch_id=id, **body))

    @extend_schema(operation_id="resumeBranch", responses={200: BranchSerializer})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _build_branch_response(services.resume_branch(user=request.user, branch_id=id))


class BranchBusyView(APIView):
    @extend_schema(operation_id="startBusyPeriod", request=BranchBusySerializer, responses=BranchSerializer)
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Add preparation time for one hour from now. For the owner and the branch's managers."""
        body = validate_input(BranchBusySerializer, request.data)
        return _build_branch_response(services.start_busy_period(user=request.user, branch_id=id, **body))

    @extend_schema(operation_id="endBusyPeriod", responses={200: BranchSerializer})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _build_branch_response(services.end_busy_period(user=request.user, branch_id=id))


def _build_branch_response(branch: Branch, status: int = 200) -> Response:
    return Response(BranchSerializer(selectors.compute_branch_state(branch, timezone.now())).data, status=status)
