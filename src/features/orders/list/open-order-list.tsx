import { useOpenOrders } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';

import type { OpenSegment } from '../group-open-orders';
import { OrderList, type SegmentListProps } from './order-list';
import { OrderTicket } from './order-ticket';
import { ReadyOrderRow } from './ready-order-row';

interface OpenOrderListProps extends SegmentListProps {
  segment: OpenSegment;
  orders: Order[];
  onReject: (order: Order) => void;
}

export function OpenOrderList({ onReject, ...listProps }: OpenOrderListProps) {
  return (
    <OrderList
      {...listProps}
      query={useOpenOrders()}
      renderOrder={(order) =>
        order.status === 'ready' ? <ReadyOrderRow order={order} /> : <OrderTicket order={order} onReject={onReject} />
      }
    />
  );
}
