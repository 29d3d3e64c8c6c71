import { Button } from './button';
import { ButtonRow } from './button-row';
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
    <ButtonRow>
      <Button variant="tonal" label={cancelLabel} onPress={onClose} disabled={isBusy} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
      />
    </ButtonRow>
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}
