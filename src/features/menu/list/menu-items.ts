import type { Category, Product } from '@/src/api/schema';
import { matchesSearch } from '@/src/lib/search-text';

export type MenuItem =
  | { type: 'category'; key: string; category: Category; productCount: number }
  | { type: 'emptyCategory'; key: string; category: Category }
  | { type: 'products'; key: string; products: Product[] };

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

function buildProductItems(products: Product[], columnCount: number): MenuItem[] {
  return products.flatMap((product, index): MenuItem[] =>
    index % columnCount === 0
      ? [{ type: 'products', key: product.id, products: products.slice(index, index + columnCount) }]
      : [],
  );
}

/** The rows of the Menu tab. A search covers the names in both languages and omits categories without a match. */
export function buildMenuItems(
  categories: Category[],
  products: Product[],
  filter: MenuFilter,
  columnCount: number,
): MenuItem[] {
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
      if (categoryProducts.length > 0) return [heading, ...buildProductItems(categoryProducts, columnCount)];
      return isSearching ? [] : [heading, { type: 'emptyCategory', key: `${category.id}/empty`, category }];
    });
}
