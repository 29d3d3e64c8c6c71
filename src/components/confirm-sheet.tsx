import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/spacing';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const footer = (
    <View style={styles.actions}>
      <Button variant="tonal" label={cancelLabel} onPress={onClose} disabled={isBusy} style={styles.action} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        style={styles.action}
      />
    </View>
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when their labels do not fit in one row.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
