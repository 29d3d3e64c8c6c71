import pytest

from menu.tests.factories import CategoryFactory, ProductFactory
from menu_files.tests.requests import MenuFileClient


@pytest.fixture
def workspace(branch):
    return branch.workspace


@pytest.fixture
def files(owner_client, workspace):
    return MenuFileClient(owner_client, workspace.id)


@pytest.fixture
def drinks(workspace):
    return CategoryFactory(workspace=workspace, name_en="Drinks", name_ar="المشروبات")


@pytest.fixture
def tea(workspace, drinks):
    return ProductFactory(
        workspace=workspace, category=drinks, name_en="Tea", name_ar="شاي", desc_en="Hot", price_qar=5, daily_limit=40
    )
