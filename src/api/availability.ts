import { MutationObserver, notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { getProductScope, refetchProductList, storeProduct, type ProductReference } from './product-cache';
import type { Product, VariantOption } from './schema';

/** A product at one branch, or with `optionId` one of its options. */
export interface AvailabilityTarget extends ProductReference {
  branchId: string;
  optionId?: string;
}

export interface Availability {
  available: boolean;
  /** Undefined when available, and when unavailable indefinitely. */
  unavailableUntil?: string;
}

function getMutationKey(itemId: string, branchId: string | undefined) {
  return ['availability', itemId, branchId];
}

function sendAvailability(api: ApiClient, target: AvailabilityTarget, availability: Availability): Promise<Product> {
  const body = { branchId: target.branchId, ...availability };
  return target.optionId
    ? getBody(api.PUT('/variant-options/{id}/availability', { params: { path: { id: target.optionId } }, body }))
    : getBody(api.PUT('/products/{id}/availability', { params: { path: { id: target.productId } }, body }));
}

/**
 * Returns a function that saves the availability of one target. Each call has its own observer, because a
 * `useMutation` in a recycled list row would outlive its product.
 */
export function useSaveAvailability() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function saveAvailability(target: AvailabilityTarget, availability: Availability): Promise<void> {
    const observer = new MutationObserver(queryClient, {
      mutationKey: getMutationKey(target.optionId ?? target.productId, target.branchId),
      scope: getProductScope(target.productId),
      mutationFn: (variables: Availability) => sendAvailability(api, target, variables),
      onSuccess: (product) => storeProduct(queryClient, product),
      // A request that timed out may have been applied.
      onError: () => refetchProductList(queryClient, target.workspaceId),
    });
    await observer.mutate(availability).finally(() => observer.reset());
  };
}

function getSavedAvailability(item: Product | VariantOption, branchId: string): Availability {
  const available =
    'availableBranchIds' in item
      ? item.availableBranchIds.includes(branchId)
      : !item.unavailableBranchIds.includes(branchId);
  return { available, unavailableUntil: item.unavailableUntil[branchId] };
}

/**
 * The value of the latest pending write, or else the server's. The cache never holds an unconfirmed value, so a failed
 * write rolls back by itself and a refetch cannot undo a pending one.
 */
export function useAvailability(item: Product | VariantOption, branchId: string | undefined): Availability {
  const mutationCache = useQueryClient().getMutationCache();
  // `batchCalls` delivers the end of a write after the cache update that precedes it, which prevents a flicker.
  const subscribe = useCallback(
    (listener: () => void) => mutationCache.subscribe(notifyManager.batchCalls(listener)),
    [mutationCache],
  );
  const pendingValue = useSyncExternalStore(subscribe, () => {
    const writes = mutationCache.findAll({ mutationKey: getMutationKey(item.id, branchId), status: 'pending' });
    return writes.at(-1)?.state.variables as Availability | undefined;
  });
  if (branchId === undefined) return { available: true };
  return pendingValue ?? getSavedAvailability(item, branchId);
}
