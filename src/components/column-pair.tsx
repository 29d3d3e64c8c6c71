import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/src/lib/use-window-layout';
import { spacing } from '@/src/theme/spacing';

/** Side by side in a wide window and stacked otherwise. Only styles change, so a resize keeps the children's state. */
export function ColumnPair({ start, end }: { start: ReactNode; end: ReactNode }) {
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  column: { flex: 1 },
});
