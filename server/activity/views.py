from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from activity.selectors import list_activity
from activity.serializers import ActivityPageSerializer, ActivityQuerySerializer
from common.serializers import validate_input


class ActivityListView(APIView):
    @extend_schema(operation_id="listActivity", parameters=[ActivityQuerySerializer], responses=ActivityPageSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """List changes, newest first. A manager gets prices, ownership and their own branches. Staff get 403."""
        query = validate_input(ActivityQuerySerializer, request.query_params)
        return Response(ActivityPageSerializer(list_activity(user=request.user, workspace_id=id, **query)).data)
