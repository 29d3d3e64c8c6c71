import pytest

from menu.tests.factories import ProductFactory, VariantOptionFactory
from team.tests.factories import create_manager
from testing.clients import create_user_client
from workspaces.tests.factories import BranchFactory


@pytest.fixture
def other_branch(branch):
    return BranchFactory(workspace=branch.workspace, name_en="Lusail")


@pytest.fixture
def manager_client(branch):
    return create_user_client(create_manager(branch).user)


@pytest.fixture
def product(branch):
    return ProductFactory(workspace=branch.workspace)


@pytest.fixture
def option(product):
    return VariantOptionFactory(group__product=product)
