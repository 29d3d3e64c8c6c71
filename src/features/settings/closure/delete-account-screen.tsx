import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '@/src/api/account-closure';
import { useWorkspaces, WorkspaceContext } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { Screen } from '@/src/components/screen';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useConfirmedWrite } from '../use-confirmed-write';
import { CloseWorkspaceCard } from './close-workspace-card';
import { TransferOwnershipCard } from './transfer-ownership-card';

const CONSEQUENCES = [
  { key: 'erased', icon: 'person-remove-outline' },
  { key: 'access', icon: 'storefront-outline' },
  { key: 'history', icon: 'receipt-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const ownedWorkspace = useWorkspaces().data?.find(({ role }) => role === 'owner');
  const deleteAccount = useDeleteAccount();
  const { confirmationSheet, requestConfirmation, isOnline } = useConfirmedWrite({
    title: t('settings.deletion.question'),
    message: t('settings.deletion.message'),
    confirmLabel: t('settings.deletion.confirm'),
    successMessage: t('settings.deletion.done'),
    write: () => deleteAccount.mutateAsync(),
  });

  return (
    <Screen
      title={t('settings.deletion.title')}
      hasBackButton
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('settings.deletion.action')}
          disabled={!!ownedWorkspace || !isOnline}
          onPress={requestConfirmation}
        />
      }
    >
      {ownedWorkspace && (
        <WorkspaceContext value={ownedWorkspace}>
          <Banner
            tone="warning"
            title={t('settings.deletion.ownerFirst.title', {
              name: isolateText(localizeName(ownedWorkspace, language)),
            })}
            detail={t('settings.deletion.ownerFirst.detail')}
          />
          <TransferOwnershipCard />
          <CloseWorkspaceCard />
        </WorkspaceContext>
      )}
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.deletion.${key}.title`)}
            detail={t(`settings.deletion.${key}.detail`)}
          />
        ))}
      </RowGroup>
      {confirmationSheet}
    </Screen>
  );
}
