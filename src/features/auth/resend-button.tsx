import { useTranslation } from 'react-i18next';

import { useResendVerification } from '@/src/api/auth';
import { Button } from '@/src/components/button';
import { Countdown } from '@/src/components/countdown';
import { showErrorToast } from '@/src/components/show-error-toast';
import { showToast } from '@/src/components/show-toast';
import { SECOND_MS } from '@/src/lib/duration';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServerTime } from '@/src/lib/use-server-time';

import { getRetryTime } from './get-retry-time';

/** `resendAt` is the end of the account's cooldown. A 429 can name a later one, after a resend on another device. */
export function ResendButton({ resendAt }: { resendAt: string | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resend = useResendVerification();
  const cooldownEndMs = Math.max(resendAt ? Date.parse(resendAt) : 0, getRetryTime(resend.error));
  const remainingMs = cooldownEndMs - useServerTime(SECOND_MS);

  function resendMail(): void {
    resend.mutate(undefined, {
      onSuccess: () => showToast({ tone: 'success', title: t('auth.verify.resent') }),
      onError: (error) => {
        if (getRetryTime(error) === 0) showErrorToast(error, resendMail);
      },
    });
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('auth.verify.resend')}
        isBusy={resend.isPending}
        disabled={!isOnline || remainingMs > 0}
        onPress={resendMail}
      />
      {remainingMs > 0 && <Countdown size="small" label={t('auth.verify.resendIn')} remainingMs={remainingMs} />}
    </>
  );
}
