import { HOUR_MS } from './duration';

/** Qatar has no daylight saving time. */
const QATAR_UTC_OFFSET_MS = 3 * HOUR_MS;

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

function toQatarIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + QATAR_UTC_OFFSET_MS).toISOString();
}

/** The date in Qatar as `YYYY-MM-DD`, whatever the device's time zone. */
export function getQatarDate(instant: Instant): string {
  return toQatarIsoString(instant).slice(0, 10);
}

/** The time in Qatar as `HH:MM`, whatever the device's time zone. */
export function formatQatarTime(instant: Instant): string {
  return toQatarIsoString(instant).slice(11, 16);
}
