import { jwtDecode } from 'jwt-decode';
import { useEffect } from 'react';

import { DAY_MS, HOUR_MS, SECOND_MS } from '@/src/lib/duration';
import { getServerTime } from '@/src/lib/server-clock';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';
import { useSessionStore } from '@/src/stores/session-store';

import { useApi } from './api-context';
import { getBody } from './client';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;
const RENEWAL_CHECK_INTERVAL_MS = HOUR_MS;

function isRenewalDue(token: string): boolean {
  return getServerTime() - jwtDecode<{ iat: number }>(token).iat * SECOND_MS > TOKEN_RENEWAL_AGE_MS;
}

/** Renews the token daily, so that a device in regular use never reaches its expiry. */
export function useTokenRenewal(): void {
  const api = useApi();
  const { tokenStore } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;

    async function renewToken(): Promise<void> {
      const oldToken = useSessionStore.getState().token;
      if (!oldToken || !isRenewalDue(oldToken)) return;
      const { token } = await getBody(api.POST('/auth/refresh'));
      if (useSessionStore.getState().token !== oldToken) return;
      useSessionStore.setState({ token });
      await tokenStore.setToken(token);
    }

    // After a failure the old token is still valid, and the next check tries again.
    const checkToken = () => void renewToken().catch(() => undefined);
    checkToken();
    const timer = setInterval(checkToken, RENEWAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline, tokenStore]);
}
