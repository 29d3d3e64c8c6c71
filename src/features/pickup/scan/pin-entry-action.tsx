import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenOrders } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { Sheet } from '@/src/components/sheet';
import { isolateLtr } from '@/src/lib/bidi';
import { useIsOnline } from '@/src/lib/use-is-online';

import { useCounterBranches } from './use-counter-branches';

function ReadyOrderRows({ onSelect }: { onSelect: (order: Order) => void }) {
  const { t } = useTranslation();
  const ordersQuery = useOpenOrders();
  const branches = useCounterBranches();
  if (!ordersQuery.data) return <QueryFallback query={ordersQuery} skeleton={<ListSkeleton rowCount={2} />} />;

  const readyOrders = Object.values(ordersQuery.data)
    .filter((order) => order.status === 'ready' && branches.some(({ id }) => id === order.branchId))
    .sort((first, second) => Date.parse(first.pickupAt) - Date.parse(second.pickupAt));
  if (readyOrders.length === 0) return <EmptyState illustration="ready" title={t('pickup.scanFirst.noReadyOrders')} />;

  return (
    <RowGroup>
      {readyOrders.map((order) => (
        <Row
          key={order.id}
          icon="bag-check-outline"
          title={order.customerFirstName}
          detail={isolateLtr(order.code)}
          onPress={() => onSelect(order)}
        />
      ))}
    </RowGroup>
  );
}

/** A PIN does not identify its order, so PIN entry starts with a choice among the ready orders. */
export function PinEntryAction() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openPinEntry({ id }: Order): void {
    setIsSheetVisible(false);
    router.navigate(`/orders/${id}/verify`);
  }

  return (
    <>
      <Button
        variant="outline"
        icon="keypad-outline"
        label={t('pickup.scanFirst.enterPin')}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('pickup.scanFirst.chooseOrder')}
      >
        <ReadyOrderRows onSelect={openPinEntry} />
      </Sheet>
    </>
  );
}
