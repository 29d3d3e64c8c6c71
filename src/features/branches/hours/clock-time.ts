export const MINUTES_PER_DAY = 24 * 60;

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Counts forward from `startTime`, past midnight if needed. Equal `HH:MM` times give 0. */
export function countMinutesBetween(startTime: string, endTime: string): number {
  return (toMinutes(endTime) - toMinutes(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Wraps at midnight. `minuteCount` must not be negative. */
export function addMinutes(time: string, minuteCount: number): string {
  const minutes = (toMinutes(time) + minuteCount) % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
