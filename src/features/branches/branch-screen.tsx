import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBranches, useUpdateBranch } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { Note } from '@/src/components/note';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { formatCoordinates } from '@/src/lib/coordinates';

import { BranchCard } from './branch-card';
import { BranchForm } from './branch-form';
import { getPin } from './branch-form-values';
import { BranchMap } from './branch-map';
import { returnToBranches } from './branch-navigation';
import { HoursSummary } from './hours/hours-summary';

function ReadOnlyBranch({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const pin = getPin(branch);
  return (
    <>
      <BranchCard branch={branch} />
      {/* The key recentres the map when the pin is moved on another device. */}
      {pin && <BranchMap key={formatCoordinates(pin)} pin={pin} />}
      <HoursSummary hours={branch.hours} overrides={branch.hoursOverrides} />
      <Note icon="lock-closed-outline" text={t('branches.readOnly')} />
    </>
  );
}

export function BranchScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useWorkspace();
  const branchesQuery = useBranches();
  const updateBranch = useUpdateBranch(id);
  const branch = branchesQuery.data?.find((candidate) => candidate.id === id);

  // The list of a manager contains only the branches that the manager may edit.
  if (branch && role !== 'staff') {
    return (
      <BranchForm
        key={id}
        branch={branch}
        saveBranch={({ changedFields }) => updateBranch.mutateAsync(changedFields)}
      />
    );
  }
  return (
    <Screen title={t('branches.title')} hasBackButton>
      {branch && <ReadOnlyBranch branch={branch} />}
      {!branchesQuery.data && <QueryFallback query={branchesQuery} skeleton={<ListSkeleton rowCount={3} />} />}
      {branchesQuery.data && !branch && (
        <EmptyState
          illustration="branch"
          title={t('branches.missing.title')}
          detail={t('branches.missing.detail')}
          action={{ label: t('branches.missing.action'), onPress: returnToBranches }}
        />
      )}
    </Screen>
  );
}
