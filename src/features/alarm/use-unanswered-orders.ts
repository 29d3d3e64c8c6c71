import { useMemo } from 'react';

import { useOpenOrders } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';

/** The New orders at all of the user's branches in every workspace, oldest first. */
export function useUnansweredOrders(): Order[] {
  const ordersById = useOpenOrders().data;
  return useMemo(
    () =>
      Object.values(ordersById ?? {})
        .filter((order) => order.status === 'new')
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    [ordersById],
  );
}
