import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/src/api/workspaces';
import { Screen } from '@/src/components/screen';

import { CloseWorkspaceCard } from './close-workspace-card';
import { TransferOwnershipCard } from './transfer-ownership-card';

export function OwnershipScreen() {
  const { t } = useTranslation();
  const isOwner = useWorkspace().role === 'owner';

  // `Redirect` would replace this screen with a second tab navigator.
  useFocusEffect(
    useCallback(() => {
      if (!isOwner) router.dismissTo('/settings');
    }, [isOwner]),
  );
  if (!isOwner) return null;

  return (
    <Screen title={t('settings.ownership.title')} hasBackButton>
      <TransferOwnershipCard />
      <CloseWorkspaceCard />
    </Screen>
  );
}
