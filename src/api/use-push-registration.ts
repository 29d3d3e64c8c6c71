import { useEffect } from 'react';
import { Platform } from 'react-native';

import { TransportError } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';
import type { PushService } from '@/src/services/types';
import { usePreferencesStore } from '@/src/stores/preferences-store';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';

async function registerDevice(api: ApiClient, push: PushService): Promise<void> {
  const body = { token: await push.register(), platform: Platform.OS === 'ios' ? 'ios' : 'android' } as const;
  const { id } = await getBody(api.POST('/device-tokens', { body }));
  usePreferencesStore.setState({ deviceTokenId: id });
}

async function unregisterDevice(api: ApiClient, push: PushService): Promise<void> {
  const id = usePreferencesStore.getState().deviceTokenId;
  if (!id) return;
  await push.unregister();
  await api.DELETE('/device-tokens/{id}', { params: { path: { id } } });
  usePreferencesStore.setState({ deviceTokenId: null });
}

/** Makes the push registration follow the notification switch. A failed attempt is repeated on reconnection. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const isEnabled = usePreferencesStore((preferences) => preferences.areNotificationsEnabled);

  useEffect(() => {
    if (!push || !isOnline) return;
    (isEnabled ? registerDevice(api, push) : unregisterDevice(api, push)).catch((error: Error) => {
      if (!(error instanceof TransportError)) crashReporter.recordError(error);
    });
  }, [api, crashReporter, isEnabled, isOnline, push]);
}
