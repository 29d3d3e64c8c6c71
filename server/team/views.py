from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.serializers import validate_input
from team import selectors
from team.payloads import build_membership_payload
from team.serializers import (
    InviteSerializer,
    MembershipSerializer,
    MembershipUpdateSerializer,
    NewInviteSerializer,
    OwnershipTransferSerializer,
    ReceivedInviteSerializer,
)
from team.services import invites, members
from workspaces.serializers import WorkspaceSerializer


class MembershipListView(APIView):
    @extend_schema(operation_id="listMemberships", responses=MembershipSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the owner and the active members who share a branch with the caller, oldest first."""
        entries = selectors.list_members(user=request.user, workspace_id=id)
        return Response([build_membership_payload(entry) for entry in entries])


class MembershipView(APIView):
    @extend_schema(operation_id="getMembership", responses=MembershipSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(build_membership_payload(selectors.get_member(user=request.user, membership_id=id)))

    @extend_schema(operation_id="updateMembership", request=MembershipUpdateSerializer, responses=MembershipSerializer)
    def patch(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """`branchIds` replaces the assignments at the caller's branches. Assignments elsewhere are kept."""
        changes = validate_input(MembershipUpdateSerializer, request.data)
        entry = members.update_member(user=request.user, membership_id=id, **changes)
        return Response(build_membership_payload(entry))

    @extend_schema(operation_id="removeMembership", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Remove a member from the caller's branches, or leave. The owner cannot be removed."""
        members.remove_member(user=request.user, membership_id=id)
        return Response(status=204)


class OwnershipTransferView(APIView):
    @extend_schema(operation_id="transferWorkspace", request=OwnershipTransferSerializer, responses=WorkspaceSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Make a manager the owner. The caller becomes a manager of every branch."""
        values = validate_input(OwnershipTransferSerializer, request.data)
        membership = members.transfer_ownership(user=request.user, workspace_id=id, **values)
        return Response(WorkspaceSerializer(membership).data)


class WorkspaceInviteListView(APIView):
    @extend_schema(operation_id="listWorkspaceInvites", responses=InviteSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List the pending invites to the caller's branches, oldest first. Staff get 403."""
        entries = selectors.list_workspace_invites(user=request.user, workspace_id=id)
        return Response(InviteSerializer(entries, many=True).data)

    @extend_schema(operation_id="createInvite", request=NewInviteSerializer, responses={201: InviteSerializer})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        values = validate_input(NewInviteSerializer, request.data)
        entry = invites.create_invite(user=request.user, workspace_id=id, **values)
        return Response(InviteSerializer(entry).data, status=201)


class InviteView(APIView):
    @extend_schema(operation_id="revokeInvite", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Revoke the invite to the caller's branches. It stays pending for any other branch."""
        invites.revoke_invite(user=request.user, invite_id=id)
        return Response(status=204)


class InviteResendView(APIView):
    @extend_schema(operation_id="resendInvite", request=None, responses=InviteSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Send the mail again. Before `resendAt` it is 429."""
        return Response(InviteSerializer(invites.resend_invite(user=request.user, invite_id=id)).data)


class ReceivedInviteListView(APIView):
    @extend_schema(operation_id="listReceivedInvites", responses=ReceivedInviteSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the pending invites to the caller's address, oldest first."""
        return Response(ReceivedInviteSerializer(selectors.list_received_invites(user=request.user), many=True).data)


class InviteAcceptView(APIView):
    @extend_schema(operation_id="acceptInvite", request=None, responses=WorkspaceSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(WorkspaceSerializer(invites.accept_invite(user=request.user, invite_id=id)).data)


class InviteDeclineView(APIView):
    @extend_schema(operation_id="declineInvite", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        invites.decline_invite(user=request.user, invite_id=id)
        return Response(status=204)
