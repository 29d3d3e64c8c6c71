import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useBranches } from '@/src/api/branches';
import { deleteBranchCache } from '@/src/api/lost-access';
import { useWorkspace } from '@/src/api/workspaces';
import { showToast } from '@/src/components/show-toast';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useRemovedRecords } from './use-removed-records';

/** Deletes the cache of a branch that was unassigned or archived. Mount one instance per workspace. */
export function LostBranchNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { role } = useWorkspace();

  useRemovedRecords(useBranches().data, (branch) => {
    deleteBranchCache(queryClient, branch);
    if (role === 'owner') return;
    showToast({
      tone: 'info',
      title: t('common.accessRemoved.title', { name: isolateText(localizeName(branch, language)) }),
    });
  });

  return null;
}
