from typing import Any

from django.utils import timezone
from rest_framework.throttling import BaseThrottle

from accounts.models import User
from accounts.registration import RESEND_COOLDOWN
from common.errors import TooManyRequestsError


class VerificationResendThrottle(BaseThrottle):
    """Starts the cooldown with a conditional UPDATE, so exactly one of several concurrent requests passes."""

    def allow_request(self, request: Any, view: Any) -> bool:
        if request.user.email_verified:
            return True
        now = timezone.now()
        idle_user = User.objects.filter(id=request.user.id).exclude(verification_resend_at__gt=now)
        if idle_user.update(verification_resend_at=now + RESEND_COOLDOWN) == 0:
            request.user.refresh_from_db(fields=["verification_resend_at"])
            # DRF's own Throttled exception carries neither `retryAt` nor our error code.
            raise TooManyRequestsError(retry_at=request.user.verification_resend_at or now)
        return True
