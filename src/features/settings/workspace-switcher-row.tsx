import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workspace } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { ChoiceRow } from '@/src/components/choice-row';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { Sheet } from '@/src/components/sheet';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { selectWorkspace } from '@/src/stores/selection-store';

import { WorkspaceStatusPill } from './workspace-status-pill';

export function WorkspaceSwitcherRow({ workspaces }: { workspaces: Workspace[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const selectedId = useWorkspace().id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function switchWorkspace(workspaceId: string): void {
    setIsSheetVisible(false);
    if (workspaceId === selectedId) return;
    selectWorkspace(workspaceId);
    router.navigate('/');
  }

  return (
    <>
      <Row
        icon="swap-horizontal-outline"
        title={t('settings.restaurant.switch')}
        detail={t('settings.restaurant.switchDetail', { count: workspaces.length })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.restaurant.switch')}
      >
        <RowGroup>
          {workspaces.map((workspace) => (
            <ChoiceRow
              key={workspace.id}
              title={localizeName(workspace, language)}
              detail={t(`common.roles.${workspace.role}`)}
              trailing={<WorkspaceStatusPill status={workspace.status} />}
              isSelected={workspace.id === selectedId}
              onPress={() => switchWorkspace(workspace.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
