from django.db import transaction

from accounts.codes import consume_code, issue_code
from accounts.mails import build_reset_mail
from accounts.models import CodePurpose, User
from accounts.registration import mark_email_verified
from accounts.services import revoke_all_sessions
from common.rate_limits import consume_rate_limit, reset_rate_limit
from mail.services import queue_mail


def request_password_reset(*, email: str) -> None:
    """Known and unknown addresses have the same outcome for the caller, rate limit included."""
    email = email.lower()
    consume_rate_limit("reset_mail", subject=email)
    user = User.objects.filter(email=email).first()
    # An anonymized account has no usable password.
    if user is None or not user.has_usable_password():
        return
    with transaction.atomic():
        code = issue_code(user=user, purpose=CodePurpose.RESET)
        content = build_reset_mail(display_name=user.display_name, code=code)
        queue_mail(recipient=user.email, language=user.locale, content=content)


def reset_password(*, code: str, password: str) -> None:
    with transaction.atomic():
        user = consume_code(code=code, purpose=CodePurpose.RESET)
        user.set_password(password)
        user.save(update_fields=["password"])
        # The code proves access to the mailbox, as a verification code does.
        mark_email_verified(user=user)
        revoke_all_sessions(user=user)
    reset_rate_limit("failed_sign_in", subject=user.email)
