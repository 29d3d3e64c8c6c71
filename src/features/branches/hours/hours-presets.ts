import type { DayHours, HoursBreak, HoursOverride, WeeklyHours } from '@/src/api/schema';

import { addMinutes } from './clock-time';
import { countOpenMinutes, FRIDAY, listBreakProblems, WEEKDAYS, type Weekday } from './hours-rules';

const SUGGESTED_BREAK_MINUTES = 60;

export const DEFAULT_HOURS: DayHours = { open: '08:00', close: '23:00', breaks: [] };
export const FRIDAY_PRAYER_BREAK: HoursBreak = { start: '11:15', end: '12:45' };
/** From before iftar until suhoor. */
export const RAMADAN_HOURS: DayHours = { open: '17:00', close: '03:00', breaks: [] };

/** The dates are left to the user, because Ramadan and Eid are fixed by moon sighting. */
export function createOverride(hours: DayHours | null): HoursOverride {
  return { startDate: '', endDate: '', hours };
}

export function addBreak(hours: DayHours, entry: HoursBreak): DayHours {
  return { ...hours, breaks: [...hours.breaks, entry] };
}

export function canAddBreak(hours: DayHours, entry: HoursBreak): boolean {
  return listBreakProblems(addBreak(hours, entry)).at(-1) === undefined;
}

/** The first free hour from the middle of the day on, else an earlier one, else the first hour for the user to edit. */
export function suggestBreak(hours: DayHours): HoursBreak {
  const slotCount = Math.ceil(countOpenMinutes(hours) / SUGGESTED_BREAK_MINUTES);
  const middleIndex = Math.floor(slotCount / 2);

  function getSlot(index: number): HoursBreak {
    const start = addMinutes(hours.open, index * SUGGESTED_BREAK_MINUTES);
    return { start, end: addMinutes(start, SUGGESTED_BREAK_MINUTES) };
  }

  const slots = Array.from({ length: slotCount }, (_, index) => getSlot((middleIndex + index) % slotCount));
  return slots.find((slot) => canAddBreak(hours, slot)) ?? getSlot(0);
}

/** The times of the first open day, for a day that is switched on. */
export function suggestDayHours(week: WeeklyHours): DayHours {
  const firstOpenDay = WEEKDAYS.map((day) => week[day]).find((hours) => hours !== null);
  return { ...(firstOpenDay ?? DEFAULT_HOURS), breaks: [] };
}

/** Friday's breaks are for the prayer, so they are neither copied to other days nor replaced. */
export function copyToAllDays(week: WeeklyHours, sourceDay: Weekday): WeeklyHours {
  const source = week[sourceDay];
  const copy = { ...week };
  for (const day of WEEKDAYS) {
    const ownBreaks = week[day]?.breaks ?? [];
    const keepsOwnBreaks = sourceDay === FRIDAY || (day === FRIDAY && ownBreaks.length > 0);
    copy[day] = source && { ...source, breaks: keepsOwnBreaks ? ownBreaks : source.breaks };
  }
  return copy;
}
