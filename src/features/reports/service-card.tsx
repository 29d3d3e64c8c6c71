import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SalesReport } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { formatInteger, formatPercentage, formatSeconds } from './format-report';

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.statistic}>
      <Text variant="detail">{label}</Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

export function ServiceCard({ report }: { report: SalesReport }) {
  const { t } = useTranslation();
  const { medianAcceptSeconds, onTimeRate } = report;
  const unknownText = t('reports.service.unknown');

  return (
    <FormCard icon="speedometer-outline" title={t('reports.service.title')}>
      <View style={styles.grid}>
        <View style={styles.row}>
          <Statistic
            label={t('reports.service.acceptTime')}
            value={medianAcceptSeconds === null ? unknownText : formatSeconds(medianAcceptSeconds)}
          />
          <Statistic
            label={t('reports.service.onTimeRate')}
            value={onTimeRate === null ? unknownText : formatPercentage(onTimeRate)}
          />
        </View>
        <View style={styles.row}>
          <Statistic label={t('orders.status.rejected')} value={formatInteger(report.rejectedCount)} />
          <Statistic label={t('orders.status.cancelled')} value={formatInteger(report.cancelledCount)} />
          <Statistic label={t('orders.status.no_show')} value={formatInteger(report.noShowCount)} />
        </View>
      </View>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.note,
    backgroundColor: colors.readOnlyFill,
  },
});
