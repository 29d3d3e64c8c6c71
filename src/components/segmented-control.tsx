import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { shadows } from '@/src/theme/shadows';
import { radii, sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { CountBadge, formatCount } from './count-badge';
import { Text } from './text';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count?: number;
  /** Shows a `count` above 0 as a red badge. */
  isAlert?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function SegmentCount({ count, isAlert }: { count: number; isAlert?: boolean }) {
  if (isAlert && count > 0) return <CountBadge count={count} />;
  return (
    <Text variant="pill" color={colors.tertiary} isLtr maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {formatCount(count)}
    </Text>
  );
}

export function SegmentedControl<Value extends string>({ segments, value, onChange }: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value: segmentValue, label, count, isAlert }) => {
        const isSelected = segmentValue === value;
        return (
          <Pressable
            key={segmentValue}
            role="tab"
            aria-label={count === undefined ? label : t('components.labelWithCount', { label, total: count })}
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            style={({ pressed }) => [styles.target, pressed && interactionStyles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? colors.heading : colors.secondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              {count !== undefined && <SegmentCount count={count} isAlert={isAlert} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.deepCream,
    backgroundColor: colors.cream,
  },
  // Widths follow the labels, because four equal segments would truncate "قيد التحضير" at 360 points.
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.page, boxShadow: shadows.segment },
  label: { flexShrink: 1 },
});
