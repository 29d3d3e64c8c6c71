import type { Order } from '@/src/api/schema';
import { getOrderSegment, type OrderSegment } from '@/src/lib/order-status';

export type OpenSegment = Exclude<OrderSegment, 'done'>;

function compareByPickupTime(first: Order, second: Order): number {
  return Date.parse(first.pickupAt) - Date.parse(second.pickupAt) || (first.id < second.id ? -1 : 1);
}

export function groupOpenOrders(orders: Order[]): Record<OpenSegment, Order[]> {
  const groups: Record<OpenSegment, Order[]> = { new: [], preparing: [], ready: [] };
  for (const order of [...orders].sort(compareByPickupTime)) {
    const segment = getOrderSegment(order);
    if (segment !== 'done') groups[segment].push(order);
  }
  return groups;
}
