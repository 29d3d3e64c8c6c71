import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { sizes, spacing } from '@/src/theme/spacing';

interface ActionBarProps {
  children: ReactNode;
  /** Height of the home bar, which the keyboard covers while it is open. */
  bottomInset: number;
  onHeightChange(height: number): void;
}

export function ActionBar({ children, bottomInset, onHeightChange }: ActionBarProps) {
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content} onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.page, boxShadow: shadows.actionBar },
  content: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
