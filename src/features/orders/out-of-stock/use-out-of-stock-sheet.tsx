import { useEffect, useState } from 'react';

import type { Order } from '@/src/api/schema';
import { timings } from '@/src/theme/motion';

import { OutOfStockSheet } from './out-of-stock-sheet';

/** iOS presents one modal at a time, so the previous sheet must have unmounted. */
const OPEN_DELAY_MS = timings.sheetClose.duration + 100;

/** `queueOutOfStockSheet` opens the sheet for an order once `isOtherSheetVisible` is false. */
export function useOutOfStockSheet(isOtherSheetVisible: boolean) {
  const [queuedOrder, queueOutOfStockSheet] = useState<Order>();
  const [order, setOrder] = useState<Order>();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!queuedOrder || isOtherSheetVisible || isVisible) return;
    const timer = setTimeout(() => {
      queueOutOfStockSheet(undefined);
      setOrder(queuedOrder);
      setIsVisible(true);
    }, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queuedOrder, isOtherSheetVisible, isVisible]);

  const outOfStockSheet = order && (
    <OutOfStockSheet key={order.id} order={order} isVisible={isVisible} onClose={() => setIsVisible(false)} />
  );
  return { outOfStockSheet, queueOutOfStockSheet };
}
