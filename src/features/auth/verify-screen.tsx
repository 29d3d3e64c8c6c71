import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckVerification, useSignOut } from '@/src/api/auth';
import { useMe } from '@/src/api/me';
import type { User } from '@/src/api/schema';
import { AuthScreen } from '@/src/components/auth-screen';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { LanguageButton } from '@/src/components/language-button';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { useIsForeground } from '@/src/lib/use-is-foreground';
import { useIsOnline } from '@/src/lib/use-is-online';

import { LinkPrompt } from './link-prompt';
import { ResendButton } from './resend-button';
import { StatusMessage } from './status-message';

function VerificationPrompt({ user }: { user: User }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const check = useCheckVerification();
  const signOut = useSignOut();

  return (
    <StatusMessage
      illustration="mail"
      title={t('auth.verify.title')}
      detail={t('auth.verify.detail')}
      email={user.email}
    >
      {check.data?.emailVerified === false && (
        <Banner
          tone="warning"
          title={t('auth.verify.notVerified.title')}
          detail={t('auth.verify.notVerified.detail')}
        />
      )}
      {check.error && (
        <Banner tone="error" title={t('auth.verify.checkFailed')} detail={getErrorMessage(check.error)} />
      )}
      <Button
        label={t('auth.verify.check')}
        isBusy={check.isPending}
        disabled={!isOnline}
        onPress={() => check.mutate()}
      />
      <ResendButton resendAt={user.verificationResendAt} />
      <LinkPrompt
        question={t('auth.verify.wrongAddress')}
        label={t('settings.signOut')}
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </StatusMessage>
  );
}

/** The route's guard leaves this screen as soon as the cached account is verified. */
export function VerifyScreen() {
  const meQuery = useMe();
  const { data: user, refetch } = meQuery;
  const isForeground = useIsForeground();

  // The user verifies in the mail app, often before the cached account counts as stale.
  useEffect(() => {
    if (isForeground) void refetch({ cancelRefetch: false });
  }, [isForeground, refetch]);

  return (
    <AuthScreen action={<LanguageButton />}>
      {user ? <VerificationPrompt user={user} /> : <QueryFallback query={meQuery} skeleton={<ListSkeleton />} />}
    </AuthScreen>
  );
}
