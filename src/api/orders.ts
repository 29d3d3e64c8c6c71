import { queryOptions, useInfiniteQuery, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/src/lib/duration';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { findListedOrder, getCachedOpenOrders, getNewerOrder, mergeFetchedOrders } from './order-cache';
import { queryKeys } from './query-keys';
import type { Order, OrderPage } from './schema';

const MAX_PAGE_SIZE = 200;
/** A shift opens hundreds of orders and searches, so their queries leave memory soon and stay out of the offline cache. */
const TRANSIENT_OPTIONS = { gcTime: 5 * MINUTE_MS, staleTime: 0, meta: { isTransient: true } };

async function fetchAllOpenOrders(api: ApiClient): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: string | undefined;
  do {
    const page: OrderPage = await getBody(
      api.GET('/orders', { params: { query: { state: 'open', limit: MAX_PAGE_SIZE, cursor } } }),
    );
    orders.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);
  return orders;
}

/** The open orders of every branch that the user can access, in every workspace. */
export function useOpenOrders() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openOrders,
    queryFn: async ({ client }) => {
      const cacheAtStart = getCachedOpenOrders(client);
      const fetched = await fetchAllOpenOrders(api);
      return mergeFetchedOrders(fetched, cacheAtStart, getCachedOpenOrders(client));
    },
  });
}

/** One branch, or without `branchId` all of the user's branches in the workspace. */
export interface OrderScope {
  workspaceId: string;
  branchId?: string;
}

export function useDoneOrders(filters: OrderScope & { search?: string; date?: string }) {
  const api = useApi();
  return useInfiniteQuery({
    ...((filters.search ?? filters.date) && TRANSIENT_OPTIONS),
    queryKey: queryKeys.doneOrders(filters),
    queryFn: ({ pageParam: cursor }) =>
      getBody(api.GET('/orders', { params: { query: { state: 'done', ...filters, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
}

export function useOrderSummary(scope: OrderScope) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.orderSummary(scope),
    queryFn: () => getBody(api.GET('/orders/summary', { params: { query: scope } })),
  });
}

export function fetchOrder(api: ApiClient, id: string): Promise<Order> {
  return getBody(api.GET('/orders/{id}', { params: { path: { id } } }));
}

function getOrderOptions(api: ApiClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    ...TRANSIENT_OPTIONS,
    queryKey: queryKeys.order(id),
    queryFn: async () => {
      const fetched = await fetchOrder(api, id);
      return getNewerOrder(getCachedOpenOrders(queryClient)[id], fetched);
    },
    initialData: () => findListedOrder(queryClient, id),
  });
}

export function useOrder(id: string) {
  return useQuery(getOrderOptions(useApi(), useQueryClient(), id));
}

export function useOrderHistory(id: string) {
  const api = useApi();
  return useQuery({
    ...TRANSIENT_OPTIONS,
    queryKey: queryKeys.orderHistory(id),
    queryFn: () => getBody(api.GET('/orders/{id}/history', { params: { path: { id } } })),
  });
}
