import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/src/components/round-button';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { ChartPlot, type ChartBar } from './chart-plot';

/** Shows the figures of one bar, at first the highest. The arrows reach bars that are too narrow for a finger. */
export function BarChart({ title, bars }: { title: string; bars: ChartBar[] }) {
  const { t } = useTranslation();
  const [chosenLabel, setChosenLabel] = useState<string>();
  const highestBar = bars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));
  const selectedBar = bars.find(({ label }) => label === chosenLabel) ?? highestBar;
  const selectedIndex = bars.indexOf(selectedBar);
  const { label, valueText, detail } = selectedBar;

  function selectBar(index: number): void {
    setChosenLabel(bars[index]?.label);
  }

  return (
    <>
      <View style={styles.readout}>
        <RoundButton
          icon="chevron-back"
          isDirectional
          label={t('reports.chart.earlier', { chart: title })}
          disabled={selectedIndex === 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="detail" align="center">
            {selectedBar === highestBar ? t('reports.chart.highest', { label }) : label}
          </Text>
          <Text variant="figure" align="center">
            {valueText}
          </Text>
          {!!detail && (
            <Text variant="detail" align="center">
              {detail}
            </Text>
          )}
        </View>
        <RoundButton
          icon="chevron-forward"
          isDirectional
          label={t('reports.chart.later', { chart: title })}
          disabled={selectedIndex === bars.length - 1}
          onPress={() => selectBar(selectedIndex + 1)}
        />
      </View>
      <ChartPlot title={title} bars={bars} selectedIndex={selectedIndex} onSelect={selectBar} />
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.note,
    backgroundColor: colors.cream,
  },
  texts: { flex: 1 },
});
