import { StyleSheet, View } from 'react-native';

import { tones } from '@/src/theme/colors';

import { Button, type ButtonProps } from './button';
import { ButtonRow } from './button-row';
import { Card } from './card';
import { Note } from './note';
import { TextLink } from './text-link';
import { useAnnouncement } from './use-announcement';

interface DeleteConfirmationProps {
  label: string;
  /** The consequence of the deletion. */
  message: string;
  keepLabel: string;
  confirmButton: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'disabled'>;
  /** The screen owns this state, because it hides its save bar meanwhile. */
  isConfirming: boolean;
  onConfirmingChange(isConfirming: boolean): void;
}

/** The red link that ends a form. Pressing it replaces it with the question. */
export function DeleteConfirmation({
  label,
  message,
  keepLabel,
  confirmButton,
  isConfirming,
  onConfirmingChange,
}: DeleteConfirmationProps) {
  useAnnouncement(isConfirming ? message : undefined);

  if (!isConfirming) {
    return (
      <View style={styles.link}>
        <TextLink
          tone="error"
          icon="trash-outline"
          label={label}
          disabled={confirmButton.disabled}
          onPress={() => onConfirmingChange(true)}
        />
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <Note tone="error" icon="warning-outline" text={message} />
      <ButtonRow>
        <Button
          variant="outline"
          label={keepLabel}
          disabled={confirmButton.isBusy}
          onPress={() => onConfirmingChange(false)}
        />
        <Button variant="danger" icon="trash-outline" {...confirmButton} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center' },
  card: { borderColor: tones.error.border },
});
