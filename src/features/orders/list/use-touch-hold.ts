import { useEffect, useState } from 'react';

/** A resting finger must not hide a new order for longer than this. */
export const MAX_HOLD_MS = 1500;

/** Keeps returning the rows from the start of a touch until that touch ends. Spread `touchHandlers` on the list. */
export function useTouchHold<Row>(rows: Row[]) {
  const [hold, setHold] = useState<{ rows: Row[] } | null>(null);
  const releaseHold = () => setHold(null);

  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => setHold(null), MAX_HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  return {
    visibleRows: hold?.rows ?? rows,
    touchHandlers: { onTouchStart: () => setHold({ rows }), onTouchEnd: releaseHold, onTouchCancel: releaseHold },
  };
}
