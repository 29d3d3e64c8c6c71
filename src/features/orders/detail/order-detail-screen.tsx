import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrder } from '@/src/api/orders';
import { queryKeys } from '@/src/api/query-keys';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { ApiError } from '@/src/lib/request-errors';

import { formatItemCount } from '../order-text';
import { useRejectSheet } from '../use-reject-sheet';
import { OrderActions } from './order-actions';
import { OrderFacts } from './order-facts';
import { OrderItems } from './order-items';
import { OrderOutcomeBanner } from './order-outcome-banner';
import { OrderTimeline } from './order-timeline';

export function OrderDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useOrder(id);
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey: queryKeys.orders }));
  const { rejectSheet, openRejectSheet } = useRejectSheet();
  const order = orderQuery.data;

  if (!order || orderQuery.error instanceof ApiError) {
    return (
      <Screen title={t('orders.detail.title')} hasBackButton>
        <QueryFallback query={orderQuery} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={isolateLtr(order.code)}
      subtitle={`${isolateText(order.customerFirstName)} · ${formatItemCount(order)}`}
      hasBackButton
      refreshControl={refreshControl}
      footer={<OrderActions order={order} onReject={() => openRejectSheet(order)} />}
    >
      <OrderOutcomeBanner order={order} />
      <OrderFacts order={order} />
      <OrderItems items={order.items} />
      <OrderTimeline orderId={order.id} />
      {rejectSheet}
    </Screen>
  );
}
