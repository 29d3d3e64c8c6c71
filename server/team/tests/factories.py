from uuid import uuid4

from workspaces.tests.factories import MembershipFactory


def create_member(*branches, **fields):
    branch_ids = [branch.id for branch in branches]
    return MembershipFactory(workspace=branches[0].workspace, branch_ids=branch_ids, **fields)


def create_manager(*branches, **fields):
    return create_member(*branches, role="manager", **fields)


def create_invite(*branches, email=None, **fields):
    address = email or f"{uuid4().hex}@example.com"
    return create_member(*branches, user=None, status="invited", invite_email=address, **fields)
