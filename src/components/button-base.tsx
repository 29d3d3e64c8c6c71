import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { interactionStyles } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';
import type { TextVariant } from '@/src/theme/typography';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface LabelledButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isIconDirectional?: boolean;
  /** Shows a spinner instead of `icon` and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonBaseProps extends LabelledButtonProps {
  contentColor: string;
  textVariant: TextVariant;
  iconSize: number;
}

/** The behaviour that `Button`, `PillButton` and `TextLink` share. */
export function ButtonBase({
  label,
  onPress,
  icon,
  isIconDirectional,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  contentColor,
  textVariant,
  iconSize,
}: ButtonBaseProps) {
  const isInactive = disabled || isBusy;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isInactive}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && interactionStyles.pressed,
        isInactive && interactionStyles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={contentColor} isDirectional={isIconDirectional} />}
      <Text variant={textVariant} color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
