import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/src/components/date-field';
import { SegmentedControl } from '@/src/components/segmented-control';
import { Text } from '@/src/components/text';
import { spacing } from '@/src/theme/spacing';

import { getLatestEnd, moveRangeStart, PERIODS, type Period } from './report-period';
import type { ReportFilterState } from './use-report-filters';

export function PeriodFilter({ today, period, range, setPeriod, setCustomRange }: ReportFilterState) {
  const { t } = useTranslation();
  const segments = PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }));

  return (
    <View style={styles.filter}>
      <SegmentedControl<Period> segments={segments} value={period} onChange={setPeriod} />
      {period === 'custom' && (
        <>
          <View style={styles.fields}>
            <DateField
              label={t('reports.from')}
              value={range.from}
              maximumDate={today}
              onChange={(from) => setCustomRange(moveRangeStart(range, from, today))}
            />
            <DateField
              label={t('reports.to')}
              value={range.to}
              minimumDate={range.from}
              maximumDate={getLatestEnd(range.from, today)}
              onChange={(to) => setCustomRange({ ...range, to })}
            />
          </View>
          <Text variant="detail">{t('reports.rangeLimit')}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
});
