import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrder } from '@/src/api/orders';
import { queryKeys } from '@/src/api/query-keys';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { isolateLtr } from '@/src/lib/bidi';
import { ApiError } from '@/src/lib/request-errors';

import { formatCustomerAndItemCount } from '../order-text';
import { PrintTicketButton } from '../ticket/print-ticket-button';
import { useRejectSheet } from '../use-reject-sheet';
import { OrderActions } from './order-actions';
import { OrderDetailContent } from './order-detail-content';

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
      subtitle={formatCustomerAndItemCount(order)}
      action={<PrintTicketButton order={order} />}
      hasBackButton
      refreshControl={refreshControl}
      footer={<OrderActions order={order} onReject={() => openRejectSheet(order)} />}
    >
      <OrderDetailContent order={order} />
      {rejectSheet}
    </Screen>
  );
}
