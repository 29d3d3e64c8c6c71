import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/src/components/status-pill';

const LOW_STOCK_COUNT = 10;

export function StockBadge({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  if (remainingCount === 0) return <StatusPill tone="error" label={t('menu.soldOut')} />;
  return (
    <StatusPill
      tone={remainingCount <= LOW_STOCK_COUNT ? 'warning' : 'success'}
      label={t('menu.remaining', { remaining: remainingCount })}
    />
  );
}
