import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { timings } from '@/src/theme/motion';
import { shadows } from '@/src/theme/shadows';
import { radii } from '@/src/theme/spacing';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** Draws the state of a switch; the enclosing control handles presses and accessibility. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { isRtl } = useServices().layoutDirection;
  const onOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, timings.toggle) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  on: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    boxShadow: shadows.segment,
  },
});
