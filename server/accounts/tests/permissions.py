from accounts.tests.factories import PASSWORD, UserFactory
from testing.permissions import Call, PermissionRow, allow_anyone, allow_signed_in, allow_verified


def prepare_login(branch):
    return Call(data={"email": UserFactory().email, "password": PASSWORD})


ROWS = [
    PermissionRow("POST", "/auth/login", allow_anyone(200), prepare_login),
    PermissionRow("POST", "/auth/refresh", allow_verified(200)),
    PermissionRow("POST", "/auth/logout", allow_signed_in(204)),
    PermissionRow("GET", "/me", allow_signed_in(200)),
    PermissionRow("PATCH", "/me", allow_signed_in(200), lambda branch: Call(data={"locale": "ar"})),
]
