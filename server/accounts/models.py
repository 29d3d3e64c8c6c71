from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from common.models import NAME_MAX_LENGTH, STORAGE_NAME_MAX_LENGTH, UuidModel

DEVICE_TOKEN_MAX_LENGTH = 512


class Locale(models.TextChoices):
    EN = "en"
    AR = "ar"


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class CodePurpose(models.TextChoices):
    VERIFICATION = "verification"
    RESET = "reset"


class User(UuidModel, AbstractBaseUser):
    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    email_verified = models.BooleanField(default=False)
    # The end of the resend cooldown.
    verification_resend_at = models.DateTimeField(null=True, blank=True)
    display_name = models.CharField(max_length=NAME_MAX_LENGTH)
    photo = models.CharField(max_length=STORAGE_NAME_MAX_LENGTH, blank=True, default="")
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.EN)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="user_email_is_lowercase", condition=Q(email=Lower("email"))),
            models.CheckConstraint(name="user_locale_is_known", condition=Q(locale__in=Locale.values)),
        ]


class Session(UuidModel):
    """One sign-in on one device. Deleting the row revokes every token issued for it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)


class MailCode(UuidModel):
    """A single-use code sent by mail. Only its hash is stored."""

    user = models.ForeignKey(User, models.CASCADE, related_name="mail_codes")
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField(db_index=True)


class DeviceToken(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    # A signed-out device must stop receiving pushes.
    session = models.ForeignKey(Session, models.CASCADE, related_name="device_tokens")
    token = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, unique=True)
    platform = models.CharField(max_length=16, choices=DevicePlatform)
