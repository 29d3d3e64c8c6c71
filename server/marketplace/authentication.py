from secrets import compare_digest

from django.conf import settings
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from accounts.tokens import get_bearer_token
from common.errors import NotAuthenticatedError


class MarketplaceKeyAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[None, None]:
        key = get_bearer_token(request.META.get("HTTP_AUTHORIZATION", ""))
        if not compare_digest(key.encode(), settings.MARKETPLACE_API_KEY.encode()):
            raise NotAuthenticatedError
        return None, None
