import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="pill" color={colors.onBrand} align="center" isLtr maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, borderRadius: radii.full, backgroundColor: tones.error.foreground },
});
