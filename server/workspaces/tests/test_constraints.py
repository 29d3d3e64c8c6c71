import pytest
from django.db import IntegrityError

from workspaces.tests.factories import BranchFactory, MembershipFactory


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"name_en": ""}, "branch_has_name"),
        ({"lat": 25.0}, "branch_pin_is_complete"),
        ({"lat": 91.0, "lng": 51.0}, "branch_pin_is_in_range"),
        ({"code_prefix": "A"}, "branch_code_prefix_is_unique"),
    ],
)
def test_database_refuses_invalid_branch(branch, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        BranchFactory(workspace=branch.workspace, **fields)


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"role": "owner", "branch_ids": []}, "membership_one_owner"),
        ({"status": "invited", "invite_email": "a@example.com", "branch_ids": []}, "membership_invite_has_branch"),
        ({"user": None}, "membership_active_has_user"),
        ({"status": "invited"}, "membership_invite_has_email"),
    ],
)
def test_database_refuses_invalid_membership(branch, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        MembershipFactory(**{"workspace": branch.workspace, "branch_ids": [branch.id], **fields})


def test_database_refuses_to_remove_owner(branch):
    with pytest.raises(IntegrityError, match="membership_owner_is_active"):
        branch.workspace.memberships.update(status="removed")
