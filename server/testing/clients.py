from django.conf import settings
from rest_framework.test import APIClient

from accounts.services import create_session
from accounts.tokens import issue_token


def create_token(user):
    return issue_token(create_session(user=user))


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_user_client(user):
    return create_token_client(create_token(user))


def create_marketplace_client():
    return create_token_client(settings.MARKETPLACE_API_KEY)


def get_outcome(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, response.json()["code"] if response.status_code >= 400 else None
