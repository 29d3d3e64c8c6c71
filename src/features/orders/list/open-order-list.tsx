import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenOrders } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { HOUR_MS, MINUTE_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';

import type { OpenSegment } from '../group-open-orders';
import { OrderList, type SegmentListProps } from './order-list';
import { OrderTicket } from './order-ticket';
import { ReadyOrderRow } from './ready-order-row';

const LATER_TOGGLE = { id: 'later' };

function isDueLater(order: Order, nowMs: number): boolean {
  return order.status === 'accepted' && Date.parse(order.pickupAt) - nowMs > HOUR_MS;
}

interface OpenOrderListProps extends SegmentListProps {
  segment: OpenSegment;
  /** Already narrowed by `search`. */
  orders: Order[];
}

export function OpenOrderList({ orders, search, ...listProps }: OpenOrderListProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const [isLaterExpanded, setIsLaterExpanded] = useState(false);
  // A search result is never hidden in the collapsed group.
  const laterOrders = search ? [] : orders.filter((order) => isDueLater(order, nowMs));
  const rows: (Order | typeof LATER_TOGGLE)[] = orders.filter((order) => !laterOrders.includes(order));
  if (laterOrders.length > 0) rows.push(LATER_TOGGLE, ...(isLaterExpanded ? laterOrders : []));

  function renderRow(row: (typeof rows)[number]) {
    if ('status' in row) return row.status === 'ready' ? <ReadyOrderRow order={row} /> : <OrderTicket order={row} />;
    return (
      <Button
        variant="tonal"
        icon={isLaterExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('orders.later', { count: laterOrders.length })}
        onPress={() => setIsLaterExpanded(!isLaterExpanded)}
      />
    );
  }

  return (
    <OrderList {...listProps} query={useOpenOrders()} rows={rows} renderRow={renderRow} isFiltered={search !== ''} />
  );
}
