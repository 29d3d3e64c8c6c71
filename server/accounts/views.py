from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import AuthenticatedRequest
from accounts.serializers import (
    LoginSerializer,
    SessionSerializer,
    TokenSerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from accounts.tokens import issue_token
from common.serializers import validate_input
from common.views import PublicView


class UnverifiedAllowedView(APIView):
    permission_classes = []


class LoginView(PublicView):
    @extend_schema(operation_id="login", request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Start a session, also for an unverified account. Wrong credentials are 400 `invalid_credentials`."""
        session = services.sign_in(**validate_input(LoginSerializer, request.data))
        return Response(SessionSerializer({"token": issue_token(session), "user": session.user}).data)


class RefreshView(APIView):
    @extend_schema(operation_id="refreshToken", request=None, responses=TokenSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Issue a new token for this session. The previous token stays valid until it expires."""
        services.extend_session(session=request.auth)
        return Response({"token": issue_token(request.auth)})


class LogoutView(UnverifiedAllowedView):
    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revoke every token of this session and end its streams."""
        services.sign_out(session=request.auth)
        return Response(status=204)


class MeView(UnverifiedAllowedView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=UserUpdateSerializer, responses=UserSerializer)
    def patch(self, request: AuthenticatedRequest) -> Response:
        user = services.update_profile(user=request.user, changes=validate_input(UserUpdateSerializer, request.data))
        return Response(UserSerializer(user).data)
