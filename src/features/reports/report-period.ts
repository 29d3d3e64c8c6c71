import type { DateRange } from '@/src/api/reports';
import { DAY_MS } from '@/src/lib/duration';

export const PERIODS = ['today', 'week', 'month', 'custom'] as const;
export type Period = (typeof PERIODS)[number];

const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };
const MAX_DAY_COUNT = 366;

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getPresetRange(period: Exclude<Period, 'custom'>, today: string): DateRange {
  return { from: addDays(today, 1 - PRESET_DAY_COUNTS[period]), to: today };
}

/** The last date of the longest range that starts on `from`. */
export function getLatestEnd(from: string, today: string): string {
  const limit = addDays(from, MAX_DAY_COUNT - 1);
  return limit < today ? limit : today;
}

/** Starts `range` on `from`, and moves its end only as far as a valid range requires. */
export function moveRangeStart({ to }: DateRange, from: string, today: string): DateRange {
  const latestEnd = getLatestEnd(from, today);
  if (to < from) return { from, to: from };
  return { from, to: to > latestEnd ? latestEnd : to };
}
