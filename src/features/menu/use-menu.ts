import { useCategories } from '@/src/api/categories';
import { useBranches } from '@/src/api/branches';
import { useProducts } from '@/src/api/products';

/** The queries of the menu as one. `data` is undefined until all have loaded, so a product never lacks its switch. */
export function useMenu() {
  const categoriesQuery = useCategories();
  const productsQuery = useProducts();
  const branchesQuery = useBranches();
  const queries = [categoriesQuery, productsQuery, branchesQuery];
  const categories = categoriesQuery.data;
  const products = productsQuery.data;

  return {
    data:
      categories && products && branchesQuery.data
        ? { categories, products, fetchedAtMs: productsQuery.dataUpdatedAt }
        : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
