import { useTranslation } from 'react-i18next';

import { useCreateBranch } from '@/src/api/branches';
import { useWorkspace } from '@/src/api/workspaces';
import { OwnerOnlyScreen } from '@/src/components/owner-only-screen';

import { BranchForm } from './branch-form';

export function NewBranchScreen() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const createBranch = useCreateBranch();

  if (role !== 'owner') return <OwnerOnlyScreen title={t('branches.newTitle')} detail={t('branches.ownerOnly')} />;
  return <BranchForm saveBranch={({ fields }) => createBranch.mutateAsync(fields)} />;
}
