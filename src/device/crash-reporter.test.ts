import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{ name: '[DEFAULT]' }]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('identifies the user by id', () => {
  createCrashReporter().setUserId('user-1');

  expect(setUserId).toHaveBeenCalledWith('crashlytics', 'user-1');
});

test('clears the user id with an empty string', () => {
  createCrashReporter().setUserId(null);

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
});

test('records an error', () => {
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('does not call Crashlytics in a build without Firebase', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
