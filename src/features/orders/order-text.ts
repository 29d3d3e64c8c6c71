import type { Order } from '@/src/api/schema';
import { formatDuration } from '@/src/i18n/format-duration';
import { i18n } from '@/src/i18n/i18n';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { getMinutesSince, SECOND_MS } from '@/src/lib/duration';
import { formatMoney } from '@/src/lib/money';
import { countOrderItems } from '@/src/lib/order-status';

export const AGE_REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export function formatOrderAge(order: Order, nowMs: number): string {
  const minutes = getMinutesSince(order.createdAt, nowMs);
  return minutes === 0 ? i18n.t('orders.justNow') : i18n.t('orders.age', { duration: formatDuration(minutes) });
}

export function formatItemCount(order: Order): string {
  return i18n.t('orders.itemCount', { count: countOrderItems(order) });
}

export function formatCustomerAndItemCount(order: Order): string {
  return `${isolateText(order.customerFirstName)} · ${formatItemCount(order)}`;
}

export function formatItemCountAndTotal(order: Order): string {
  return `${formatItemCount(order)} · ${isolateLtr(formatMoney(order.totalQar))}`;
}
