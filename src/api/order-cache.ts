import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { isOrderOpen } from '@/src/lib/order-status';
import { useStreamStore } from '@/src/stores/stream-store';

import { listRecountedProducts, refetchProductList } from './product-cache';
import { queryKeys } from './query-keys';
import type { Order, OrderPage } from './schema';

/**
 * Keyed by id, so that a change leaves the identity of every other order intact. An order that closes stays until
 * the next fetch, so that an older response or event cannot reopen it.
 */
export type OrdersById = Record<string, Order>;

/** `updatedAt` is the order's version, and has a fixed-width format that sorts as text. */
export function getNewerOrder(cached: Order | undefined, received: Order): Order {
  return cached && cached.updatedAt >= received.updatedAt ? cached : received;
}

export function getCachedOpenOrders(queryClient: QueryClient): OrdersById {
  return queryClient.getQueryData<OrdersById>(queryKeys.openOrders) ?? {};
}

/** A fetched list replaces the cache, except for the orders that changed while the request was in flight. */
export function mergeFetchedOrders(fetched: Order[], cacheAtStart: OrdersById, cacheAtEnd: OrdersById): OrdersById {
  const changedOrders = Object.values(cacheAtEnd).filter(
    (order) => order.updatedAt !== cacheAtStart[order.id]?.updatedAt,
  );
  const merged: OrdersById = Object.fromEntries(changedOrders.map((order) => [order.id, order]));
  for (const order of fetched) merged[order.id] = getNewerOrder(cacheAtEnd[order.id], order);
  return merged;
}

/** While the stream is live, its order event refetches the recounted products one by one. */
function refetchCountsWithoutStream(queryClient: QueryClient, order: Order): void {
  if (useStreamStore.getState().status === 'live') return;
  if (listRecountedProducts(queryClient, order).length > 0) refetchProductList(queryClient, order.workspaceId);
}

/** Applies an order from an event or a response to every query that shows it. */
export function storeOrder(queryClient: QueryClient, order: Order): void {
  const cached = getCachedOpenOrders(queryClient)[order.id];
  if (getNewerOrder(cached, order) === cached) return;

  queryClient.setQueryData<OrdersById>(queryKeys.openOrders, (orders) => ({ ...orders, [order.id]: order }));
  queryClient.setQueryData<Order>(queryKeys.order(order.id), (detail) => detail && getNewerOrder(detail, order));
  void queryClient.invalidateQueries({ queryKey: queryKeys.orderHistory(order.id) });
  refetchCountsWithoutStream(queryClient, order);
  if (!cached || !isOrderOpen(order)) void queryClient.invalidateQueries({ queryKey: queryKeys.orderSummaries });
  if (isOrderOpen(order)) return;
  void queryClient.invalidateQueries({ queryKey: queryKeys.doneOrderLists });
  void queryClient.invalidateQueries({ queryKey: queryKeys.salesReports(order.workspaceId) });
}

export function findListedOrder(queryClient: QueryClient, orderId: string): Order | undefined {
  return (
    getCachedOpenOrders(queryClient)[orderId] ??
    queryClient
      .getQueriesData<InfiniteData<OrderPage>>({ queryKey: queryKeys.doneOrderLists })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.results)
      .find((order) => order.id === orderId)
  );
}
