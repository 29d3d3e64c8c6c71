import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/src/api/auth';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';

export function AccountGroup() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <Row
          title={t('settings.signOut')}
          icon="log-out-outline"
          isIconDirectional
          tone="error"
          onPress={() => setIsConfirming(true)}
        />
        <Row
          title={t('settings.deletion.title')}
          icon="trash-outline"
          tone="neutral"
          onPress={() => router.navigate('/delete-account')}
        />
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
