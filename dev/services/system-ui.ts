import type { SystemUi } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';

export const systemUi: SystemUi = {
  /** Behaves as a user who allows the camera in the system settings and returns to the app. */
  async openSettings() {
    localStorage.setItem(STORAGE_KEYS.cameraState, 'granted');
    // react-native-web turns this event into an AppState change.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  /** A browser window has no orientation to lock. */
  async lockOrientation() {},
};
