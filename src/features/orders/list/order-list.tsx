import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Order } from '@/src/api/schema';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import type { OrderSegment } from '@/src/lib/order-status';
import { durationsMs } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';

import { TicketSkeleton } from './ticket-skeleton';

const MOVE_TRANSITION = LinearTransition.duration(durationsMs.listMove);
const EMPTY_ILLUSTRATIONS = { new: 'orders', preparing: 'kitchen', ready: 'ready', done: 'done' } as const;

/** What the Orders screen passes to the list of any segment. */
export interface SegmentListProps extends Pick<FlatListProps<Order>, 'onScroll'> {
  banners: ReactNode;
}

interface OrderListProps extends SegmentListProps, Pick<FlatListProps<Order>, 'onEndReached' | 'ListFooterComponent'> {
  segment: OrderSegment;
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  orders: Order[];
  renderOrder: (order: Order) => ReactElement;
}

export function OrderList({ segment, query, orders, renderOrder, banners, ...listProps }: OrderListProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));
  const hasData = query.data !== undefined;
  const hasTickets = segment === 'new' || segment === 'preparing';

  return (
    <Animated.FlatList
      {...listProps}
      data={orders}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderOrder(item)}</View>}
      itemLayoutAnimation={MOVE_TRANSITION}
      initialNumToRender={hasTickets ? 4 : 10}
      windowSize={7}
      scrollEventThrottle={32}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <RefreshErrorBanner query={query} />
          {banners}
        </>
      }
      ListEmptyComponent={
        hasData ? (
          <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[segment]}
            title={t(`orders.empty.${segment}.title`)}
            detail={t(`orders.empty.${segment}.detail`)}
          />
        ) : (
          <QueryFallback query={query} skeleton={hasTickets ? <TicketSkeleton /> : <ListSkeleton />} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { paddingBottom: spacing.md },
});
