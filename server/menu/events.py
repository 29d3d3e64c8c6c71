from uuid import UUID

from menu.models import Product
from workspaces.events import Resource, publish_resource_change


def publish_menu_change(workspace_id: UUID) -> None:
    publish_resource_change(workspace_id=workspace_id, resource=Resource.MENU)


def publish_product_change(product: Product) -> None:
    """For a write that affects no other product, so that an app refetches `product` alone."""
    publish_resource_change(workspace_id=product.workspace_id, resource=Resource.MENU, product_id=product.id)
