import { useTranslation } from 'react-i18next';

import type { SalesReport } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { isolateLtr } from '@/src/lib/bidi';

import { BarChart } from './bar-chart';

const TICK_HOURS = [3, 9, 15, 21];

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function BusiestHoursCard({ hours }: Pick<SalesReport, 'hours'>) {
  const { t } = useTranslation();
  const title = t('reports.hours.title');
  const bars = hours.map(({ hour, orderCount }) => ({
    label: t('reports.range', { from: isolateLtr(formatHour(hour)), to: isolateLtr(formatHour(hour + 1)) }),
    value: orderCount,
    valueText: t('reports.orderCount', { count: orderCount }),
    tick: TICK_HOURS.includes(hour) ? formatHour(hour) : undefined,
  }));

  return (
    <FormCard icon="time-outline" title={title} description={t('reports.hours.description')}>
      <BarChart title={title} bars={bars} />
    </FormCard>
  );
}
