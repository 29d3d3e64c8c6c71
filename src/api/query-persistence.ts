import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { DAY_MS, SECOND_MS } from '@/src/lib/duration';

import { chunkedStorage } from './chunked-storage';
import { queryKeys } from './query-keys';
import type { Workspace } from './schema';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query with `isTransient` is left out of the offline cache. One with `isSilent` reports no timeout. */
    queryMeta: { isTransient?: boolean; isSilent?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

const CACHE_STORAGE_KEY = 'query-cache';
const MENU_STORAGE_KEY = 'menu-cache';
const MENU_SAVE_INTERVAL_MS = 3 * SECOND_MS;

/** Cached responses have the shapes of the app version that stored them. */
const EXPIRY_OPTIONS = { maxAge: CACHE_MAX_AGE_MS, buster: Constants.expoConfig?.version };

function isMenuKey([root, , resource]: QueryKey): boolean {
  return root === 'workspace' && resource === 'menu';
}

function createDehydrateOptions(isIncluded: (queryKey: QueryKey) => boolean) {
  return {
    // The default drops a query whose last refetch failed, which is the state that precedes an offline start.
    shouldDehydrateQuery: ({ state, meta, queryKey }: Query) =>
      state.data !== undefined && !meta?.isTransient && isIncluded(queryKey),
    shouldDehydrateMutation: () => false,
  };
}

/** Persists everything except menus. The launch waits for this part. */
export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    ...EXPIRY_OPTIONS,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: CACHE_STORAGE_KEY }),
    dehydrateOptions: createDehydrateOptions((queryKey) => !isMenuKey(queryKey)),
  };
}

function isDataChange(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  const isReset = event.action.type === 'setState' && event.query.state.data === undefined;
  return event.action.type === 'success' || isReset;
}

/** The user can sign out or lose a workspace while its menu is being read from storage. */
function removeInaccessibleMenus(queryClient: QueryClient): void {
  const workspaces = queryClient.getQueryData<Workspace[]>(queryKeys.workspaces) ?? [];
  queryClient.removeQueries({
    predicate: ({ queryKey }) => isMenuKey(queryKey) && !workspaces.some(({ id }) => id === queryKey[1]),
  });
}

/**
 * Restores the menus and saves them whenever one changes, until the returned function is called. A menu can have
 * several megabytes, so it is stored apart: an order event never serializes it. Call this after the main restore.
 */
export function persistMenus(queryClient: QueryClient): () => void {
  const options = {
    ...EXPIRY_OPTIONS,
    queryClient,
    persister: createAsyncStoragePersister({
      storage: chunkedStorage,
      key: MENU_STORAGE_KEY,
      throttleTime: MENU_SAVE_INTERVAL_MS,
      retry: removeOldestQuery,
    }),
    dehydrateOptions: createDehydrateOptions(isMenuKey),
  };
  // The library deletes an unreadable value before it rejects, and the menu then loads from the server.
  const restoration = persistQueryClientRestore(options).then(
    () => removeInaccessibleMenus(queryClient),
    () => undefined,
  );
  return queryClient.getQueryCache().subscribe((event) => {
    if (!isMenuKey(event.query.queryKey) || !isDataChange(event)) return;
    void restoration.then(() => persistQueryClientSave(options));
  });
}

export async function deletePersistedCache(): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(CACHE_STORAGE_KEY), chunkedStorage.removeItem(MENU_STORAGE_KEY)]);
}
