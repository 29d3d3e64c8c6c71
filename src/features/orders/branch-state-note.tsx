import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import { BusyNote } from '@/src/components/busy-note';
import { Note } from '@/src/components/note';
import { formatDateTime } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';

export function BranchStateNote({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const { openState, nextOpeningAt, pausedUntil } = branch;

  if (openState === 'open') return <BusyNote branch={branch} nowMs={nowMs} />;
  if (openState === 'paused') {
    const text = pausedUntil
      ? t('intake.pause.noteUntil', { time: formatDateTime(pausedUntil, nowMs) })
      : t('orders.banners.paused');
    return <Note tone="warning" icon="pause-circle-outline" text={text} />;
  }
  const text = nextOpeningAt
    ? t('orders.banners.closedUntil', { time: formatDateTime(nextOpeningAt, nowMs) })
    : t('orders.banners.closed');
  return <Note tone="neutral" icon="moon-outline" text={text} />;
}
