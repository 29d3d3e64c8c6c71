import { usePathname } from 'expo-router';

import { useWorkspace } from '@/src/api/workspaces';

import { AlarmBannerFrame } from './alarm-banner-frame';
import { AlarmBannerSummary } from './alarm-banner-summary';
import { useOpenOrder } from './use-open-order';
import { useUnansweredOrders } from './use-unanswered-orders';

/** Leads to the oldest unanswered order. On the Orders tab it counts only the orders of other workspaces. */
export function AlarmBanner() {
  const pathname = usePathname();
  const workspace = useWorkspace();
  const allOrders = useUnansweredOrders();
  const openOrder = useOpenOrder(allOrders);
  const orders = pathname === '/' ? allOrders.filter(({ workspaceId }) => workspaceId !== workspace.id) : allOrders;
  if (orders.length === 0) return null;

  return (
    <AlarmBannerFrame>
      <AlarmBannerSummary
        orderCount={orders.length}
        order={orders.find(({ id }) => pathname !== `/orders/${id}`)}
        onOpen={openOrder}
      />
    </AlarmBannerFrame>
  );
}
