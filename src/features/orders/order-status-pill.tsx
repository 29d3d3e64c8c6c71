import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/src/api/schema';
import { StatusPill } from '@/src/components/status-pill';
import type { Tone } from '@/src/theme/colors';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  new: 'brand',
  accepted: 'info',
  preparing: 'warning',
  ready: 'success',
  picked_up: 'success',
  rejected: 'error',
  cancelled: 'neutral',
  no_show: 'warning',
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`orders.status.${status}`)} tone={ORDER_STATUS_TONES[status]} />;
}
