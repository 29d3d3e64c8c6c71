import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { StatusPill } from '@/src/components/status-pill';

export function PaymentPill({ order: { paymentStatus } }: { order: Order }) {
  const { t } = useTranslation();
  if (!paymentStatus) return null;
  return (
    <StatusPill label={t(`orders.payment.${paymentStatus}`)} tone={paymentStatus === 'paid' ? 'neutral' : 'warning'} />
  );
}
