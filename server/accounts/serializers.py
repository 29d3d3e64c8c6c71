from rest_framework import serializers

from accounts.models import DEVICE_TOKEN_MAX_LENGTH, DevicePlatform, Locale
from common.models import NAME_MAX_LENGTH
from common.serializers import InstantField, Serializer
from uploads.serializers import MediaUrlField, MediaUrlInputField

EMAIL_MAX_LENGTH = 254
PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 128


class NewPasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(min_length=PASSWORD_MIN_LENGTH, max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False)


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.CharField(source="display_name")
    photoUrl = MediaUrlField(source="photo")
    locale = serializers.ChoiceField(Locale.choices)
    emailVerified = serializers.BooleanField(source="email_verified")
    verificationResendAt = InstantField(source="verification_resend_at", allow_null=True)


class UserUpdateSerializer(Serializer):
    displayName = serializers.CharField(source="display_name", max_length=NAME_MAX_LENGTH, required=False)
    photoUrl = MediaUrlInputField(source="photo")
    locale = serializers.ChoiceField(Locale.choices, required=False)


class RegistrationSerializer(Serializer):
    displayName = serializers.CharField(source="display_name", max_length=NAME_MAX_LENGTH)
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)
    password = NewPasswordField()


class MailCodeSerializer(Serializer):
    code = serializers.CharField()


class ForgotPasswordSerializer(Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)


class PasswordResetSerializer(MailCodeSerializer):
    password = NewPasswordField()


class LoginSerializer(Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)
    password = serializers.CharField(max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False)


class TokenSerializer(Serializer):
    token = serializers.CharField()


class SessionSerializer(TokenSerializer):
    user = UserSerializer()


class DeviceTokenSerializer(Serializer):
    id = serializers.UUIDField(read_only=True)
    token = serializers.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)
