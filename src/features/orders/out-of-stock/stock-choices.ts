import type { OrderItem, OrderItemOption } from '@/src/api/schema';
import type { LocalizedText } from '@/src/lib/language';

export interface OrderedProduct {
  productId: string;
  name: LocalizedText;
  options: OrderItemOption[];
}

/** Lists each product of `items` once, with the distinct options of all its lines. */
export function listOrderedProducts(items: OrderItem[]): OrderedProduct[] {
  const namesByProductId = new Map(items.map((item) => [item.productId, item.nameSnapshot]));
  return [...namesByProductId].map(([productId, name]) => {
    const options = items.filter((item) => item.productId === productId).flatMap((item) => item.options);
    return { productId, name, options: [...new Map(options.map((option) => [option.id, option])).values()] };
  });
}

export interface StockChoice {
  /** The id of the option, or else of the product. */
  id: string;
  productId: string;
  optionId?: string;
}

export function listStockChoices(products: OrderedProduct[]): StockChoice[] {
  return products.flatMap(({ productId, options }) => [
    { id: productId, productId },
    ...options.map(({ id }) => ({ id, productId, optionId: id })),
  ]);
}
