import { Easing } from 'react-native-reanimated';

const standardEasing = Easing.bezier(0.22, 1, 0.36, 1);
const sheetEasing = Easing.bezier(0.2, 0.8, 0.2, 1);

/** Configurations for `withTiming`, which skips an animation under the system's reduced-motion setting. */
export const timings = {
  crossfade: { duration: 180, easing: standardEasing },
  toggle: { duration: 160, easing: standardEasing },
  shimmer: { duration: 750, easing: Easing.inOut(Easing.ease) },
  sheetOpen: { duration: 460, easing: sheetEasing },
  sheetClose: { duration: 380, easing: sheetEasing },
  sheetSnap: { duration: 400, easing: sheetEasing },
} as const;

export const durationsMs = {
  entrance: 240,
  listMove: 260,
  listRemoval: 170,
  listInsertionDelay: 110,
  skeletonDelay: 120,
  toast: 4000,
  actionToast: 8000,
} as const;

export const interactionStyles = {
  pressed: { opacity: 0.78, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.48 },
} as const;
