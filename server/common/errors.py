"""Errors that the API reports. Each package declares its own in its `errors` module."""

import math
from datetime import datetime
from typing import Any

from django.utils import timezone

from common.i18n import Message
from common.time import format_instant


class ApiError(Exception):
    status_code: int
    code: str
    message: Message

    def __init__(self, **details: Any) -> None:
        """`details` become additional keys of the response body."""
        super().__init__(self.code)
        self.details = details

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self.message), **self.details}


class InvalidInputError(ApiError):
    status_code = 400
    code = "validation_error"
    message = Message(en="Some details need correcting.", ar="بعض البيانات تحتاج إلى تصحيح.")


class MalformedRequestError(ApiError):
    status_code = 400
    code = "malformed_request"
    message = Message(en="The request could not be read.", ar="تعذّرت قراءة الطلب.")


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = Message(en="Sign in to continue.", ar="سجّل الدخول للمتابعة.")


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"
    message = Message(en="You don't have permission to do this.", ar="ليست لديك صلاحية للقيام بذلك.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = Message(en="We couldn't find what you asked for.", ar="لم نعثر على ما تبحث عنه.")


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = Message(en="The request is too large.", ar="حجم البيانات المرسلة كبير جدًا.")


class TooManyRequestsError(ApiError):
    status_code = 429
    code = "too_many_requests"
    message = Message(en="Too many attempts. Try again later.", ar="محاولات كثيرة. حاول مرة أخرى لاحقًا.")

    def __init__(self, *, retry_at: datetime) -> None:
        super().__init__(retryAt=format_instant(retry_at))
        self.retry_after_seconds = max(1, math.ceil((retry_at - timezone.now()).total_seconds()))


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = Message(en="Something went wrong on our side. Try again.", ar="حدث خطأ من جهتنا. حاول مرة أخرى.")


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = Message(en="The service is unavailable. Try again shortly.", ar="الخدمة غير متاحة. حاول بعد قليل.")
