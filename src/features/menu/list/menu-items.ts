import type { Category, Product } from '@/src/api/schema';
import { matchesSearch } from '@/src/lib/search-text';

export type MenuItem =
  | { type: 'category'; key: string; category: Category; productCount: number }
  | { type: 'emptyCategory'; key: string; category: Category }
  | { type: 'product'; key: string; product: Product };

export interface MenuFilter {
  search: string;
  categoryId: string | undefined;
}

export function groupProductsByCategory(products: Product[]): Map<string, Product[]> {
  const productsByCategoryId = new Map<string, Product[]>();
  for (const product of products) {
    const categoryProducts = productsByCategoryId.get(product.categoryId) ?? [];
    categoryProducts.push(product);
    productsByCategoryId.set(product.categoryId, categoryProducts);
  }
  return productsByCategoryId;
}

/** The rows of the Menu tab. A search covers the names in both languages and omits categories without a match. */
export function buildMenuItems(categories: Category[], products: Product[], filter: MenuFilter): MenuItem[] {
  const isSearching = filter.search.trim() !== '';
  const productsByCategoryId = groupProductsByCategory(
    isSearching
      ? products.filter(({ nameEn, nameAr }) => matchesSearch(`${nameEn}\n${nameAr}`, filter.search))
      : products,
  );

  return categories
    .filter(({ id }) => filter.categoryId === undefined || id === filter.categoryId)
    .flatMap((category): MenuItem[] => {
      const categoryProducts = productsByCategoryId.get(category.id) ?? [];
      const heading: MenuItem = { type: 'category', key: category.id, category, productCount: categoryProducts.length };
      if (categoryProducts.length > 0) {
        return [
          heading,
          ...categoryProducts.map((product): MenuItem => ({ type: 'product', key: product.id, product })),
        ];
      }
      return isSearching ? [] : [heading, { type: 'emptyCategory', key: `${category.id}/empty`, category }];
    });
}
