import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import { Note } from '@/src/components/note';
import { formatDateTime } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';

export function BranchStateNote({ branch: { openState, nextOpeningAt } }: { branch: Branch }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);

  if (openState === 'open') return null;
  if (openState === 'paused')
    return <Note tone="warning" icon="pause-circle-outline" text={t('orders.banners.paused')} />;
  const text = nextOpeningAt
    ? t('orders.banners.closedUntil', { time: formatDateTime(nextOpeningAt, nowMs) })
    : t('orders.banners.closed');
  return <Note tone="neutral" icon="moon-outline" text={text} />;
}
