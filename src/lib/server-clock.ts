import { SECOND_MS } from './duration';

/** The `Date` header has one-second resolution and arrives late, so smaller differences are noise. */
const CLOCK_TOLERANCE_MS = 3 * SECOND_MS;

let clockOffsetMs = 0;

/** The server's time in epoch milliseconds. Ages and countdowns use it, because a phone's clock can be wrong. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}

export function synchronizeServerClock(dateHeader: string): void {
  const differenceMs = Date.parse(dateHeader) - getServerTime();
  if (Math.abs(differenceMs) > CLOCK_TOLERANCE_MS) clockOffsetMs += differenceMs;
}

export function convertToServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + clockOffsetMs;
}
