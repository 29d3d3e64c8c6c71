import { MutationObserver, notifyManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import type { Product } from './schema';

function getMutationKey(productId: string, branchId: string | undefined) {
  return ['availability', productId, branchId];
}

function storeProduct(queryClient: QueryClient, product: Product): void {
  const queryKey = queryKeys.products(product.workspaceId);
  const listState = queryClient.getQueryState(queryKey);
  queryClient.setQueryData<Product[]>(
    queryKey,
    (products) => products?.map((cached) => (cached.id === product.id ? product : cached)),
    // `dataUpdatedAt` dates the sales counts of the other products, which this response does not renew.
    { updatedAt: listState?.dataUpdatedAt },
  );
  // A request that started before the write would restore the previous value.
  if (listState?.fetchStatus === 'fetching') void queryClient.invalidateQueries({ queryKey });
}

/**
 * Returns a function that saves one availability switch. Each call has its own observer, because a `useMutation` in a
 * recycled list row would outlive its product.
 */
export function useSaveAvailability() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function saveAvailability({ id, workspaceId }: Product, branchId: string, isAvailable: boolean) {
    const observer = new MutationObserver(queryClient, {
      mutationKey: getMutationKey(id, branchId),
      // Writes to one product run in sequence, so the last tap wins.
      scope: { id: `availability:${id}` },
      mutationFn: (available: boolean) =>
        getBody(api.PUT('/products/{id}/availability', { params: { path: { id } }, body: { branchId, available } })),
      onSuccess: (product) => storeProduct(queryClient, product),
      // A request that timed out may have been applied.
      onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.products(workspaceId) }),
    });
    await observer.mutate(isAvailable).finally(() => observer.reset());
  };
}

/**
 * The value of the latest pending write, or else the server's. The cache never holds an unconfirmed value, so a failed
 * write rolls back by itself and a refetch cannot undo a pending one.
 */
export function useIsAvailable(product: Product, branchId: string | undefined): boolean {
  const mutationCache = useQueryClient().getMutationCache();
  // `batchCalls` delivers the end of a write after the cache update that precedes it, which prevents a flicker.
  const subscribe = useCallback(
    (listener: () => void) => mutationCache.subscribe(notifyManager.batchCalls(listener)),
    [mutationCache],
  );
  const pendingValue = useSyncExternalStore(subscribe, () => {
    const writes = mutationCache.findAll({ mutationKey: getMutationKey(product.id, branchId), status: 'pending' });
    return writes.at(-1)?.state.variables as boolean | undefined;
  });
  return pendingValue ?? (branchId === undefined || product.availableBranchIds.includes(branchId));
}
