import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/src/services/types';

/** Development builds hold the default tag themselves. */
const WAKE_LOCK_TAG = 'open-branch';

export const wakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
