import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';

import { locationService, POSITION_TIMEOUT_MS } from './location-service';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

function setPermission(granted: boolean): void {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted } as LocationPermissionResponse);
}

test('returns the position when the permission is granted', async () => {
  setPermission(true);
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 25.3, longitude: 51.5 } } as LocationObject);

  expect(await locationService.requestPosition()).toEqual({ status: 'located', coordinates: { lat: 25.3, lng: 51.5 } });
});

test('reads no position when the permission is denied', async () => {
  setPermission(false);

  expect(await locationService.requestPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('rejects when location services are off', async () => {
  setPermission(true);
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location services are disabled'));

  await expect(locationService.requestPosition()).rejects.toThrow('Location services are disabled');
});

test('rejects when no position arrives before the timeout', async () => {
  setPermission(true);
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const assertion = expect(locationService.requestPosition()).rejects.toThrow('No position within 20000 ms');
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  await assertion;
});
