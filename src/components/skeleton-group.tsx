import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, timings } from '@/src/theme/motion';
import { spacing } from '@/src/theme/spacing';

const MIN_SHIMMER_OPACITY = 0.55;

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Appears after a delay, so that a fast response does not flash a skeleton. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const entranceOpacity = useSharedValue(0);
  const shimmerOpacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: entranceOpacity.get() * shimmerOpacity.get() }));

  useEffect(() => {
    entranceOpacity.set(withDelay(durationsMs.skeletonDelay, withTiming(1, timings.crossfade)));
    if (!isMotionReduced) shimmerOpacity.set(withRepeat(withTiming(MIN_SHIMMER_OPACITY, timings.shimmer), -1, true));
  }, [entranceOpacity, isMotionReduced, shimmerOpacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('components.loading')}
      aria-busy
      style={[styles.group, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
