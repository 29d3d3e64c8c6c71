import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/src/lib/request-errors';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { storeOrder } from './order-cache';
import { fetchOrder } from './orders';
import { queryKeys } from './query-keys';
import type { Order, OrderStatus, User } from './schema';

/** After a write, the next action takes the same position on screen. It stays busy for longer than a double tap. */
const REPEAT_TAP_GUARD_MS = 600;

export const DELAY_MINUTES = [5, 10, 15] as const;
export type DelayMinutes = (typeof DELAY_MINUTES)[number];

export type OrderChange =
  { status: OrderStatus; rejectReason?: string } | { delayMinutes: DelayMinutes } | { pin: string } | { token: string };

interface OrderWrite {
  order: Order;
  change: OrderChange;
  /** The previous attempt got no answer and may have been applied. */
  isRetry: boolean;
}

interface OrderWriteCallbacks {
  onSuccess?: (order: Order) => void;
  /** `retry` refetches the order, and repeats the write only if it was not applied. */
  onError: (error: Error, retry: () => void) => void;
}

function isWriteApplied({ order, change }: OrderWrite, freshOrder: Order, userId: string | undefined): boolean {
  if ('delayMinutes' in change) return freshOrder.estimatedReadyAt !== order.estimatedReadyAt;
  if ('status' in change) return freshOrder.status === change.status;
  // A pickup that another user verified does not prove that this code matched.
  return freshOrder.status === 'picked_up' && freshOrder.verifiedBy === userId;
}

async function sendOrderWrite(api: ApiClient, write: OrderWrite, userId: string | undefined): Promise<Order> {
  const { order, change, isRetry } = write;
  if (isRetry) {
    const freshOrder = await fetchOrder(api, order.id);
    if (isWriteApplied(write, freshOrder, userId)) return freshOrder;
  }
  const params = { path: { id: order.id } };
  const { updatedAt } = order;
  if ('status' in change) return getBody(api.PATCH('/orders/{id}/status', { params, body: { ...change, updatedAt } }));
  if ('delayMinutes' in change) {
    return getBody(api.POST('/orders/{id}/delay', { params, body: { minutes: change.delayMinutes, updatedAt } }));
  }
  return getBody(api.POST('/orders/{id}/verify', { params, body: change }));
}

/** Changes the status of `order`, delays it or verifies its pickup. One write per order is in flight, on any screen. */
export function useOrderWrite(order: Order, { onSuccess, onError }: OrderWriteCallbacks) {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutationKey = ['order-write', order.id];

  const mutation = useMutation({
    mutationKey,
    mutationFn: (write: OrderWrite) => sendOrderWrite(api, write, queryClient.getQueryData<User>(queryKeys.me)?.id),
    onSuccess: async (changedOrder) => {
      storeOrder(queryClient, changedOrder);
      onSuccess?.(changedOrder);
      await new Promise((resolve) => setTimeout(resolve, REPEAT_TAP_GUARD_MS));
    },
    onError: (error, write) => {
      if (error instanceof ApiError && error.body.order) storeOrder(queryClient, error.body.order);
      onError(error, () => startWrite({ ...write, isRetry: true }));
    },
  });

  function startWrite(write: OrderWrite): void {
    // Read from the mutation cache, because taps can arrive before React has rendered the busy state.
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(write);
  }

  return {
    submit: (change: OrderChange) => startWrite({ order, change, isRetry: false }),
    isBusy: useIsMutating({ mutationKey }) > 0,
  };
}
