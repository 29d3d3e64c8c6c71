import { createContext, use } from 'react';

import type { Order } from '@/src/api/schema';

/** What every row needs from the Orders screen. Its value is stable while orders change, so rows stay memoized. */
interface OrderListOptions {
  /** True when the lists mix several branches. */
  isBranchNameShown: boolean;
  openOrder: (order: Order) => void;
  openRejectSheet: (order: Order) => void;
}

export const OrderListContext = createContext<OrderListOptions | null>(null);

export function useOrderListOptions(): OrderListOptions {
  const options = use(OrderListContext);
  if (!options) throw new Error('useOrderListOptions requires an OrderListContext provider');
  return options;
}
