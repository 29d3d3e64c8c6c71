import time
from functools import lru_cache
from typing import Any, NamedTuple, cast
from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session
from common.errors import NotAuthenticatedError

VERIFIED_TOKEN_CACHE_SIZE = 10_000


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    expires_at: int


def issue_token(session: Session) -> str:
    token = AccessToken()
    token["sub"] = str(session.user_id)
    token["sid"] = str(session.id)
    return str(token)


def get_bearer_token(authorization_header: str) -> str:
    scheme, _, token = authorization_header.partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise NotAuthenticatedError
    return token


def decode_claims(authorization_header: str) -> TokenClaims:
    """Check the token's signature and expiry. Whether its session still exists is `get_active_session`'s check."""
    claims = _verify_token(get_bearer_token(authorization_header))
    if claims.expires_at <= time.time():
        raise NotAuthenticatedError
    return claims


# A device sends the same token with every request. Failures raise, so only valid tokens are cached.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(encoded_token: str) -> TokenClaims:
    try:
        # simplejwt annotates the encoded string as a Token.
        token = AccessToken(cast("Any", encoded_token))
    except TokenError as error:
        raise NotAuthenticatedError from error
    return TokenClaims(user_id=UUID(token["sub"]), session_id=UUID(token["sid"]), expires_at=token["exp"])
