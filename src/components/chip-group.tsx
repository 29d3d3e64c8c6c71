import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/spacing';

interface ChipGroupProps {
  children: ReactNode;
  /** One row that scrolls to the edges of the page, instead of wrapping rows. */
  isScrollable?: boolean;
}

export function ChipGroup({ children, isScrollable }: ChipGroupProps) {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 7 },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
