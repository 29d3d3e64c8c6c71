import { formatDateTime } from '@/src/i18n/format-date';
import { i18n } from '@/src/i18n/i18n';
import { DAY_MS } from '@/src/lib/duration';
import { formatQatarTime } from '@/src/lib/qatar-time';
import { getServerTime } from '@/src/lib/server-clock';
import { getStockDuration } from '@/src/lib/stock-duration';

export function formatReturnTime(unavailableUntil: string): string {
  const nowMs = getServerTime();
  if (getStockDuration(unavailableUntil, nowMs) === 'tomorrow') return i18n.t('stock.backTomorrow');
  if (Date.parse(unavailableUntil) - nowMs < DAY_MS) {
    return i18n.t('stock.backAt', { time: formatQatarTime(unavailableUntil) });
  }
  return i18n.t('stock.backOn', { date: formatDateTime(unavailableUntil, nowMs) });
}
