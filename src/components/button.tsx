import { StyleSheet } from 'react-native';

import { colors, tones } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { radii, spacing } from '@/src/theme/spacing';

import { ButtonBase, type LabelledButtonProps } from './button-base';

const CONTENT_COLORS = {
  primary: colors.onBrand,
  outline: colors.heading,
  danger: colors.onBrand,
  text: colors.brandText,
  tonal: colors.brandText,
  success: colors.onBrand,
};

export interface ButtonProps extends LabelledButtonProps {
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
}

export function Button({ variant = 'primary', size = 'large', style, ...props }: ButtonProps) {
  return (
    <ButtonBase
      {...props}
      contentColor={CONTENT_COLORS[variant]}
      textVariant="button"
      iconSize={19}
      style={[styles.button, styles[size], styles[variant], style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, borderCurve: 'continuous' },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.brand, boxShadow: shadows.button },
  outline: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.outlineBorder },
  danger: { backgroundColor: tones.error.foreground, boxShadow: shadows.button },
  text: { backgroundColor: colors.transparent },
  tonal: { backgroundColor: colors.cream, borderWidth: 1, borderColor: colors.peach },
  success: {
    minHeight: 46,
    borderRadius: radii.tile,
    backgroundColor: tones.success.foreground,
    boxShadow: shadows.ticketButton,
  },
});
