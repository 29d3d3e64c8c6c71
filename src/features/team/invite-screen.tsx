import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBranches } from '@/src/api/branches';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { canManageTeam } from '@/src/lib/roles';

import { InviteForm } from './invite-form';

function InviteUnavailable() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const branchesQuery = useBranches();

  if (!branchesQuery.data) return <QueryFallback query={branchesQuery} skeleton={<ListSkeleton rowCount={3} />} />;
  // Only the owner can add a branch.
  if (role !== 'owner') {
    return (
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={t('common.forbidden.detail')} />
    );
  }
  return (
    <EmptyState
      illustration="branch"
      title={t('team.invite.noBranch.title')}
      detail={t('team.invite.noBranch.detail')}
      action={{ label: t('team.invite.noBranch.action'), onPress: () => router.navigate('/first-branch') }}
    />
  );
}

export function InviteScreen() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const branches = useBranches().data;

  if (canManageTeam(role) && branches?.length) return <InviteForm branches={branches} />;
  return (
    <Screen title={t('team.invite.title')} hasBackButton>
      <InviteUnavailable />
    </Screen>
  );
}
