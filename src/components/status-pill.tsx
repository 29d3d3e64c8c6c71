import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { Text } from './text';

interface StatusPillProps {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: StatusPillProps) {
  const { background, foreground } = tones[tone];
  // The outer row keeps the pill at its content width in a column and leaves its alignment in a row to the parent.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        <View style={[styles.dot, { backgroundColor: foreground }]} />
        <Text variant="pill" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
