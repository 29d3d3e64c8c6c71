import { useTranslation } from 'react-i18next';

import type { SalesReport } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { formatDayAndMonth } from '@/src/i18n/format-date';
import { formatMoney } from '@/src/lib/money';

import { BarChart } from './bar-chart';
import { formatDateRange } from './format-report';
import { groupSales } from './group-sales';

const MAX_FULLY_LABELLED_BAR_COUNT = 8;
/** Three dates fit side by side on a phone. They label the centres of the axis's thirds. */
const TICK_POSITIONS = [1 / 6, 3 / 6, 5 / 6];

function getTick(date: string, index: number, barCount: number): string | undefined {
  if (barCount <= MAX_FULLY_LABELLED_BAR_COUNT) return String(new Date(date).getUTCDate());
  const hasTick = TICK_POSITIONS.some((position) => Math.floor(position * barCount) === index);
  return hasTick ? formatDayAndMonth(date) : undefined;
}

export function SalesChartCard({ days }: Pick<SalesReport, 'days'>) {
  const { t } = useTranslation();
  const { unit, intervals } = groupSales(days);
  const title = t(`reports.chart.${unit}`);
  const bars = intervals.map((interval, index) => ({
    label: formatDateRange(interval),
    value: Number(interval.totalQar),
    valueText: formatMoney(interval.totalQar),
    detail: t('reports.orderCount', { count: interval.orderCount }),
    tick: getTick(interval.from, index, intervals.length),
  }));

  return (
    <FormCard icon="bar-chart-outline" title={title} description={t('reports.chart.hint')}>
      <BarChart title={title} bars={bars} />
    </FormCard>
  );
}
