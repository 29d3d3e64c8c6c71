import type { LocationService } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';

const WEST_BAY_COORDINATES = { lat: 25.3225, lng: 51.5268 };

export const locationService: LocationService = {
  async requestPosition() {
    const locationState = localStorage.getItem(STORAGE_KEYS.locationState);
    if (locationState === 'unavailable') throw new Error(`${STORAGE_KEYS.locationState} is unavailable`);
    return locationState === 'denied' ? { status: 'denied' } : { status: 'located', coordinates: WEST_BAY_COORDINATES };
  },
};
