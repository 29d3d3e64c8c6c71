import type { Order, OrderStatus } from '@/src/api/schema';

export const ORDER_SEGMENTS = ['new', 'preparing', 'ready', 'done'] as const;
export type OrderSegment = (typeof ORDER_SEGMENTS)[number];

const SEGMENT_BY_STATUS: Record<OrderStatus, OrderSegment> = {
  new: 'new',
  accepted: 'preparing',
  preparing: 'preparing',
  ready: 'ready',
  picked_up: 'done',
  rejected: 'done',
  cancelled: 'done',
  no_show: 'done',
};

export type KitchenStatus = 'accepted' | 'preparing' | 'ready';

const NEXT_STATUS: Partial<Record<OrderStatus, KitchenStatus>> = {
  new: 'accepted',
  accepted: 'preparing',
  preparing: 'ready',
};

export function getOrderSegment(order: Order): OrderSegment {
  return SEGMENT_BY_STATUS[order.status];
}

export function isOrderOpen(order: Order): boolean {
  return getOrderSegment(order) !== 'done';
}

/** The status that one tap moves the order to. A ready order has none, because pickup needs verification. */
export function getNextStatus(order: Order): KitchenStatus | undefined {
  return NEXT_STATUS[order.status];
}

export function countOrderItems(order: Order): number {
  return order.items.reduce((itemCount, item) => itemCount + item.qty, 0);
}
