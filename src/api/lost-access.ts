import type { QueryClient } from '@tanstack/react-query';

import type { OrdersById } from './order-cache';
import { queryKeys } from './query-keys';
import type { Order } from './schema';

function deleteOrders(queryClient: QueryClient, isLost: (order: Order) => boolean): void {
  queryClient.setQueryData<OrdersById>(
    queryKeys.openOrders,
    (orders) => orders && Object.fromEntries(Object.entries(orders).filter(([, order]) => !isLost(order))),
  );
  const openOrdersQuery = queryClient.getQueryCache().find({ queryKey: queryKeys.openOrders });
  const otherOrderQueries = { queryKey: queryKeys.orders, predicate: (query: unknown) => query !== openOrdersQuery };
  queryClient.removeQueries({ ...otherOrderQueries, type: 'inactive' });
  void queryClient.resetQueries(otherOrderQueries);
}

export function deleteWorkspaceCache(queryClient: QueryClient, workspaceId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.workspaceData(workspaceId) });
  deleteOrders(queryClient, (order) => order.workspaceId === workspaceId);
}

export function deleteBranchCache(queryClient: QueryClient, branch: { id: string; workspaceId: string }): void {
  queryClient.removeQueries({ queryKey: queryKeys.workspaceData(branch.workspaceId), type: 'inactive' });
  // Products carry the branch's availability and sales counts.
  void queryClient.resetQueries({ queryKey: queryKeys.products(branch.workspaceId) });
  deleteOrders(queryClient, (order) => order.branchId === branch.id);
}
