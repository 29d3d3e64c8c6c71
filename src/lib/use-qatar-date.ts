import { useSyncExternalStore } from 'react';

import { SECOND_MS } from './duration';
import { getQatarDate } from './qatar-time';
import { getServerTime } from './server-clock';

/** One timer set for midnight would miss a clock correction and the time that the app spent suspended. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Today's date in Qatar by the server's clock. Re-renders the caller only when the date changes. */
export function useQatarDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getQatarDate(getServerTime()));
}
