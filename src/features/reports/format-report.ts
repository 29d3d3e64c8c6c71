import type { DateRange } from '@/src/api/reports';
import { formatDate, formatDateWithYear, formatDayAndMonth } from '@/src/i18n/format-date';
import { formatDuration } from '@/src/i18n/format-duration';
import { i18n } from '@/src/i18n/i18n';
import { getServerTime } from '@/src/lib/server-clock';

const SECONDS_PER_MINUTE = 60;
/** From this duration on, seconds are omitted. */
const MAX_PRECISE_SECONDS = 10 * SECONDS_PER_MINUTE;

export function formatDateRange({ from, to }: DateRange): string {
  const nowMs = getServerTime();
  if (from === to) return formatDate(from, nowMs);
  const isWithinOneYear = from.slice(0, 4) === to.slice(0, 4);
  if (isWithinOneYear) return i18n.t('reports.range', { from: formatDayAndMonth(from), to: formatDate(to, nowMs) });
  return i18n.t('reports.range', { from: formatDateWithYear(from), to: formatDateWithYear(to) });
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** Rounds `ratio` to a whole percentage. */
export function formatPercentage(ratio: number): string {
  return `${formatInteger(Math.round(ratio * 100))}%`;
}

export function formatSeconds(duration: number): string {
  const totalSeconds = Math.round(duration);
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  if (minutes === 0) return i18n.t('reports.service.seconds', { seconds });
  if (seconds === 0 || totalSeconds >= MAX_PRECISE_SECONDS) return formatDuration(minutes);
  return i18n.t('reports.service.minutesAndSeconds', { minutes, seconds });
}
