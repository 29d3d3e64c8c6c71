import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { showErrorToast } from '@/src/components/show-error-toast';
import { showToast } from '@/src/components/show-toast';
import { useIsOnline } from '@/src/lib/use-is-online';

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
  const isOnline = useIsOnline();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'writing'>('idle');

  async function runWrite(): Promise<void> {
    setPhase('writing');
    try {
      await write();
      if (successMessage) showToast({ tone: 'success', title: successMessage });
    } catch (error) {
      showErrorToast(error);
    }
    setPhase('idle');
  }

  const confirmationSheet = (
    <ConfirmSheet
      {...texts}
      isVisible={phase !== 'idle'}
      cancelLabel={t('common.cancel')}
      isDestructive
      isBusy={phase === 'writing'}
      isConfirmDisabled={!isOnline}
      onConfirm={() => void runWrite()}
      onClose={() => setPhase('idle')}
    />
  );
  return { confirmationSheet, requestConfirmation: () => setPhase('confirming'), isOnline };
}
