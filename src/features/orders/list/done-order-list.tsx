import { useTranslation } from 'react-i18next';

import { useDoneOrders } from '@/src/api/orders';
import { Button } from '@/src/components/button';
import { useIsOnline } from '@/src/lib/use-is-online';

import { DoneOrderRow } from './done-order-row';
import { OrderList, type SegmentListProps } from './order-list';

export function DoneOrderList({ branchId, ...listProps }: SegmentListProps & { branchId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useDoneOrders(branchId);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <OrderList
      {...listProps}
      segment="done"
      query={query}
      orders={query.data?.pages.flatMap((page) => page.results) ?? []}
      renderOrder={(order) => <DoneOrderRow order={order} />}
      onEndReached={query.isError ? undefined : loadNextPage}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label={t('orders.loadMore')}
            isBusy={query.isFetchingNextPage}
            disabled={!isOnline}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}
