from uuid import UUID

from django.conf import settings
from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone, translation

from accounts.access import lock_user
from accounts.errors import InvalidCredentialsError
from accounts.models import DeviceToken, Session, User
from common.errors import NotAuthenticatedError, NotFoundError
from common.events import close_user_streams
from common.i18n import Message
from common.rate_limits import consume_rate_limit, reset_rate_limit
from mail.services import delete_recipient_mail
from uploads.services import delete_own_image

DELETED_USER_NAME = Message(en="Deleted account", ar="حساب محذوف")


def check_credentials(*, email: str, password: str) -> User:
    """Raise InvalidCredentialsError, or TooManyRequestsError after too many failures for `email`."""
    email = email.lower()
    # Counting before the check keeps the limit exact under parallel attempts.
    consume_rate_limit("failed_sign_in", subject=email)
    user = authenticate(email=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    reset_rate_limit("failed_sign_in", subject=email)
    return user


def sign_in(*, email: str, password: str) -> Session:
    user = check_credentials(email=email, password=password)
    with transaction.atomic():
        # A reset or deletion that committed during the slow hash check must not leave a session behind.
        if lock_user(user.id).password != user.password:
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


def revoke_all_sessions(*, user: User) -> None:
    user.sessions.all().delete()
    close_user_streams(user_id=user.id)


def delete_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()


def update_profile(*, user: User, changes: dict[str, str]) -> User:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    return user


def register_device_token(*, session: Session, token: str, platform: str) -> DeviceToken:
    """A token identifies a device, so it moves to the account that registered it last."""
    device_token, _ = DeviceToken.objects.update_or_create(
        token=token, defaults={"user": session.user, "session": session, "platform": platform}
    )
    return device_token


def delete_device_token(*, user: User, device_token_id: UUID) -> None:
    device_token = user.device_tokens.filter(id=device_token_id).first()
    if device_token is None:
        raise NotFoundError
    device_token.delete()


@transaction.atomic
def anonymize_user(user: User) -> None:
    """Erase the personal data and every way to sign in. The row stays, because order history refers to it."""
    user = lock_user(user.id)
    revoke_all_sessions(user=user)
    user.mail_codes.all().delete()
    delete_recipient_mail(recipient=user.email)
    delete_own_image(storage_name=user.photo, uploader_id=user.id)
    user.email = f"{user.id.hex}@deleted.invalid"
    user.email_verified = False
    with translation.override(user.locale):
        user.display_name = str(DELETED_USER_NAME)
    user.photo = ""
    user.set_unusable_password()
    user.save()
