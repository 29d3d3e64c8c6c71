import type { SystemUi } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';

const BACKGROUND_DURATION_MS = 300;

/** react-native-web derives AppState from the visibility of the document. */
async function simulateBackground(): Promise<void> {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  await new Promise((resolve) => setTimeout(resolve, BACKGROUND_DURATION_MS));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export const systemUi: SystemUi = {
  /** Behaves as a user who leaves the app, allows the camera, photos and location in the system settings and returns. */
  openSettings() {
    localStorage.setItem(STORAGE_KEYS.cameraState, 'granted');
    localStorage.removeItem(STORAGE_KEYS.photoAccess);
    localStorage.removeItem(STORAGE_KEYS.locationState);
    return simulateBackground();
  },
  /** A browser window has no orientation to lock. */
  async lockOrientation() {},
};
