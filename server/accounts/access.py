from uuid import UUID

from django.utils import timezone

from accounts.errors import EmailNotVerifiedError
from accounts.models import Session, User
from common.errors import NotAuthenticatedError

# Built once, because every request clones it.
_SESSIONS_WITH_USER = Session.objects.select_related("user")


def get_active_session(session_id: UUID) -> Session:
    try:
        session = _SESSIONS_WITH_USER.get(id=session_id)
    except Session.DoesNotExist as error:
        raise NotAuthenticatedError from error
    if session.expires_at <= timezone.now():
        raise NotAuthenticatedError
    return session


def lock_user(user_id: UUID) -> User:
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def require_verified_email(user: User) -> None:
    if not user.email_verified:
        raise EmailNotVerifiedError
