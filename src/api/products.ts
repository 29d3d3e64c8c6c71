import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/src/lib/duration';
import { getServerTime } from '@/src/lib/server-clock';
import { applyStockExpiries, getEarliestExpiry } from '@/src/lib/stock';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { updateCachedProducts } from './product-cache';
import { queryKeys } from './query-keys';
import type { Product } from './schema';
import { useWorkspace } from './workspaces';

/** The server sends no event when an `unavailableUntil` passes, so the cache applies it, also offline. */
function useStockExpiry(workspaceId: string, products: Product[] | undefined): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const earliestExpiryMs = Math.min(...(products ?? []).map(getEarliestExpiry));
    if (earliestExpiryMs === Infinity) return;

    function applyExpiries(): void {
      const nowMs = getServerTime();
      if (nowMs < earliestExpiryMs) return;
      updateCachedProducts(queryClient, workspaceId, (cached) =>
        cached.map((product) => applyStockExpiries(product, nowMs)),
      );
    }

    // One timer set for the instant would miss a clock correction and the time that the app spent suspended.
    const timer = setInterval(applyExpiries, SECOND_MS);
    return () => clearInterval(timer);
  }, [products, queryClient, workspaceId]);
}

export function fetchProducts(api: ApiClient, id: string): Promise<Product[]> {
  return getBody(api.GET('/workspaces/{id}/products', { params: { path: { id } } }));
}

/** Every product of the selected workspace, with its variant groups. */
export function useProducts() {
  const api = useApi();
  const { id } = useWorkspace();
  const query = useQuery({
    queryKey: queryKeys.products(id),
    queryFn: () => fetchProducts(api, id),
  });
  useStockExpiry(id, query.data);
  return query;
}
