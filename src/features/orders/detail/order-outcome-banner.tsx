import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';

import { ORDER_STATUS_TONES } from '../order-status-pill';

export function OrderOutcomeBanner({ order: { status, rejectReason } }: { order: Order }) {
  const { t } = useTranslation();
  if (status !== 'picked_up' && status !== 'rejected' && status !== 'cancelled' && status !== 'no_show') return null;

  return (
    <Banner
      tone={ORDER_STATUS_TONES[status]}
      title={t(`orders.detail.outcome.${status}`)}
      detail={rejectReason ?? undefined}
    />
  );
}
