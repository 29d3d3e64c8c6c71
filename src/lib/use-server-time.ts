import { useEffect, useReducer } from 'react';

import { getServerTime } from './server-clock';

/** Returns the server's time at this render, and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getServerTime();
}
