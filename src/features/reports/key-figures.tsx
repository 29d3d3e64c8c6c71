import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SalesReport } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { formatMoney } from '@/src/lib/money';
import { spacing } from '@/src/theme/spacing';

import { FigureTile } from './figure-tile';
import { formatDateRange, formatInteger } from './format-report';

function compareValues<Value extends string | number>(
  current: Value,
  previous: Value,
  format: (value: Value) => string,
) {
  return {
    value: format(current),
    previousValue: format(previous),
    changeRatio: Number(previous) === 0 ? null : Number(current) / Number(previous) - 1,
  };
}

export function KeyFigures({ report }: { report: SalesReport }) {
  const { t } = useTranslation();
  const { previous } = report;

  return (
    <View style={styles.figures}>
      <FigureTile
        isPrimary
        label={t('reports.sales')}
        {...compareValues(report.totalQar, previous.totalQar, formatMoney)}
      />
      <View style={styles.row}>
        <View style={styles.cell}>
          <FigureTile
            label={t('reports.orders')}
            {...compareValues(report.orderCount, previous.orderCount, formatInteger)}
          />
        </View>
        <View style={styles.cell}>
          <FigureTile
            label={t('reports.averageOrder')}
            {...compareValues(report.averageOrderQar, previous.averageOrderQar, formatMoney)}
          />
        </View>
      </View>
      <Text variant="detail">{t('reports.comparison', { period: formatDateRange(previous) })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
