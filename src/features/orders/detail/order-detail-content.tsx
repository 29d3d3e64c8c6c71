import type { Order } from '@/src/api/schema';

import { OrderFacts } from './order-facts';
import { OrderItems } from './order-items';
import { OrderOutcomeBanner } from './order-outcome-banner';
import { OrderTimeline } from './order-timeline';

export function OrderDetailContent({ order }: { order: Order }) {
  return (
    <>
      <OrderOutcomeBanner order={order} />
      <OrderFacts order={order} />
      <OrderItems items={order.items} />
      <OrderTimeline orderId={order.id} />
    </>
  );
}
