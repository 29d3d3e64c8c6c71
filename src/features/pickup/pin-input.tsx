import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/src/components/text';
import { normalizeDigits } from '@/src/lib/digits';
import { useServices } from '@/src/services/services-context';
import { colors, tones } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, spacing } from '@/src/theme/spacing';

export const PIN_LENGTH = 6;

interface PinInputProps {
  value: string;
  onChange: (pin: string) => void;
  hasError: boolean;
  disabled: boolean;
}

/** Six cells under one invisible input, which keeps the system's keypad, paste and screen reader support. */
export function PinInput({ value, onChange, hasError, disabled }: PinInputProps) {
  const { t } = useTranslation();
  const { isRtl } = useServices().layoutDirection;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={disabled && interactionStyles.disabled}>
      <View aria-hidden style={[styles.cells, isRtl && styles.reversed]}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              hasError && styles.invalid,
              isFocused && !disabled && index === value.length && styles.focused,
            ]}
          >
            <Text variant="screenTitle" align="center">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('pickup.pin')}
        value={value}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, PIN_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={disabled}
        inputMode="numeric"
        autoComplete="off"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  // Digits read left to right in Arabic too.
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    maxWidth: 56,
    minHeight: 58,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: tones.error.foreground, backgroundColor: tones.error.background },
  focused: { borderWidth: 2, borderColor: colors.brand },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
});
