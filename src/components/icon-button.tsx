import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { sizes } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: string;
}

/** An icon without a background, for an action inside an input or a row. */
export function IconButton({ icon, label, onPress, color = colors.tertiary }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && interactionStyles.pressed]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
