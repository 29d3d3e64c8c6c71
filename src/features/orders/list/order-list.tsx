import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import type { OrderSegment } from '@/src/lib/order-status';
import { useDebouncedValue } from '@/src/lib/use-debounced-value';
import { durationsMs } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';

import { ShiftGuard, SHIFT_GUARD_MS } from './shift-guard';
import { TicketSkeleton } from './ticket-skeleton';
import { useTouchHold } from './use-touch-hold';

const MOVE_TRANSITION = LinearTransition.duration(durationsMs.listMove);
const EMPTY_ILLUSTRATIONS = { new: 'orders', preparing: 'kitchen', ready: 'ready', done: 'done' } as const;

/** What the Orders screen passes to the list of any segment. */
export interface SegmentListProps extends Pick<FlatListProps<never>, 'onScroll'> {
  search: string;
  banners?: ReactNode;
  /** A column of the tablet board, which provides the margins. */
  isColumn?: boolean;
}

interface OrderListProps<Row>
  extends Omit<SegmentListProps, 'search'>, Pick<FlatListProps<Row>, 'onEndReached' | 'ListFooterComponent'> {
  segment: OrderSegment;
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  isFiltered: boolean;
}

function EmptyOrderList({
  segment,
  query,
  isFiltered,
}: Pick<OrderListProps<never>, 'segment' | 'query' | 'isFiltered'>) {
  const { t } = useTranslation();
  if (query.data === undefined) {
    const hasTickets = segment === 'new' || segment === 'preparing';
    return <QueryFallback query={query} skeleton={hasTickets ? <TicketSkeleton /> : <ListSkeleton />} />;
  }

  const textKey = isFiltered ? 'noMatch' : segment;
  return (
    <EmptyState
      illustration={isFiltered ? 'search' : EMPTY_ILLUSTRATIONS[segment]}
      title={t(`orders.empty.${textKey}.title`)}
      detail={t(`orders.empty.${textKey}.detail`)}
    />
  );
}

export function OrderList<Row extends { id: string }>(props: OrderListProps<Row>) {
  const { segment, query, rows, renderRow, isFiltered, banners, isColumn, ...listProps } = props;
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));
  const { visibleRows, touchHandlers } = useTouchHold(rows);
  const settledIds = useDebouncedValue(visibleRows.map(({ id }) => id).join(), SHIFT_GUARD_MS);
  const [bannerLayout, setBannerLayout] = useState({ height: 0, changeCount: -1 });

  function handleBannerHeight(height: number): void {
    // The first measurement is not a movement.
    setBannerLayout((layout) =>
      layout.changeCount >= 0 && layout.height === height ? layout : { height, changeCount: layout.changeCount + 1 },
    );
  }

  return (
    <Animated.FlatList
      {...listProps}
      {...touchHandlers}
      testID={`order-list-${segment}`}
      data={visibleRows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => (
        <ShiftGuard
          position={[Math.max(0, bannerLayout.changeCount), index, visibleRows[index - 1]?.id].join()}
          isInserted={settledIds !== '' && !settledIds.includes(item.id)}
        >
          {renderRow(item)}
        </ShiftGuard>
      )}
      itemLayoutAnimation={MOVE_TRANSITION}
      initialNumToRender={segment === 'new' || segment === 'preparing' ? 4 : 10}
      windowSize={7}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, isColumn && styles.column]}
      ListHeaderComponent={
        <View onLayout={(event) => handleBannerHeight(event.nativeEvent.layout.height)} style={styles.banners}>
          {banners}
        </View>
      }
      ListEmptyComponent={<EmptyOrderList segment={segment} query={query} isFiltered={isFiltered} />}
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
  column: { paddingHorizontal: 6 },
  banners: { gap: spacing.sm, paddingBottom: spacing.sm },
});
