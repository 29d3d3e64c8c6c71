import type { DayHours, HoursOverride, WeeklyHours } from '@/src/api/schema';

/** Each of `breaks` is a start and an end. */
export function buildDayHours(open: string, close: string, ...breaks: [string, string][]): DayHours {
  return { open, close, breaks: breaks.map(([start, end]) => ({ start, end })) };
}

/** The days that `days` omits are closed. */
export function buildWeek(days: Partial<WeeklyHours> = {}): WeeklyHours {
  return { 0: null, 1: null, 2: null, 3: null, 4: null, 5: null, 6: null, ...days };
}

export function buildOverride(startDate: string, endDate: string, hours: DayHours | null = null): HoursOverride {
  return { startDate, endDate, hours };
}
