from accounts.codes import issue_code
from accounts.models import CodePurpose
from accounts.services import create_session, register_device_token
from accounts.tests.factories import PASSWORD, UserFactory
from testing.permissions import Call, PermissionRow, allow_anyone, allow_signed_in, allow_verified

DEVICE_TOKEN = {"token": "push-token", "platform": "ios"}


def prepare_registration(branch):
    return Call(data={"displayName": "Noora", "email": "new@example.com", "password": PASSWORD})


def prepare_login(branch):
    return Call(data={"email": UserFactory().email, "password": PASSWORD})


def prepare_confirmation(branch):
    return Call(data={"code": issue_code(user=UserFactory(), purpose=CodePurpose.VERIFICATION)})


def prepare_reset(branch):
    return Call(data={"code": issue_code(user=UserFactory(), purpose=CodePurpose.RESET), "password": PASSWORD})


def prepare_owner_device_token(branch):
    return Call(id=register_device_token(session=create_session(user=branch.workspace.owner), **DEVICE_TOKEN).id)


ROWS = [
    PermissionRow("POST", "/auth/register", allow_anyone(201), prepare_registration),
    PermissionRow("POST", "/auth/verify/resend", allow_signed_in(202)),
    PermissionRow("POST", "/auth/verify/confirm", allow_anyone(204), prepare_confirmation),
    PermissionRow("POST", "/auth/forgot", allow_anyone(202), lambda branch: Call(data={"email": UserFactory().email})),
    PermissionRow("POST", "/auth/reset", allow_anyone(204), prepare_reset),
    PermissionRow("POST", "/auth/login", allow_anyone(200), prepare_login),
    PermissionRow("POST", "/auth/refresh", allow_verified(200)),
    PermissionRow("POST", "/auth/logout", allow_signed_in(204)),
    PermissionRow("GET", "/me", allow_signed_in(200)),
    PermissionRow("PATCH", "/me", allow_signed_in(200), lambda branch: Call(data={"locale": "ar"})),
    PermissionRow("POST", "/device-tokens", allow_verified(201), lambda branch: Call(data=DEVICE_TOKEN)),
    PermissionRow("DELETE", "/device-tokens/{id}", allow_verified(404) | {"owner": 204}, prepare_owner_device_token),
]
