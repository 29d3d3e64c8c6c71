from common.errors import ApiError
from common.i18n import Message


class InvalidCredentialsError(ApiError):
    status_code = 400
    code = "invalid_credentials"
    message = Message(en="The e-mail or password is incorrect.", ar="البريد الإلكتروني أو كلمة المرور غير صحيحة.")


class EmailNotVerifiedError(ApiError):
    status_code = 403
    code = "email_not_verified"
    message = Message(en="Verify your e-mail address to continue.", ar="أكّد بريدك الإلكتروني للمتابعة.")


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    message = Message(en="This link has expired or was already used.", ar="انتهت صلاحية هذا الرابط أو سبق استخدامه.")
