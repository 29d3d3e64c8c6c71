import { queryOptions, useInfiniteQuery, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/src/lib/duration';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { findListedOrder, getCachedOpenOrders, getNewerOrder, mergeFetchedOrders } from './order-cache';
import { queryKeys } from './query-keys';
import type { Order, OrderPage } from './schema';

const MAX_PAGE_SIZE = 200;
/** A shift opens hundreds of orders, so their own queries leave memory soon and stay out of the offline cache. */
const SINGLE_ORDER_OPTIONS = { gcTime: 5 * MINUTE_MS, staleTime: 0, meta: { isTransient: true } };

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

export function useDoneOrders(branchId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.doneOrders(branchId),
    queryFn: ({ pageParam: cursor }) =>
      getBody(api.GET('/orders', { params: { query: { state: 'done', branchId, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
  });
}

export function useOrderSummary(branchId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.orderSummary(branchId),
    queryFn: () => getBody(api.GET('/orders/summary', { params: { query: { branchId } } })),
  });
}

export function fetchOrder(api: ApiClient, id: string): Promise<Order> {
  return getBody(api.GET('/orders/{id}', { params: { path: { id } } }));
}

function getOrderOptions(api: ApiClient, queryClient: QueryClient, id: string) {
  return queryOptions({
    ...SINGLE_ORDER_OPTIONS,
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
    ...SINGLE_ORDER_OPTIONS,
    queryKey: queryKeys.orderHistory(id),
    queryFn: () => getBody(api.GET('/orders/{id}/history', { params: { path: { id } } })),
  });
}
