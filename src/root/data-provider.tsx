import { focusManager, onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { ApiContext } from '@/src/api/api-context';
import { createApiClient } from '@/src/api/client';
import { createQueryClient } from '@/src/api/query-client';
import { createPersistOptions, persistMenus } from '@/src/api/query-persistence';
import { endSession } from '@/src/api/session';
import { showErrorToast } from '@/src/components/show-error-toast';
import { useServices } from '@/src/services/services-context';

function MenuPersistence() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => (isRestoring ? undefined : persistMenus(queryClient)), [isRestoring, queryClient]);
  return null;
}

/** Provides the API client and the persisted query cache, and tells the cache about network and app state. */
export function DataProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  const [persistOptions] = useState(createPersistOptions);
  const [api] = useState(() =>
    createApiClient({
      apiUrl: services.apiUrl,
      onSessionExpired: () => void endSession(services, queryClient, 'expired'),
      onUnreachable: () => services.networkMonitor.checkReachability(),
    }),
  );

  useEffect(() => services.networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [services]);

  useEffect(() => {
    // iOS reports `inactive` under system dialogs and Control Center, where orders must keep arriving.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <MenuPersistence />
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
