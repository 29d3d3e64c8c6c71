import { useTranslation } from 'react-i18next';

import type { Invite } from '@/src/api/schema';
import { useResendInvite } from '@/src/api/team';
import { PillButton } from '@/src/components/pill-button';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { isolateLtr } from '@/src/lib/bidi';
import { SECOND_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';

export function ResendButton({ invite: { id, email, resendAt } }: { invite: Invite }) {
  const { t } = useTranslation();
  const resendInvite = useResendInvite(id);
  const buttonProps = useActionSubmit(async () => {
    await resendInvite.mutateAsync();
    showToast({ tone: 'success', title: t('team.invites.resent'), detail: isolateLtr(email) });
  }, t('team.invites.notPending'));
  const seconds = Math.ceil((Date.parse(resendAt) - useServerTime(SECOND_MS)) / SECOND_MS);
  const isCoolingDown = seconds > 0;
  const label = isCoolingDown ? t('team.invites.resendIn', { seconds }) : t('team.invites.resend');

  return (
    <PillButton
      {...buttonProps}
      icon={isCoolingDown ? 'time-outline' : 'refresh-outline'}
      label={label}
      accessibilityLabel={t('team.invites.actionForEmail', { action: label, email })}
      disabled={buttonProps.disabled || isCoolingDown}
    />
  );
}
