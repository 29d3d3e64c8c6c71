import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { Order } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { selectBranch, selectWorkspace } from '@/src/stores/selection-store';

/**
 * Returns a function that opens one of `orders`. An order of another workspace is opened by way of the Orders tab,
 * so that a form with unsaved changes can ask before the workspace changes.
 */
export function useOpenOrder(orders: Order[]): (order: Order) => void {
  const workspace = useWorkspace();
  const { pendingOrderId } = useGlobalSearchParams<{ pendingOrderId?: string }>();
  const pendingOrder = orders.find(({ id }) => id === pendingOrderId);

  useEffect(() => {
    if (!pendingOrder) return;
    router.setParams({ pendingOrderId: undefined });
    selectWorkspace(pendingOrder.workspaceId);
    selectBranch(pendingOrder.branchId);
    router.push(`/orders/${pendingOrder.id}`);
  }, [pendingOrder]);

  return (order) => {
    const ordersTab = { pathname: '/', params: { pendingOrderId: order.id } } as const;
    if (order.workspaceId === workspace.id) router.push(`/orders/${order.id}`);
    else if (router.canDismiss()) router.dismissTo(ordersTab);
    else router.navigate(ordersTab);
  };
}
