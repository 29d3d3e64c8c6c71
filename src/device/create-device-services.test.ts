import Constants from 'expo-constants';

import { createDeviceServices } from './create-device-services';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({ createAudioPlayer() {}, setAudioModeAsync() {} }));
jest.mock('expo-location', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));

test('takes the API address from the app config', () => {
  Object.assign(Constants, { expoConfig: { extra: { apiUrl: 'https://api.example.com' } } });

  expect(createDeviceServices().apiUrl).toBe('https://api.example.com');
});

test('names API_URL when the app config has no address', () => {
  Object.assign(Constants, { expoConfig: { extra: {} } });

  expect(createDeviceServices).toThrow('set API_URL');
});
