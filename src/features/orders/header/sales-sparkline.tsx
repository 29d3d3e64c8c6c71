import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import type { TodaySales } from '@/src/api/schema';
import { isZeroAmount } from '@/src/lib/money';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';

const WIDTH = 48;
const HEIGHT = 26;
const STROKE_WIDTH = 2;

/** The running total, starting with the 0 before the first hour with a sale and ending with the last such hour. */
function listRunningTotals(hours: TodaySales['hours']): number[] {
  const hasSales = hours.map(({ totalQar }) => !isZeroAmount(totalQar));
  const tradingHours = hours.slice(hasSales.indexOf(true), hasSales.lastIndexOf(true) + 1);
  const totals = [0];
  for (const { totalQar } of tradingHours) totals.push((totals.at(-1) ?? 0) + Number(totalQar));
  return totals;
}

/** Decorative: the total next to it is its last value. `hours` must contain a sale. */
export function SalesSparkline({ hours }: Pick<TodaySales, 'hours'>) {
  const { isRtl } = useServices().layoutDirection;
  const totals = listRunningTotals(hours);
  const dayTotal = Math.max(...totals);
  const points = totals
    .map((total, index) => {
      const x = (index / (totals.length - 1)) * WIDTH;
      const y = STROKE_WIDTH + (1 - total / dayTotal) * (HEIGHT - 2 * STROKE_WIDTH);
      return `${x},${y}`;
    })
    .join(' ');

  return (
    <View aria-hidden style={[styles.sparkline, isRtl && styles.mirrored]}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Polygon points={`${points} ${WIDTH},${HEIGHT} 0,${HEIGHT}`} fill={colors.onBrandFill} />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes only the width that the texts leave over.
  sparkline: { flex: 1, maxWidth: WIDTH },
  mirrored: { transform: [{ scaleX: -1 }] },
});
