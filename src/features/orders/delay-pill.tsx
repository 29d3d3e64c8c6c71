import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { StatusPill } from '@/src/components/status-pill';
import { formatDateTime } from '@/src/i18n/format-date';
import { getOrderSegment } from '@/src/lib/order-status';
import { getServerTime } from '@/src/lib/server-clock';

/** The new estimate of an order that is running late. */
export function DelayPill({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (getOrderSegment(order) !== 'preparing' || order.estimatedReadyAt <= order.pickupAt) return null;
  return (
    <StatusPill
      tone="error"
      label={t('orders.readyAt', { time: formatDateTime(order.estimatedReadyAt, getServerTime()) })}
    />
  );
}
