import { useTranslation } from 'react-i18next';

import { useCloseWorkspace } from '@/src/api/account-closure';
import { useWorkspace } from '@/src/api/workspaces';
import { FormCard } from '@/src/components/form-card';
import { PillButton } from '@/src/components/pill-button';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useConfirmedWrite } from '../use-confirmed-write';

export function CloseWorkspaceCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const closeWorkspace = useCloseWorkspace(workspace.id);
  const { confirmationSheet, requestConfirmation, isOnline } = useConfirmedWrite({
    title: t('settings.ownership.closeQuestion', { name: isolateText(localizeName(workspace, language)) }),
    message: t('settings.ownership.closeMessage'),
    confirmLabel: t('settings.ownership.close'),
    successMessage: t('settings.ownership.closed'),
    write: () => closeWorkspace.mutateAsync(),
  });

  return (
    <FormCard
      icon="lock-closed-outline"
      title={t('settings.ownership.closeTitle')}
      description={t('settings.ownership.closeDetail')}
    >
      <PillButton
        tone="error"
        label={t('settings.ownership.close')}
        disabled={!isOnline}
        onPress={requestConfirmation}
      />
      {confirmationSheet}
    </FormCard>
  );
}
