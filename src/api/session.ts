import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/src/services/types';
import { usePreferencesStore } from '@/src/stores/preferences-store';
import { clearSelection } from '@/src/stores/selection-store';
import { useSessionStore, type SessionEndReason } from '@/src/stores/session-store';

import { queryKeys } from './query-keys';
import { deletePersistedCache } from './query-persistence';
import type { Session } from './schema';

export async function startSession(services: Services, queryClient: QueryClient, session: Session): Promise<void> {
  await services.tokenStore.setToken(session.token);
  // The cache holds one account's data at a time.
  queryClient.removeQueries();
  queryClient.setQueryData(queryKeys.me, session.user);
  useSessionStore.setState({ token: session.token, endReason: null });
}

export async function endSession(
  services: Services,
  queryClient: QueryClient,
  endReason: SessionEndReason,
): Promise<void> {
  useSessionStore.setState({ token: null, endReason, returnPath: null });
  clearSelection();
  // The server deletes a device token together with its session.
  usePreferencesStore.setState({ deviceTokenId: null });
  queryClient.removeQueries();
  services.crashReporter.setUserId(null);
  await Promise.all([services.tokenStore.deleteToken(), deletePersistedCache(), services.push?.unregister()]);
}
