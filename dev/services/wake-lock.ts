import type { WakeLock } from '@/src/services/types';

/** Only reports its state, in `<html data-wake-lock>`, so that the preview lets a computer sleep. */
export const wakeLock: WakeLock = {
  async acquire() {
    document.documentElement.dataset.wakeLock = 'held';
  },
  async release() {
    document.documentElement.dataset.wakeLock = 'released';
  },
};
