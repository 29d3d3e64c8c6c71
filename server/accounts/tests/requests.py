from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD

EMAIL = "noora@example.com"
NEW_PASSWORD = "battery staple"


def register(client=None, **fields):
    body = {"displayName": "Noora", "email": EMAIL, "password": PASSWORD, **fields}
    return (client or APIClient()).post("/auth/register", body)


def sign_in(email, password=PASSWORD):
    return APIClient().post("/auth/login", {"email": email, "password": password})


def confirm_code(code):
    return APIClient().post("/auth/verify/confirm", {"code": code})


def request_reset(email):
    return APIClient().post("/auth/forgot", {"email": email})


def reset_password(code, password=NEW_PASSWORD):
    return APIClient().post("/auth/reset", {"code": code, "password": password})
