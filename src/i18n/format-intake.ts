import type { Branch } from '@/src/api/schema';

import { formatDateTime } from './format-date';
import { formatDuration } from './format-duration';
import { i18n } from './i18n';

/** `Paused until 14:30`, for a paused branch. */
export function formatPauseEnd({ pausedUntil }: Branch, nowMs: number): string {
  return pausedUntil
    ? i18n.t('intake.pause.activeUntil', { time: formatDateTime(pausedUntil, nowMs) })
    : i18n.t('intake.pause.activeIndefinitely');
}

export function formatBusyEnd(busyUntil: string, nowMs: number): string {
  return i18n.t('intake.busy.activeUntil', { time: formatDateTime(busyUntil, nowMs) });
}

export function formatBusyEffect({ prepMinutes, extraPrepMinutes }: Branch): string {
  return i18n.t('intake.busy.effect', {
    total: formatDuration(prepMinutes + extraPrepMinutes),
    usual: formatDuration(prepMinutes),
  });
}

/** Formats added minutes as `+10 min`. */
export function formatExtraMinutes(minutes: number): string {
  return `+${formatDuration(minutes)}`;
}
