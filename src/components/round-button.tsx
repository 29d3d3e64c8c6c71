import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { shadows } from '@/src/theme/shadows';
import { radii, sizes } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';

interface RoundButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'brand' | 'onBrand';
  isDirectional?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, variant = 'plain', isDirectional, disabled }: RoundButtonProps) {
  const iconColor = variant === 'plain' ? colors.heading : colors.onBrand;
  const content = <Icon name={icon} size={21} color={iconColor} isDirectional={isDirectional} />;
  // The glass material has its own press effect, and stops rendering when its opacity changes.
  const isGlass = variant === 'plain' && !disabled && isLiquidGlassAvailable();

  return (
    <Pressable role="button" aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.circle}>
      {({ pressed }) =>
        isGlass ? (
          <GlassView isInteractive colorScheme="light" style={styles.circle}>
            {content}
          </GlassView>
        ) : (
          <View
            style={[
              styles.circle,
              styles[variant],
              pressed && interactionStyles.pressed,
              disabled && interactionStyles.disabled,
            ]}
          >
            {content}
          </View>
        )
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {
    backgroundColor: colors.page,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    boxShadow: shadows.roundButton,
  },
  brand: { backgroundColor: colors.brand, boxShadow: shadows.brandRoundButton },
  onBrand: { backgroundColor: colors.onBrandFill, borderWidth: 1, borderColor: colors.onBrandBorder },
});
