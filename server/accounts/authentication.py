from typing import Any

from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.access import get_active_session, require_verified_email
from accounts.models import Session, User
from accounts.tokens import decode_claims


class AuthenticatedRequest(Request):
    """The type of a request that has passed SessionTokenAuthentication."""

    user: User
    auth: Session


class SessionTokenAuthentication(BaseAuthentication):
    """Refuses a request without a valid token, so a view is private unless it extends PublicView."""

    def authenticate(self, request: Request) -> tuple[User, Session]:
        claims = decode_claims(request.META.get("HTTP_AUTHORIZATION", ""))
        session = get_active_session(claims.session_id)
        return session.user, session


class HasVerifiedEmail(BasePermission):
    def has_permission(self, request: Any, view: Any) -> bool:
        require_verified_email(request.user)
        return True
