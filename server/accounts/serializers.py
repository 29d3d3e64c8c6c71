from rest_framework import serializers

from accounts.models import Locale
from common.models import NAME_MAX_LENGTH
from common.serializers import Serializer
from uploads.serializers import MediaUrlField

EMAIL_MAX_LENGTH = 254
PASSWORD_MAX_LENGTH = 128


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    displayName = serializers.CharField(source="display_name")
    photoUrl = MediaUrlField(source="photo")
    locale = serializers.ChoiceField(Locale.choices)
    emailVerified = serializers.BooleanField(source="email_verified")


class UserUpdateSerializer(Serializer):
    displayName = serializers.CharField(source="display_name", max_length=NAME_MAX_LENGTH, required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)


class LoginSerializer(Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)
    password = serializers.CharField(max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False)


class TokenSerializer(Serializer):
    token = serializers.CharField()


class SessionSerializer(TokenSerializer):
    user = UserSerializer()
