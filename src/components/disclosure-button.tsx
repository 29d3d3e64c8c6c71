import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/src/theme/colors';
import { interactionStyles, timings } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';

import { Icon } from './icon';

interface DisclosureButtonProps {
  isExpanded: boolean;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The header of a section that expands. `children` are its accessible name. */
export function DisclosureButton({ isExpanded, onPress, children, style }: DisclosureButtonProps) {
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '180deg' : '0deg', timings.crossfade) }],
  }));
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, style, pressed && interactionStyles.pressed]}
    >
      {children}
      <Animated.View style={chevronStyle}>
        <Icon name="chevron-down" size={18} color={colors.tertiary} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
