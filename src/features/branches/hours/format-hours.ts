import type { TFunction } from 'i18next';

import type { DayHours, HoursOverride } from '@/src/api/schema';
import { formatDate } from '@/src/i18n/format-date';

import { isAllDay, isClosingNextDay } from './hours-rules';

function formatOpeningTimes(t: TFunction, hours: DayHours): string {
  // A 24-hour day from another time than midnight keeps its times, because it runs into the next day.
  if (isAllDay(hours) && hours.open === '00:00') return t('hours.allDay');
  return t(isClosingNextDay(hours) ? 'hours.overnightRange' : 'hours.range', { start: hours.open, end: hours.close });
}

/** The opening times, then one line for each break. */
export function formatDayLines(t: TFunction, hours: DayHours | null): string[] {
  if (!hours) return [t('hours.closed')];
  return [formatOpeningTimes(t, hours), ...hours.breaks.map(({ start, end }) => t('hours.breakRange', { start, end }))];
}

export function formatOverrideDates(t: TFunction, { startDate, endDate }: HoursOverride, nowMs: number): string {
  if (startDate === endDate) return formatDate(startDate, nowMs);
  return t('hours.range', { start: formatDate(startDate, nowMs), end: formatDate(endDate, nowMs) });
}
