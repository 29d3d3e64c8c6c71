import pytest

from team.tests.factories import create_manager
from testing.clients import create_user_client
from workspaces.tests.factories import BranchFactory


@pytest.fixture
def other_branch(branch):
    return BranchFactory(workspace=branch.workspace)


@pytest.fixture
def manager(branch):
    return create_manager(branch)


@pytest.fixture
def manager_client(manager):
    return create_user_client(manager.user)
