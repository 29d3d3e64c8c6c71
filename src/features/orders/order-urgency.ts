import type { Order } from '@/src/api/schema';
import { getMinutesSince, MINUTE_MS } from '@/src/lib/duration';

const NEW_ORDER_WARNING_MINUTES = 2;
const NEW_ORDER_OVERDUE_MINUTES = 5;
const DUE_SOON_MINUTES = 5;

export interface OrderUrgency {
  level: 'justIn' | 'waiting' | 'overdue' | 'onTime' | 'dueSoon' | 'late';
  tone: 'success' | 'warning' | 'error';
  /** The age of a new order, or the time before or after pickup of an accepted one. */
  minutes: number;
  /** From 0 to 1, which is reached when the order becomes overdue or late. */
  progress: number;
}

function getProgress(startMs: number, endMs: number, nowMs: number): number {
  return nowMs >= endMs ? 1 : Math.max(0, (nowMs - startMs) / (endMs - startMs));
}

function getNewOrderUrgency(order: Order, nowMs: number): OrderUrgency {
  const createdAtMs = Date.parse(order.createdAt);
  const minutes = getMinutesSince(order.createdAt, nowMs);
  const progress = getProgress(createdAtMs, createdAtMs + NEW_ORDER_OVERDUE_MINUTES * MINUTE_MS, nowMs);
  if (minutes >= NEW_ORDER_OVERDUE_MINUTES) return { level: 'overdue', tone: 'error', minutes, progress };
  if (minutes >= NEW_ORDER_WARNING_MINUTES) return { level: 'waiting', tone: 'warning', minutes, progress };
  return { level: 'justIn', tone: 'success', minutes, progress };
}

function getAcceptedOrderUrgency(order: Order, nowMs: number): OrderUrgency {
  const pickupAtMs = Date.parse(order.pickupAt);
  const minutes = Math.ceil(Math.abs(pickupAtMs - nowMs) / MINUTE_MS);
  const progress = getProgress(Date.parse(order.createdAt), pickupAtMs, nowMs);
  if (nowMs > pickupAtMs) return { level: 'late', tone: 'error', minutes, progress };
  if (minutes <= DUE_SOON_MINUTES) return { level: 'dueSoon', tone: 'warning', minutes, progress };
  return { level: 'onTime', tone: 'success', minutes, progress };
}

export function getOrderUrgency(order: Order, nowMs: number): OrderUrgency {
  return order.status === 'new' ? getNewOrderUrgency(order, nowMs) : getAcceptedOrderUrgency(order, nowMs);
}
