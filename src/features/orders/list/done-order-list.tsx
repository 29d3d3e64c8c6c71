import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoneOrders, type OrderScope } from '@/src/api/orders';
import { Button } from '@/src/components/button';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { useDebouncedValue } from '@/src/lib/use-debounced-value';
import { useIsOnline } from '@/src/lib/use-is-online';

import { DoneDateFilter } from '../find/done-date-filter';
import { DoneOrderRow } from './done-order-row';
import { OrderList, type SegmentListProps } from './order-list';

export const SEARCH_DEBOUNCE_MS = 300;

export function DoneOrderList({ scope, search, banners, ...listProps }: SegmentListProps & { scope: OrderScope }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [date, setDate] = useState<string>();
  const debouncedSearch = useDebouncedValue(search, SEARCH_DEBOUNCE_MS) || undefined;
  const query = useDoneOrders({ ...scope, search: debouncedSearch, date });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <OrderList
      {...listProps}
      segment="done"
      query={query}
      rows={query.data?.pages.flatMap((page) => page.results) ?? []}
      renderRow={(order) => <DoneOrderRow order={order} />}
      isFiltered={Boolean(debouncedSearch ?? date)}
      banners={
        <>
          <RefreshErrorBanner query={query} />
          {banners}
          <DoneDateFilter date={date} onChange={setDate} />
        </>
      }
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
