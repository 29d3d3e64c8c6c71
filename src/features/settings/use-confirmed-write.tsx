import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';

interface ConfirmedWrite {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage?: string;
  write: () => Promise<unknown>;
}

/** An irreversible write behind a confirmation sheet. */
export function useConfirmedWrite({ write, successMessage, ...texts }: ConfirmedWrite) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { onPress, isBusy, disabled } = useActionSubmit(async () => {
    await write().finally(() => setIsConfirming(false));
    if (successMessage) showToast({ tone: 'success', title: successMessage });
  });

  const confirmationSheet = (
    <ConfirmSheet
      {...texts}
      isVisible={isConfirming}
      cancelLabel={t('common.cancel')}
      isDestructive
      isBusy={isBusy}
      isConfirmDisabled={disabled}
      onConfirm={onPress}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { confirmationSheet, requestConfirmation: () => setIsConfirming(true), isOnline: !disabled };
}
