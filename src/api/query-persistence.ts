import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { DAY_MS } from '@/src/lib/duration';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query with `isTransient` is left out of the offline cache. */
    queryMeta: { isTransient?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

const CACHE_STORAGE_KEY = 'query-cache';

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: CACHE_STORAGE_KEY }),
    maxAge: CACHE_MAX_AGE_MS,
    // Cached responses have the shapes of the app version that stored them.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is the state that precedes an offline start.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function deletePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}
