import pytest

from menu.tests.factories import ProductFactory


@pytest.fixture
def product(branch):
    return ProductFactory(workspace=branch.workspace)
