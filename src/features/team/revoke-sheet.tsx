import { useTranslation } from 'react-i18next';

import type { Invite } from '@/src/api/schema';
import { useRevokeInvite } from '@/src/api/team';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { isolateLtr } from '@/src/lib/bidi';

interface RevokeSheetProps {
  invite: Invite;
  isVisible: boolean;
  onClose(): void;
}

export function RevokeSheet({ invite, isVisible, onClose }: RevokeSheetProps) {
  const { t } = useTranslation();
  const revokeInvite = useRevokeInvite();
  const { onPress, isBusy, disabled } = useActionSubmit(async () => {
    await revokeInvite.mutateAsync(invite.id);
    onClose();
    showToast({ tone: 'success', title: t('team.invites.revoked') });
  }, t('team.invites.notPending'));

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('team.invites.revokeTitle')}
      message={t('team.invites.revokeMessage', { email: isolateLtr(invite.email) })}
      confirmLabel={t('team.invites.revoke')}
      cancelLabel={t('team.invites.keep')}
      isDestructive
      isBusy={isBusy}
      isConfirmDisabled={disabled}
      onConfirm={onPress}
      onClose={onClose}
    />
  );
}
