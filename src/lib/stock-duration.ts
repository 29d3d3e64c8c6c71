import { DAY_MS, HOUR_MS } from './duration';
import { getQatarDate } from './qatar-time';

export const STOCK_DURATIONS = ['hour', 'tomorrow', 'indefinite'] as const;
export type StockDuration = (typeof STOCK_DURATIONS)[number];

function getNextQatarMidnight(nowMs: number): number {
  return Date.parse(`${getQatarDate(nowMs + DAY_MS)}T00:00:00+03:00`);
}

/** The `unavailableUntil` of a `duration` that starts at `nowMs`; undefined for an indefinite one. */
export function getStockExpiry(duration: StockDuration, nowMs: number): string | undefined {
  if (duration === 'indefinite') return undefined;
  return new Date(duration === 'hour' ? nowMs + HOUR_MS : getNextQatarMidnight(nowMs)).toISOString();
}

/** The inverse of `getStockExpiry`, because the server stores only the instant. */
export function getStockDuration(unavailableUntil: string | undefined, nowMs: number): StockDuration {
  if (unavailableUntil === undefined) return 'indefinite';
  return Date.parse(unavailableUntil) === getNextQatarMidnight(nowMs) ? 'tomorrow' : 'hour';
}
