from django.conf import settings
from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone

from accounts.errors import InvalidCredentialsError
from accounts.models import Session, User
from common.errors import NotAuthenticatedError
from common.events import close_user_streams


def sign_in(*, email: str, password: str) -> Session:
    user = authenticate(email=email.lower(), password=password)
    if user is None:
        raise InvalidCredentialsError
    return create_session(user=user)


def create_session(*, user: User) -> Session:
    return Session.objects.create(user=user, expires_at=timezone.now() + settings.SESSION_LIFETIME)


def extend_session(*, session: Session) -> None:
    updated_count = Session.objects.filter(id=session.id).update(expires_at=timezone.now() + settings.SESSION_LIFETIME)
    if updated_count == 0:
        raise NotAuthenticatedError


@transaction.atomic
def sign_out(*, session: Session) -> None:
    close_user_streams(user_id=session.user_id, session_id=session.id)
    session.delete()


def delete_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()


def update_profile(*, user: User, changes: dict[str, str]) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    return user
