import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuImport } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { tones } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

export function ImportTotals({ report }: { report: MenuImport }) {
  const { t } = useTranslation();
  const tiles = [
    { label: t('spreadsheet.totals.new'), total: report.newProducts.length, tone: tones.success },
    { label: t('spreadsheet.totals.changed'), total: report.changedProducts.length, tone: tones.info },
    { label: t('spreadsheet.totals.unchanged'), total: report.unchangedCount, tone: tones.neutral },
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, total, tone }) => (
        <View
          key={label}
          accessible
          aria-label={t('components.labelWithCount', { label, total })}
          style={[styles.tile, { backgroundColor: tone.background }]}
        >
          <Text variant="pill" color={tone.text}>
            {label}
          </Text>
          <Text variant="figure" color={tone.foreground}>
            {total}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
});
