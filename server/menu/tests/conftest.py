import pytest

from menu.tests.factories import CategoryFactory, ProductFactory, VariantGroupFactory, VariantOptionFactory
from testing.clients import create_user_client
from workspaces.tests.factories import BranchFactory, MembershipFactory


@pytest.fixture
def workspace(branch):
    return branch.workspace


@pytest.fixture
def other_branch(workspace):
    return BranchFactory(workspace=workspace)


@pytest.fixture
def manager_client(workspace, branch):
    return create_user_client(MembershipFactory(workspace=workspace, role="manager", branch_ids=[branch.id]).user)


@pytest.fixture
def category(workspace):
    return CategoryFactory(workspace=workspace)


@pytest.fixture
def product(workspace, category):
    return ProductFactory(workspace=workspace, category=category)


@pytest.fixture
def group(product):
    """An optional group of `product` with the options Small and Large."""
    group = VariantGroupFactory(product=product)
    for sort_index, name in enumerate(["Small", "Large"]):
        VariantOptionFactory(group=group, name_en=name, sort_index=sort_index)
    return group
