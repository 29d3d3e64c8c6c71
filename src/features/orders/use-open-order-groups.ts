import { useOpenOrders, type OrderScope } from '@/src/api/orders';

import { matchesOrderSearch } from './find/matches-order-search';
import { groupOpenOrders } from './group-open-orders';

/** The open orders in `scope` that match `search`, by segment; undefined until they are loaded. */
export function useOpenOrderGroups({ workspaceId, branchId }: OrderScope, search: string) {
  const ordersById = useOpenOrders().data;
  if (!ordersById) return undefined;

  return groupOpenOrders(
    Object.values(ordersById).filter(
      (order) =>
        (branchId ? order.branchId === branchId : order.workspaceId === workspaceId) &&
        (!search || matchesOrderSearch(order, search)),
    ),
  );
}
