import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import { getQatarDate } from '@/src/lib/qatar-time';
import { hasErrorStatus } from '@/src/lib/request-errors';
import { convertToServerTime, getServerTime } from '@/src/lib/server-clock';

import { getBody, type ApiClient } from './client';
import { queryKeys } from './query-keys';
import type { Order, Product } from './schema';

export interface ProductReference {
  workspaceId: string;
  productId: string;
}

/** The requests in one scope run in sequence, so the last tap wins and an older response never replaces a newer one. */
export function getProductScope(productId: string) {
  return { id: `product:${productId}` };
}

function getCachedProducts(queryClient: QueryClient, workspaceId: string): Product[] | undefined {
  return queryClient.getQueryData<Product[]>(queryKeys.products(workspaceId));
}

export function refetchProductList(queryClient: QueryClient, workspaceId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.products(workspaceId) });
}

/** Changes the cached list, and keeps `dataUpdatedAt`, which dates the sales counts of the whole list. */
export function updateCachedProducts(
  queryClient: QueryClient,
  workspaceId: string,
  update: (products: Product[]) => Product[],
): void {
  const queryKey = queryKeys.products(workspaceId);
  const state = queryClient.getQueryState<Product[]>(queryKey);
  if (!state?.data) return;
  queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
  const hasOutdatedCounts = getQatarDate(convertToServerTime(state.dataUpdatedAt)) < getQatarDate(getServerTime());
  // A request in flight would restore the previous value, and `setQueryData` clears an invalidation.
  if (hasOutdatedCounts || state.fetchStatus === 'fetching' || state.isInvalidated) {
    refetchProductList(queryClient, workspaceId);
  }
}

export function storeProduct(queryClient: QueryClient, product: Product): void {
  const cached = getCachedProducts(queryClient, product.workspaceId)?.find(({ id }) => id === product.id);
  updateCachedProducts(queryClient, product.workspaceId, (products) =>
    cached ? products.map((listed) => (listed === cached ? product : listed)) : [...products, product],
  );
  // Only the list has the position of a product in its new category.
  if (cached && cached.categoryId !== product.categoryId) refetchProductList(queryClient, product.workspaceId);
}

/** Refetches one product instead of the list, which can have several megabytes. A 404 removes the product. */
export function refetchProduct(api: ApiClient, queryClient: QueryClient, reference: ProductReference): void {
  const { workspaceId, productId } = reference;
  if (!getCachedProducts(queryClient, workspaceId)) return refetchProductList(queryClient, workspaceId);

  const mutationKey = ['product-refetch', productId];
  // A refetch that is still queued will read this change too.
  if (queryClient.isMutating({ mutationKey, predicate: ({ state }) => state.isPaused }) > 0) return;

  // This read is a mutation because only mutations have a scope.
  const observer = new MutationObserver(queryClient, {
    mutationKey,
    scope: getProductScope(productId),
    mutationFn: () => getBody(api.GET('/products/{id}', { params: { path: { id: productId } } })),
    onSuccess: (product) => storeProduct(queryClient, product),
  });
  observer
    .mutate()
    .catch((error: unknown) => {
      if (!hasErrorStatus(error, 404)) return refetchProductList(queryClient, workspaceId);
      updateCachedProducts(queryClient, workspaceId, (products) => products.filter(({ id }) => id !== productId));
    })
    .finally(() => observer.reset());
}

/** Accepting an order changes the remaining count of its products that have a daily limit. */
export function listRecountedProducts(queryClient: QueryClient, order: Order): ProductReference[] {
  if (order.status !== 'accepted') return [];
  return (getCachedProducts(queryClient, order.workspaceId) ?? [])
    .filter(({ id, dailyLimit }) => dailyLimit !== null && order.items.some(({ productId }) => productId === id))
    .map(({ id, workspaceId }) => ({ workspaceId, productId: id }));
}
