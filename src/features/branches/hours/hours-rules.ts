import type { DayHours, HoursBreak, HoursOverride } from '@/src/api/schema';

import { countMinutesBetween, MINUTES_PER_DAY } from './clock-time';

export const MAX_BREAKS_PER_DAY = 4;
export const MAX_OVERRIDE_COUNT = 50;

/** Day 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const FRIDAY = 5;
export type Weekday = (typeof WEEKDAYS)[number];

export type BreakProblem = 'emptyBreak' | 'breakOutsideHours' | 'overlappingBreaks';
export type DatesProblem = 'missingDates' | 'reversedDates' | 'overlappingOverrides';

export function isAllDay({ open, close }: DayHours): boolean {
  return open === close;
}

export function isClosingNextDay({ open, close }: DayHours): boolean {
  return close <= open;
}

export function countOpenMinutes({ open, close }: DayHours): number {
  return countMinutesBetween(open, close) || MINUTES_PER_DAY;
}

/** In minutes since opening, so that a break after midnight comes after one before it. */
function getBreakSpan({ open }: DayHours, { start, end }: HoursBreak) {
  const startMinute = countMinutesBetween(open, start);
  return { startMinute, endMinute: startMinute + countMinutesBetween(start, end) };
}

/** One entry for each break, undefined where it is valid. Of two overlapping breaks, the later entry is reported. */
export function listBreakProblems(hours: DayHours): (BreakProblem | undefined)[] {
  const spans = hours.breaks.map((entry) => getBreakSpan(hours, entry));
  const openMinutes = countOpenMinutes(hours);
  return spans.map(({ startMinute, endMinute }, index) => {
    if (startMinute === endMinute) return 'emptyBreak';
    if (endMinute > openMinutes) return 'breakOutsideHours';
    const isOverlapping = spans
      .slice(0, index)
      .some(
        (other) => other.endMinute <= openMinutes && other.startMinute < endMinute && startMinute < other.endMinute,
      );
    return isOverlapping ? 'overlappingBreaks' : undefined;
  });
}

export function hasDates({ startDate, endDate }: HoursOverride): boolean {
  return startDate !== '' && endDate !== '';
}

/** One entry for each override, undefined where its dates are valid. Of two that overlap, the later entry is reported. */
export function listDatesProblems(overrides: HoursOverride[]): (DatesProblem | undefined)[] {
  return overrides.map((override, index) => {
    if (!hasDates(override)) return 'missingDates';
    if (override.endDate < override.startDate) return 'reversedDates';
    const isOverlapping = overrides
      .slice(0, index)
      .some((other) => hasDates(other) && other.startDate <= override.endDate && override.startDate <= other.endDate);
    return isOverlapping ? 'overlappingOverrides' : undefined;
  });
}
