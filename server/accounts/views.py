from uuid import UUID

from django.utils import translation
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import password_reset, registration, services
from accounts.authentication import AuthenticatedRequest
from accounts.models import Session
from accounts.serializers import (
    DeviceTokenSerializer,
    ForgotPasswordSerializer,
    LoginSerializer,
    MailCodeSerializer,
    PasswordResetSerializer,
    RegistrationSerializer,
    SessionSerializer,
    TokenSerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from accounts.throttles import VerificationResendThrottle
from accounts.tokens import issue_token
from common.rate_limits import consume_rate_limit, get_client_address
from common.serializers import validate_input
from common.views import PublicView


class UnverifiedAllowedView(APIView):
    permission_classes = []


class RegisterView(PublicView):
    @extend_schema(operation_id="register", request=RegistrationSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        """Create an unverified account in the language of Accept-Language. A taken address is 400 `fields.email`."""
        fields = validate_input(RegistrationSerializer, request.data)
        consume_rate_limit("registration_per_ip", subject=get_client_address(request))
        session = registration.register_user(**fields, locale=translation.get_language_from_request(request))
        return _build_session_response(session, status=201)


class ResendVerificationView(UnverifiedAllowedView):
    throttle_classes = [VerificationResendThrottle]

    def check_throttles(self, request: Request) -> None:
        # DRF throttles before it refuses a method, and only a POST may start the cooldown.
        if request.method == "POST":
            super().check_throttles(request)

    @extend_schema(operation_id="resendVerification", request=None, responses={202: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Mail another link, unless the account is verified. 429 `too_many_requests` before `verificationResendAt`."""
        registration.queue_verification_mail(user=request.user)
        return Response(status=202)


class ConfirmVerificationView(PublicView):
    @extend_schema(operation_id="confirmVerification", request=MailCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """An unknown, used or expired code is 400 `invalid_code`."""
        registration.verify_email(**validate_input(MailCodeSerializer, request.data))
        return Response(status=204)


class ForgotPasswordView(PublicView):
    @extend_schema(operation_id="forgotPassword", request=ForgotPasswordSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        """Mail a reset link. The response is the same for an unknown address."""
        fields = validate_input(ForgotPasswordSerializer, request.data)
        consume_rate_limit("reset_mail_per_ip", subject=get_client_address(request))
        password_reset.request_password_reset(**fields)
        return Response(status=202)


class ResetPasswordView(PublicView):
    @extend_schema(operation_id="resetPassword", request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Set the password and revoke every session. An unknown, used or expired code is 400 `invalid_code`."""
        password_reset.reset_password(**validate_input(PasswordResetSerializer, request.data))
        return Response(status=204)


class LoginView(PublicView):
    @extend_schema(operation_id="login", request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Start a session, also for an unverified account. Wrong credentials are 400 `invalid_credentials`."""
        session = services.sign_in(**validate_input(LoginSerializer, request.data))
        return _build_session_response(session, status=200)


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


class DeviceTokenListView(APIView):
    @extend_schema(
        operation_id="registerDeviceToken", request=DeviceTokenSerializer, responses={201: DeviceTokenSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Bind a push token to this session. Repeating the request returns the same id."""
        fields = validate_input(DeviceTokenSerializer, request.data)
        device_token = services.register_device_token(session=request.auth, **fields)
        return Response(DeviceTokenSerializer(device_token).data, status=201)


class DeviceTokenView(APIView):
    @extend_schema(operation_id="deleteDeviceToken", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        services.delete_device_token(user=request.user, device_token_id=id)
        return Response(status=204)


def _build_session_response(session: Session, *, status: int) -> Response:
    return Response(SessionSerializer({"token": issue_token(session), "user": session.user}).data, status=status)
