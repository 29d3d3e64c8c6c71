import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PreferencesState {
  /** Controls sound, haptics and push registration on this device, never the order stream. */
  areNotificationsEnabled: boolean;
  /** The id under which the server stores this device's push token. */
  deviceTokenId: string | null;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ areNotificationsEnabled: true, deviceTokenId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
