import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAcceptInvite, useDeclineInvite } from '@/src/api/invites';
import { Button } from '@/src/components/button';
import { ButtonRow } from '@/src/components/button-row';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { isolateText } from '@/src/lib/bidi';

export function InvitationActions({ inviteId, restaurantName }: { inviteId: string; restaurantName: string }) {
  const { t } = useTranslation();
  const acceptInvite = useAcceptInvite();
  const declineInvite = useDeclineInvite();

  const acceptProps = useActionSubmit(async () => {
    await acceptInvite.mutateAsync(inviteId);
    showToast({ tone: 'success', title: t('team.received.accepted', { name: isolateText(restaurantName) }) });
    // Replaces this screen, unless the workspace's screens are already below it.
    router.dismissTo('/');
  }, t('team.received.revoked'));
  const declineProps = useActionSubmit(async () => {
    await declineInvite.mutateAsync(inviteId);
    showToast({ tone: 'info', title: t('team.received.declined') });
  }, t('team.received.revoked'));

  function getLabels(action: string) {
    const accessibilityLabel = t('team.received.actionForRestaurant', { action, name: restaurantName });
    return { label: action, accessibilityLabel };
  }

  return (
    <ButtonRow>
      <Button
        variant="outline"
        {...getLabels(t('team.received.decline'))}
        {...declineProps}
        disabled={declineProps.disabled || acceptProps.isBusy}
      />
      <Button
        icon="checkmark-circle-outline"
        {...getLabels(t('team.received.accept'))}
        {...acceptProps}
        disabled={acceptProps.disabled || declineProps.isBusy}
      />
    </ButtonRow>
  );
}
