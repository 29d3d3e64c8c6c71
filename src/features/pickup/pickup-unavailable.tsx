import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { EmptyState } from '@/src/components/empty-state';
import { formatDateTime } from '@/src/i18n/format-date';
import { isOrderOpen } from '@/src/lib/order-status';
import { getServerTime } from '@/src/lib/server-clock';

/** Says why an order in any status but ready cannot be handed over. */
export function PickupUnavailable({ order }: { order: Order }) {
  const { t } = useTranslation();
  const closedReason = order.status === 'picked_up' ? 'alreadyPickedUp' : 'closed';
  const reason = isOrderOpen(order) ? 'notReady' : closedReason;

  return (
    <EmptyState
      illustration={isOrderOpen(order) ? 'kitchen' : 'done'}
      title={t(`pickup.${reason}.title`)}
      detail={t(`pickup.${reason}.detail`, {
        time: formatDateTime(order.updatedAt, getServerTime()),
        status: t(`orders.status.${order.status}`),
      })}
      action={{ label: t('pickup.viewOrder'), onPress: () => router.dismissTo(`/orders/${order.id}`) }}
    />
  );
}
