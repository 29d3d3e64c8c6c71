import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/src/lib/duration';
import { useIsForeground } from '@/src/lib/use-is-foreground';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';
import { useStreamStore } from '@/src/stores/stream-store';

import { useApi } from './api-context';
import type { ApiClient } from './client';
import { storeOrder } from './order-cache';
import { openOrderStream } from './order-stream';
import { listRecountedProducts, refetchProduct } from './product-cache';
import { queryKeys } from './query-keys';
import type { Order, ResourceChange } from './schema';

export const DISCONNECTED_POLL_INTERVAL_MS = 15 * SECOND_MS;
const CONNECTED_POLL_INTERVAL_MS = 60 * SECOND_MS;

async function refetchAfterSubscription(queryClient: QueryClient): Promise<void> {
  // A request that started before the subscription can miss an order that no event will deliver.
  await queryClient.cancelQueries({ queryKey: queryKeys.openOrders });
  await queryClient.invalidateQueries();
}

function refetchOrders(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.orders }, { cancelRefetch: false });
}

function getResourceKey({ resource, workspaceId }: ResourceChange): QueryKey {
  if (resource === 'workspace') return queryKeys.workspaces;
  if (resource === 'invites') return queryKeys.myInvites;
  return [...queryKeys.workspaceData(workspaceId), resource];
}

function applyOrderEvent(api: ApiClient, queryClient: QueryClient, order: Order): void {
  storeOrder(queryClient, order);
  for (const product of listRecountedProducts(queryClient, order)) refetchProduct(api, queryClient, product);
}

function refetchResource(api: ApiClient, queryClient: QueryClient, change: ResourceChange): void {
  const { workspaceId, productId } = change;
  if (productId) refetchProduct(api, queryClient, { workspaceId, productId });
  else void queryClient.invalidateQueries({ queryKey: getResourceKey(change) });
  // The set-up checklist and the activity list depend on every resource.
  void queryClient.invalidateQueries({ queryKey: queryKeys.activity(workspaceId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.setup(workspaceId) });
}

/** Keeps the cache current through the order stream, push messages and polling. */
export function useLiveUpdates(): void {
  const { apiUrl, networkMonitor, push } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const isLive = useStreamStore((stream) => stream.status === 'live');
  const isForeground = useIsForeground();
  const isActive = useIsOnline() && isForeground;

  useEffect(() => {
    if (!isActive) return;
    const closeStream = openOrderStream(apiUrl, {
      onReady: () => {
        useStreamStore.setState({ status: 'live' });
        void refetchAfterSubscription(queryClient);
      },
      onOrder: (order) => applyOrderEvent(api, queryClient, order),
      onResourceChange: (change) => refetchResource(api, queryClient, change),
      onDisconnect: () => {
        useStreamStore.setState({ status: 'reconnecting' });
        networkMonitor.checkReachability();
        // Covers the gap until the first poll, and ends the session if the stream was refused with a 401.
        refetchOrders(queryClient);
      },
    });
    return () => {
      closeStream();
      useStreamStore.setState({ status: 'connecting' });
    };
  }, [api, apiUrl, isActive, networkMonitor, queryClient]);

  // `refetchInterval` would not do: every write to the cache restarts its timer.
  useEffect(() => {
    if (!isActive) return;
    const intervalMs = isLive ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS;
    const timer = setInterval(() => refetchOrders(queryClient), intervalMs);
    return () => clearInterval(timer);
  }, [isActive, isLive, queryClient]);

  useEffect(() => push?.onMessage(() => refetchOrders(queryClient)), [push, queryClient]);
}
