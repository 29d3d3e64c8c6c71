import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/src/api/workspaces';
import { Screen } from '@/src/components/screen';

import { CloseWorkspaceCard } from './close-workspace-card';
import { TransferOwnershipCard } from './transfer-ownership-card';

export function OwnershipScreen() {
  const { t } = useTranslation();
  if (useWorkspace().role !== 'owner') return <Redirect href="/settings" />;

  return (
    <Screen title={t('settings.ownership.title')} hasBackButton>
      <TransferOwnershipCard />
      <CloseWorkspaceCard />
    </Screen>
  );
}
