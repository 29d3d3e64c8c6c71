import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteWorkspaceCache } from '@/src/api/lost-access';
import { useWorkspaces } from '@/src/api/workspaces';
import { Button } from '@/src/components/button';
import { DeferredSheet } from '@/src/components/deferred-sheet';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useRemovedRecords } from './use-removed-records';

/** Deletes the cache of a workspace that the user can no longer access, and explains why it is gone. */
export function LostWorkspaceNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const [notice, setNotice] = useState({ name: '', isVisible: false });
  const closeNotice = () => setNotice({ ...notice, isVisible: false });

  useRemovedRecords(useWorkspaces().data, (workspace) => {
    deleteWorkspaceCache(queryClient, workspace.id);
    // An owner loses a workspace only by closing it.
    if (workspace.role !== 'owner') setNotice({ name: localizeName(workspace, language), isVisible: true });
  });

  return (
    <DeferredSheet
      isVisible={notice.isVisible}
      onClose={closeNotice}
      title={t('common.accessRemoved.title', { name: isolateText(notice.name) })}
      footer={<Button label={t('common.ok')} onPress={closeNotice} />}
    >
      <Text>{t('common.accessRemoved.detail')}</Text>
    </DeferredSheet>
  );
}
