from uuid import UUID

from menu.access import filter_products
from menu.models import Product


def list_menu_products(workspace_id: UUID) -> list[Product]:
    """List the products in menu order, with their categories loaded."""
    products = filter_products().filter(workspace_id=workspace_id).select_related("category")
    return list(products.order_by("category__sort_index", "category_id", "created_at", "id"))
