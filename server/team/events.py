from uuid import UUID

from accounts.models import User
from common.events import close_user_streams
from workspaces.events import Resource, publish_invites_change, publish_resource_change
from workspaces.models import Membership


def publish_access_change(*members: Membership) -> None:
    """End the streams of `members`, who share a workspace, and tell the rest of the team."""
    for member in members:
        if member.user_id:
            close_user_streams(user_id=member.user_id)
    publish_resource_change(workspace_id=members[0].workspace_id, resource=Resource.TEAM)


def publish_invite_change(*, workspace_id: UUID, emails: list[str]) -> None:
    """Tell the team, and each registered account among `emails`."""
    for user_id in User.objects.filter(email__in=emails).values_list("id", flat=True):
        publish_invites_change(user_id=user_id, workspace_id=workspace_id)
    publish_resource_change(workspace_id=workspace_id, resource=Resource.TEAM)
