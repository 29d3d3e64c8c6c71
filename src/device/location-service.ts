import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { SECOND_MS } from '@/src/lib/duration';
import type { LocationResult, LocationService } from '@/src/services/types';

export const POSITION_TIMEOUT_MS = 20 * SECOND_MS;

/** expo-location has no timeout option, and a fix may never arrive indoors. */
function readPosition(): ReturnType<typeof getCurrentPositionAsync> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPosition(): Promise<LocationResult> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const { coords } = await readPosition();
  return { status: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

export const locationService: LocationService = { requestPosition };
