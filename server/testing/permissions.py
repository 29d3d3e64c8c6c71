"""The vocabulary of the permission table. Each package lists its rows in `tests/permissions.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

# `other_branch_*` are members who are not assigned to the object's branch. `outsider` owns another workspace.
ASSIGNED_ROLES = ("owner", "manager", "staff")
UNASSIGNED_ROLES = ("other_branch_manager", "other_branch_staff")
NON_MEMBERS = ("invited", "removed", "outsider")
ACTORS = (*ASSIGNED_ROLES, *UNASSIGNED_ROLES, *NON_MEMBERS, "unverified", "marketplace", "anonymous")


@dataclass(frozen=True)
class Call:
    id: Any = None
    data: Any = None
    headers: dict[str, str] = field(default_factory=dict)
    format: str = "json"


@dataclass(frozen=True)
class PermissionRow:
    method: str
    route: str
    expected_statuses: dict[str, int]
    # Receives the target branch, creates what the request needs, and describes a valid request.
    prepare_call: Callable[[Any], Call] = lambda branch: Call()


def allow_anyone(status):
    return dict.fromkeys(ACTORS, status)


def allow_signed_in(status):
    return allow_anyone(status) | {"anonymous": 401, "marketplace": 401}


def allow_verified(status):
    return allow_signed_in(status) | {"unverified": 403}


def allow_workspace_members(status):
    return allow_verified(status) | dict.fromkeys(NON_MEMBERS, 404)


def allow_branch_members(status):
    return allow_workspace_members(status) | dict.fromkeys(UNASSIGNED_ROLES, 403)


def allow_marketplace(status):
    return allow_anyone(401) | {"marketplace": status}
