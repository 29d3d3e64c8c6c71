import type { PushService } from '@/src/services/types';

import { subscribeToWindowEvent } from './window-events';

/** Delivers each `dev:push` event as a message while the device is registered, as a provider would. */
export function createPushService(): PushService {
  let deviceToken: string | null = null;
  return {
    async register() {
      deviceToken ??= `preview-${Math.random().toString(36).slice(2)}`;
      return deviceToken;
    },
    onMessage: (listener) =>
      subscribeToWindowEvent('dev:push', (message) => {
        if (deviceToken) listener(message);
      }),
    async unregister() {
      deviceToken = null;
    },
  };
}
