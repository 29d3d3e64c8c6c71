import { useCallback, useState } from 'react';

import type { Order } from '@/src/api/schema';

import { useOutOfStockSheet } from './out-of-stock/use-out-of-stock-sheet';
import { RejectSheet } from './reject-sheet';

/** The sheet belongs to the screen, because an order's card can leave the list while its sheet is open. */
export function useRejectSheet() {
  const [order, setOrder] = useState<Order>();
  const [isVisible, setIsVisible] = useState(false);
  const { outOfStockSheet, queueOutOfStockSheet } = useOutOfStockSheet(isVisible);

  const openRejectSheet = useCallback((selectedOrder: Order) => {
    setOrder(selectedOrder);
    setIsVisible(true);
  }, []);

  const rejectSheet = order && (
    <>
      <RejectSheet
        key={`reject:${order.id}`}
        order={order}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onSoldOut={queueOutOfStockSheet}
      />
      {outOfStockSheet}
    </>
  );
  return { rejectSheet, openRejectSheet };
}
