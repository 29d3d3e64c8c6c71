"""Creating an account and verifying its e-mail address."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.codes import consume_code, issue_code
from accounts.mails import build_verification_mail
from accounts.models import CodePurpose, Session, User
from accounts.services import create_session
from common.errors import InvalidInputError
from common.i18n import Message
from mail.services import queue_mail

RESEND_COOLDOWN = timedelta(seconds=60)
EMAIL_TAKEN = Message(en="An account with this e-mail already exists.", ar="يوجد حساب مسجّل بهذا البريد الإلكتروني.")


def register_user(*, display_name: str, email: str, password: str, locale: str) -> Session:
    fields = {
        "display_name": display_name,
        "password": make_password(password),
        "locale": locale,
        "verification_resend_at": timezone.now() + RESEND_COOLDOWN,
    }
    with transaction.atomic():
        user, is_created = User.objects.get_or_create(email=email.lower(), defaults=fields)
        if not is_created:
            raise InvalidInputError(fields={"email": [str(EMAIL_TAKEN)]})
        queue_verification_mail(user=user)
        return create_session(user=user)


@transaction.atomic
def queue_verification_mail(*, user: User) -> None:
    if user.email_verified:
        return
    code = issue_code(user=user, purpose=CodePurpose.VERIFICATION)
    content = build_verification_mail(display_name=user.display_name, code=code)
    queue_mail(recipient=user.email, language=user.locale, content=content)


@transaction.atomic
def verify_email(*, code: str) -> None:
    mark_email_verified(user=consume_code(code=code, purpose=CodePurpose.VERIFICATION))


def mark_email_verified(*, user: User) -> None:
    user.email_verified = True
    user.verification_resend_at = None
    user.save(update_fields=["email_verified", "verification_resend_at"])
