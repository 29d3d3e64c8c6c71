import { DAY_MS } from '@/src/lib/duration';
import { formatQatarTime, getQatarDate, type Instant } from '@/src/lib/qatar-time';

import { i18n } from './i18n';

/** Formats a `YYYY-MM-DD` date as `14 Jan`. */
export function formatDayAndMonth(date: string): string {
  const [, month, day] = date.split('-').map(Number) as [number, number, number];
  const monthName = i18n.t('common.months', { returnObjects: true })[month - 1];
  return `${day} ${monthName}`;
}

export function formatDateWithYear(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** Formats a `YYYY-MM-DD` date as `14 Jan`, with the year when it is not the year of `nowMs`. */
export function formatDate(date: string, nowMs: number): string {
  const isCurrentYear = getQatarDate(nowMs).startsWith(date.slice(0, 4));
  return isCurrentYear ? formatDayAndMonth(date) : formatDateWithYear(date);
}

/** Formats a Qatar time as `14:30` today, and with its day otherwise. */
export function formatDateTime(instant: Instant, nowMs: number): string {
  const date = getQatarDate(instant);
  const time = formatQatarTime(instant);
  if (date === getQatarDate(nowMs)) return time;
  if (date === getQatarDate(nowMs + DAY_MS)) return i18n.t('common.tomorrowAt', { time });
  if (date === getQatarDate(nowMs - DAY_MS)) return i18n.t('common.yesterdayAt', { time });
  return i18n.t('common.dateAt', { date: formatDate(date, nowMs), time });
}
