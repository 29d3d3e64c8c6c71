"""The demo users. Only the accounts in dev/logins.json can sign in."""

import json
from pathlib import Path

from django.contrib.auth.hashers import make_password

from accounts.models import User
from workspaces.models import Branch, Membership, MembershipStatus, Role, Workspace

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text(encoding="utf-8"))
ACCOUNTS_BY_ROLE = {account["role"]: account for account in LOGINS["accounts"]}


def create_login_user(role: Role) -> User:
    account = ACCOUNTS_BY_ROLE[role]
    return create_user(account["email"], account["displayName"], password=LOGINS["password"])


def create_user(email: str, display_name: str, password: str | None = None) -> User:
    return User.objects.create(
        email=email, display_name=display_name, password=make_password(password), email_verified=True
    )


def create_team(workspace: Workspace, branches: list[Branch]) -> list[Membership]:
    first, second, third = (branch.id for branch in branches)
    members = [
        (create_login_user(Role.MANAGER), Role.MANAGER, [first, second]),
        (create_login_user(Role.STAFF), Role.STAFF, [first]),
        (create_user("hessa@example.com", "حصة المري"), Role.MANAGER, [third]),
        (create_user("anil@example.com", "Anil Thapa"), Role.STAFF, [first, second]),
        (create_user("mostafa@example.com", "مصطفى عادل"), Role.STAFF, [second]),
        (create_user("grace@example.com", "Grace Wanjiru"), Role.STAFF, [third]),
    ]
    return [
        Membership.objects.create(
            workspace=workspace, user=user, role=role, branch_ids=branch_ids, status=MembershipStatus.ACTIVE
        )
        for user, role, branch_ids in members
    ]


def create_pending_invite(workspace: Workspace, branch: Branch) -> None:
    Membership.objects.create(
        workspace=workspace,
        role=Role.STAFF,
        branch_ids=[branch.id],
        status=MembershipStatus.INVITED,
        invite_email="yousef@example.com",
        invited_by=workspace.owner,
    )
