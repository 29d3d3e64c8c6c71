import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { timings } from '@/src/theme/motion';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;
const DRAG_ACTIVATION_DISTANCE = 8;

/** `isMounted` stays true after `isVisible` turns false, until the closing animation ends. */
export function useSheetMotion(isVisible: boolean, onClose: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const [isMounted, setIsMounted] = useState(isVisible);
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    if (isVisible) {
      openProgress.set(withTiming(1, timings.sheetOpen));
      return;
    }
    openProgress.set(withTiming(0, timings.sheetClose));
    const timer = setTimeout(() => setIsMounted(false), timings.sheetClose.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible, openProgress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The offset always resets, because `onClose` may keep the sheet open.
      dragDistance.set(withTiming(0, timings.sheetSnap));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragDistance.get() }],
  }));

  return { isMounted, dragGesture, backdropStyle, cardStyle };
}
