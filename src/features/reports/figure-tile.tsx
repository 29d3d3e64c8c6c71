import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/card';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { isolateLtr } from '@/src/lib/bidi';
import { colors, tones } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { formatPercentage } from './format-report';

const TRENDS = {
  up: { icon: 'arrow-up', tone: tones.success },
  down: { icon: 'arrow-down', tone: tones.error },
  none: { icon: 'remove', tone: tones.neutral },
} as const;

interface FigureTileProps {
  label: string;
  value: string;
  previousValue: string;
  /** The change as a fraction of the previous value, or null when that value is 0. */
  changeRatio: number | null;
  isPrimary?: boolean;
}

function getTrend(changeRatio: number): keyof typeof TRENDS {
  if (Math.round(Math.abs(changeRatio) * 100) === 0) return 'none';
  return changeRatio > 0 ? 'up' : 'down';
}

export function FigureTile({ label, value, previousValue, changeRatio, isPrimary }: FigureTileProps) {
  const { t } = useTranslation();
  const color = isPrimary ? colors.onBrand : undefined;
  const change =
    changeRatio === null ? null : { trend: getTrend(changeRatio), percentage: formatPercentage(Math.abs(changeRatio)) };
  const description = [
    label,
    value,
    change && t(`reports.change.${change.trend}`, { percentage: change.percentage }),
    t('reports.previous', { value: previousValue }),
  ];

  return (
    <Card style={[styles.tile, isPrimary && styles.primary]}>
      {isPrimary && <LinearGradient colors={[colors.brandDark, colors.brand]} style={StyleSheet.absoluteFill} />}
      <View accessible role="group" aria-label={description.filter(Boolean).join(', ')} style={styles.content}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        <Text variant={isPrimary ? 'screenTitle' : 'figure'} color={color} isLtr numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <View style={[styles.comparison, isPrimary && styles.inlineComparison]}>
          {change && (
            <View style={[styles.change, { backgroundColor: TRENDS[change.trend].tone.background }]}>
              <Icon name={TRENDS[change.trend].icon} size={13} color={TRENDS[change.trend].tone.foreground} />
              <Text variant="pill" color={TRENDS[change.trend].tone.foreground} isLtr>
                {change.percentage}
              </Text>
            </View>
          )}
          <Text variant="detail" color={color}>
            {t('reports.previous', { value: isolateLtr(previousValue) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, overflow: 'hidden' },
  primary: { borderColor: colors.brand, backgroundColor: colors.brand },
  content: { gap: 2 },
  comparison: { alignItems: 'flex-start', rowGap: spacing.xs, columnGap: spacing.sm, paddingTop: 2 },
  inlineComparison: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
