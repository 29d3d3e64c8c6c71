import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/src/lib/use-window-layout';
import { spacing } from '@/src/theme/spacing';

interface ColumnPairProps {
  start: ReactNode;
  end: ReactNode;
  /** For a container that stays narrow in a wide window. */
  isAlwaysStacked?: boolean;
}

/** Side by side in a wide window and stacked otherwise. Only styles change, so a resize keeps the children's state. */
export function ColumnPair({ start, end, isAlwaysStacked }: ColumnPairProps) {
  const isRow = useWindowLayout().isWide && !isAlwaysStacked;
  const columnStyle = [styles.stack, isRow && styles.column];
  return (
    <View style={isRow ? styles.row : styles.stack}>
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
