import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/src/api/auth';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';

export function SignOutGroup() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <Row title={t('settings.signOut')} icon="log-out-outline" tone="error" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        cancelLabel={t('common.cancel')}
        isDestructive
        isBusy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
