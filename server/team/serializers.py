from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.serializers import EMAIL_MAX_LENGTH
from common.serializers import BoundedListField, InstantField, Serializer
from team.errors import OWNER_ROLE_NOT_ASSIGNABLE
from uploads.serializers import MediaUrlField
from workspaces.limits import MAX_BRANCH_COUNT
from workspaces.models import MembershipStatus, Role


class AssignableRoleField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Role.choices, help_text="`manager` or `staff`.", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        if data == Role.OWNER:
            raise serializers.ValidationError(str(OWNER_ROLE_NOT_ASSIGNABLE))
        return super().to_internal_value(data)


class BranchIdsField(BoundedListField):
    child = serializers.UUIDField()

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(source="branch_ids", min_length=1, max_length=MAX_BRANCH_COUNT, **kwargs)

    def to_internal_value(self, data: Any) -> list[UUID]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class TeamEntrySerializer(Serializer):
    id = serializers.UUIDField(source="target.id")
    workspaceId = serializers.UUIDField(source="target.workspace_id")
    role = serializers.ChoiceField(Role.choices, source="target.role")
    branchIds = serializers.ListField(
        source="branch_ids",
        child=serializers.UUIDField(),
        help_text="Only the branches that the caller may access. Empty for the owner, who has all, "
        "and for a member whose last branch was archived.",
    )
    canEdit = serializers.BooleanField(source="can_edit", help_text="Whether the caller may change or remove it.")
    createdAt = InstantField(source="target.created_at")


class MembershipSerializer(TeamEntrySerializer):
    userId = serializers.UUIDField(source="target.user_id")
    displayName = serializers.CharField(source="target.user.display_name")
    photoUrl = MediaUrlField(source="target.user.photo")
    email = serializers.EmailField(source="member_email", allow_null=True, help_text="Null when the caller is staff.")
    status = serializers.ChoiceField(MembershipStatus.choices, source="target.status")


class MembershipUpdateSerializer(Serializer):
    role = AssignableRoleField(required=False)
    branchIds = BranchIdsField(required=False)


class OwnershipTransferSerializer(Serializer):
    membershipId = serializers.UUIDField(source="membership_id", help_text="An active manager.")


class InviteSerializer(TeamEntrySerializer):
    email = serializers.EmailField(source="target.invite_email")
    resendAt = InstantField(source="resend_at", help_text="The earliest time of the next mail.")


class NewInviteSerializer(Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)
    role = AssignableRoleField()
    branchIds = BranchIdsField()


class InviteBranchSerializer(Serializer):
    id = serializers.UUIDField()
    nameEn = serializers.CharField(source="name_en")
    nameAr = serializers.CharField(source="name_ar")


class InviteWorkspaceSerializer(InviteBranchSerializer):
    logoUrl = MediaUrlField(source="logo")


class ReceivedInviteSerializer(Serializer):
    id = serializers.UUIDField(source="invite.id")
    workspace = InviteWorkspaceSerializer(source="invite.workspace")
    role = serializers.ChoiceField(Role.choices, source="invite.role")
    branches = InviteBranchSerializer(many=True)
    invitedByName = serializers.CharField(source="invite.invited_by.display_name", allow_null=True)
    createdAt = InstantField(source="invite.created_at")
