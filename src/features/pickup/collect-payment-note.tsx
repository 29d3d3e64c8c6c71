import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { isolateLtr } from '@/src/lib/bidi';
import { formatMoney } from '@/src/lib/money';

export function CollectPaymentNote({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.paymentStatus !== 'pay_at_pickup') return null;
  return (
    <Banner
      tone="warning"
      icon="cash-outline"
      title={t('pickup.collect', { total: isolateLtr(formatMoney(order.totalQar)) })}
    />
  );
}
