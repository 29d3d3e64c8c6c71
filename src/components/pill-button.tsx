import { StyleSheet } from 'react-native';

import { colors, tones, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { ButtonBase, type LabelledButtonProps } from './button-base';

interface PillButtonProps extends LabelledButtonProps {
  tone?: Tone;
}

export function PillButton({ tone = 'brand', style, ...props }: PillButtonProps) {
  return (
    <ButtonBase
      {...props}
      contentColor={tones[tone].foreground}
      textVariant="label"
      iconSize={17}
      style={[styles.pill, { borderColor: tones[tone].border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    backgroundColor: colors.page,
  },
});
