import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Card } from '@/src/components/card';
import { EmptyState } from '@/src/components/empty-state';
import { OrderItemLine } from '@/src/components/order-item-line';
import { useAnnouncement } from '@/src/components/use-announcement';
import { isolateLtr, isolateText } from '@/src/lib/bidi';

import { CollectPaymentNote } from './collect-payment-note';

export function PickupSuccess({ order }: { order: Order }) {
  const { t } = useTranslation();
  useAnnouncement(t('pickup.success.title'));

  return (
    <>
      <EmptyState
        illustration="success"
        title={t('pickup.success.title')}
        detail={t('pickup.success.detail', {
          code: isolateLtr(order.code),
          name: isolateText(order.customerFirstName),
        })}
      />
      <CollectPaymentNote order={order} />
      <Card>
        {order.items.map((item, index) => (
          <OrderItemLine key={index} item={item} />
        ))}
      </Card>
    </>
  );
}
