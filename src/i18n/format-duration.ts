import { i18n } from './i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Formats a duration as `45 min`, `2 h 5 min` or `3 days`. */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < MINUTES_PER_HOUR) return i18n.t('common.minutes', { minutes: totalMinutes });
  if (totalMinutes >= MINUTES_PER_DAY)
    return i18n.t('common.days', { count: Math.floor(totalMinutes / MINUTES_PER_DAY) });
  return i18n.t('common.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  });
}
