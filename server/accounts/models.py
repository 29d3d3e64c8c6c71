from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from common.models import NAME_MAX_LENGTH, STORAGE_NAME_MAX_LENGTH, UuidModel


class Locale(models.TextChoices):
    EN = "en"
    AR = "ar"


class DevicePlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class User(UuidModel, AbstractBaseUser):
    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    email_verified = models.BooleanField(default=False)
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


class DeviceToken(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    # A signed-out device must stop receiving pushes.
    session = models.ForeignKey(Session, models.CASCADE, related_name="device_tokens")
    token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=16, choices=DevicePlatform)
