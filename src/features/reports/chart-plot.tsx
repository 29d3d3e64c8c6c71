import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/src/components/text';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE, typography } from '@/src/theme/typography';

import { getAxisMaximum } from './chart-scale';
import { formatInteger } from './format-report';

const PLOT_HEIGHT = 140;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.72;
const GRID_RATIOS = [1, 0.5, 0];
const TICK_WIDTH = 110;
const LABEL_HEIGHT = typography.detail.lineHeight;
const LABEL_PROPS = { variant: 'detail', numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

export interface ChartBar {
  /** The bar's interval of time, unique in its chart. */
  label: string;
  /** Sets the height only. The user reads `valueText`. */
  value: number;
  valueText: string;
  detail?: string;
  /** Shown below the bar. */
  tick?: string;
}

interface ChartPlotProps {
  title: string;
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Time runs in the reading direction. Each bar is a labelled control, which is the chart's text alternative. */
export function ChartPlot({ title, bars, selectedIndex, onSelect }: ChartPlotProps) {
  const { isRtl } = useServices().layoutDirection;
  const axisMaximum = getAxisMaximum(Math.max(...bars.map(({ value }) => value)));
  const slotPercentage = 100 / bars.length;

  function getBarGeometry(value: number, index: number) {
    const slotIndex = isRtl ? bars.length - 1 - index : index;
    const height = Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * PLOT_HEIGHT);
    const x = (slotIndex + (1 - BAR_WIDTH_RATIO) / 2) * slotPercentage;
    return { x: `${x}%`, y: PLOT_HEIGHT - height, width: `${BAR_WIDTH_RATIO * slotPercentage}%`, height };
  }

  function getBarColor(value: number, index: number): string {
    if (index === selectedIndex) return colors.brandDarkest;
    return value === 0 ? colors.cardBorder : colors.brandLight;
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {GRID_RATIOS.map((ratio) => (
          <Text key={ratio} {...LABEL_PROPS} align="end" isLtr>
            {formatInteger(ratio * axisMaximum)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
          {GRID_RATIOS.map((ratio) => {
            const y = 0.5 + (1 - ratio) * (PLOT_HEIGHT - 1);
            return <Line key={ratio} x1={0} x2="100%" y1={y} y2={y} stroke={colors.separator} />;
          })}
          {bars.map(({ label, value }, index) => (
            <Rect
              key={label}
              testID="chart-bar"
              {...getBarGeometry(value, index)}
              rx={3}
              fill={getBarColor(value, index)}
            />
          ))}
        </Svg>
        <View aria-hidden style={styles.timeAxis}>
          {bars.map(
            ({ label, tick }, index) =>
              !!tick && (
                <View key={label} style={[styles.tick, { start: `${(index + 0.5) * slotPercentage}%` }]}>
                  <Text {...LABEL_PROPS} align="center">
                    {tick}
                  </Text>
                </View>
              ),
          )}
        </View>
        <View role="radiogroup" aria-label={title} style={styles.targets}>
          {bars.map(({ label, valueText, detail }, index) => (
            <Pressable
              key={label}
              role="radio"
              aria-label={[label, valueText, detail].filter(Boolean).join(', ')}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={({ pressed }) => [styles.target, pressed && styles.pressedTarget]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  // Centres the first and the last label on their grid lines.
  valueAxis: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2, justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.xs },
  timeAxis: { height: LABEL_HEIGHT },
  tick: { position: 'absolute', width: TICK_WIDTH, marginStart: -TICK_WIDTH / 2 },
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  target: { flex: 1 },
  pressedTarget: { backgroundColor: colors.brandGlow },
});
