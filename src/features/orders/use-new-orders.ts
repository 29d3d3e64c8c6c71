import { useOpenOrders } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';

/** The unanswered orders at all of the user's branches in the selected workspace. */
export function useNewOrders(): Order[] {
  const workspace = useWorkspace();
  return Object.values(useOpenOrders().data ?? {}).filter(
    (order) => order.status === 'new' && order.workspaceId === workspace.id,
  );
}
