"""Builds the API's Membership without a DRF serializer, which would dominate the time of a long list.

`team.serializers.MembershipSerializer` describes the same shape for OpenAPI.
"""

from typing import Any, cast

from accounts.models import User
from common.time import format_instant
from team.selectors import TeamEntry
from uploads.media import get_media_url


def build_membership_payload(entry: TeamEntry) -> dict[str, Any]:
    member = entry.target
    # The constraint `membership_active_has_user` guarantees the user.
    user = cast("User", member.user)
    return {
        "id": member.id,
        "workspaceId": member.workspace_id,
        "role": member.role,
        "branchIds": entry.branch_ids,
        "canEdit": entry.can_edit,
        "createdAt": format_instant(member.created_at),
        "userId": user.id,
        "displayName": user.display_name,
        "photoUrl": get_media_url(user.photo),
        "email": entry.member_email,
        "status": member.status,
    }
