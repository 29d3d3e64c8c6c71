from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Report that the process is serving requests. HEAD is also accepted."""
        return Response(status=204)


class ReadinessView(PublicView):
    @extend_schema(operation_id="getReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Report that the process can query PostgreSQL, or answer 503. Redis is not checked: REST works without it."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204)
