import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/src/services/types';

/** Holds the direction for which the app last reloaded, until that direction takes effect. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

export const layoutDirection: LayoutDirection = {
  isRtl: I18nManager.isRTL,
  // React Native swaps left and right in a right-to-left layout.
  textAlign: { start: 'left', end: 'right' },
  async applyDirection(isRtl) {
    // Both flags are set so that the direction follows the app's language and not the device's.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (isRtl === I18nManager.isRTL) return AsyncStorage.removeItem(PENDING_DIRECTION_KEY);

    // When a reload did not change the direction, another would loop; the next cold start applies it.
    const direction = isRtl ? 'rtl' : 'ltr';
    if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
    await reloadAppAsync('Layout direction changed');
  },
};
