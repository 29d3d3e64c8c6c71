import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Linking } from 'react-native';

import type { SystemUi } from '@/src/services/types';

const TABLET_MIN_SIDE_POINTS = 600;

export const systemUi: SystemUi = {
  openSettings: () => Linking.openSettings(),
  lockOrientation() {
    const { width, height } = Dimensions.get('screen');
    const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_POINTS;
    return lockAsync(isTablet ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP);
  },
};
