import { lockAsync } from 'expo-screen-orientation';
import { Dimensions, Linking } from 'react-native';

import { systemUi } from './system-ui';

jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { PORTRAIT_UP: 'portrait', LANDSCAPE: 'landscape' },
}));

test.each([
  { width: 390, height: 844, expected: 'portrait' },
  { width: 960, height: 599, expected: 'portrait' },
  { width: 600, height: 960, expected: 'landscape' },
])('locks a $width by $height screen to $expected', async ({ width, height, expected }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });

  await systemUi.lockOrientation();

  expect(lockAsync).toHaveBeenLastCalledWith(expected);
});

test('opens the system settings of the app', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await systemUi.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
