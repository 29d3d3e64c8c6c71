from uuid import UUID

from django.utils import timezone

from accounts.errors import EmailNotVerifiedError
from accounts.models import Session, User
from common.errors import NotAuthenticatedError


def get_active_session(session_id: UUID) -> Session:
    try:
        session = Session.objects.select_related("user").get(id=session_id)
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
