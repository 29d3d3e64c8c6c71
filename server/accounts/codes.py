"""Single-use codes that prove access to a mailbox."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.access import lock_user
from accounts.errors import InvalidCodeError
from accounts.models import CodePurpose, MailCode, User

CODE_BYTES = 24
CODE_LIFETIMES = {CodePurpose.VERIFICATION: timedelta(hours=24), CodePurpose.RESET: timedelta(hours=1)}


def issue_code(*, user: User, purpose: CodePurpose) -> str:
    """Earlier codes stay valid, because mail can arrive late or out of order."""
    code = secrets.token_hex(CODE_BYTES)
    expires_at = timezone.now() + CODE_LIFETIMES[purpose]
    MailCode.objects.create(user=user, purpose=purpose, code_hash=_hash_code(code), expires_at=expires_at)
    return code


def get_code_user(*, code: str, purpose: CodePurpose) -> User:
    """Leave the code unused. Raise InvalidCodeError if it is unknown, used or expired."""
    valid_codes = MailCode.objects.filter(purpose=purpose, expires_at__gt=timezone.now())
    try:
        return valid_codes.select_related("user").get(code_hash=_hash_code(code)).user
    except MailCode.DoesNotExist as error:
        raise InvalidCodeError from error


def consume_code(*, code: str, purpose: CodePurpose) -> User:
    """Delete the code and its user's others for `purpose`, and return the locked user. Requires a transaction."""
    user = lock_user(get_code_user(code=code, purpose=purpose).id)
    # A concurrent request may have used the code while this one waited for the lock.
    get_code_user(code=code, purpose=purpose)
    user.mail_codes.filter(purpose=purpose).delete()
    return user


def delete_expired_codes() -> None:
    MailCode.objects.filter(expires_at__lte=timezone.now()).delete()


def _hash_code(code: str) -> str:
    # A code has 192 random bits, so a fast hash without a salt is enough.
    return hashlib.sha256(code.encode()).hexdigest()
