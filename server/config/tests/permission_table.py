"""The permission rows of all packages, and a client for each of their actors."""

from importlib import import_module

from django.conf import settings
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from testing.clients import create_marketplace_client, create_user_client
from workspaces.tests.factories import BranchFactory, MembershipFactory, WorkspaceFactory

ROWS = [
    row
    for path in sorted(settings.BASE_DIR.glob("*/tests/permissions.py"))
    for row in import_module(f"{path.parts[-3]}.tests.permissions").ROWS
]


def create_member(branch, **fields):
    return MembershipFactory(workspace=branch.workspace, branch_ids=[branch.id], **fields).user


USER_BUILDERS = {
    "owner": lambda branch: branch.workspace.owner,
    "manager": lambda branch: create_member(branch, role="manager"),
    "staff": create_member,
    "other_branch_manager": lambda branch: create_member(BranchFactory(workspace=branch.workspace), role="manager"),
    "other_branch_staff": lambda branch: create_member(BranchFactory(workspace=branch.workspace)),
    "invited": lambda branch: create_member(branch, status="invited", invite_email="invited@example.com"),
    "removed": lambda branch: create_member(branch, status="removed"),
    "outsider": lambda branch: WorkspaceFactory().owner,
    "unverified": lambda branch: create_member(branch, user=UserFactory(email_verified=False)),
}


def create_actor_client(actor, branch):
    if actor == "anonymous":
        return APIClient()
    if actor == "marketplace":
        return create_marketplace_client()
    return create_user_client(USER_BUILDERS[actor](branch))
