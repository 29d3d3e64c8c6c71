import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IntakeChange, IntakeWrite } from '@/src/api/branch-intake';
import { Button, type ButtonProps } from '@/src/components/button';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

interface IntakeOptionProps extends Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'icon' | 'variant'> {
  change: IntakeChange;
  write: IntakeWrite;
}

/** A button that applies `change` in one tap. */
export function IntakeOption({ change, write, variant = 'tonal', ...buttonProps }: IntakeOptionProps) {
  const isOnline = useIsOnline();
  return (
    <Button
      {...buttonProps}
      variant={variant}
      size="small"
      isBusy={JSON.stringify(write.pendingChange) === JSON.stringify(change)}
      disabled={write.isBusy || !isOnline}
      onPress={() => write.submit(change)}
      style={styles.option}
    />
  );
}

export function IntakeOptionRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '30%' },
});
