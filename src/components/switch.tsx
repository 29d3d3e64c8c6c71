import { Pressable, StyleSheet } from 'react-native';

import { interactionStyles } from '@/src/theme/motion';
import { sizes } from '@/src/theme/spacing';

import { SwitchTrack } from './switch-track';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [
        styles.target,
        pressed && interactionStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      <SwitchTrack isOn={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
