import { useEffect } from 'react';

import { useMe, useUpdateMe } from '@/src/api/me';
import { useLiveUpdates } from '@/src/api/use-live-updates';
import { usePushRegistration } from '@/src/api/use-push-registration';
import { useTokenRenewal } from '@/src/api/use-token-renewal';
import { useLanguage } from '@/src/i18n/use-language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';

import { LostWorkspaceNotice } from './lost-workspace-notice';

function useCrashReportIdentity(): void {
  const { crashReporter } = useServices();
  const userId = useMe().data?.id;

  useEffect(() => {
    if (userId) crashReporter.setUserId(userId);
  }, [crashReporter, userId]);
}

/** The server writes mail in the account's language, so it follows the language of the app. */
function useAccountLanguage(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const accountLanguage = useMe().data?.locale;
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) updateMe({ locale: language });
  }, [accountLanguage, isOnline, language, updateMe]);
}

function VerifiedSessionEffects() {
  useLiveUpdates();
  useTokenRenewal();
  usePushRegistration();
  useAccountLanguage();
  return <LostWorkspaceNotice />;
}

/** Everything that runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects() {
  useCrashReportIdentity();
  // Without `/me`, as after a failed request, orders must still arrive.
  return useMe().data?.emailVerified === false ? null : <VerifiedSessionEffects />;
}
