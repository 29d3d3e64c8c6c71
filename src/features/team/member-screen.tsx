import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBranches } from '@/src/api/branches';
import { useMembers } from '@/src/api/team';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { Note } from '@/src/components/note';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';

import { AssignedBranches } from './assigned-branches';
import { MemberCard } from './member-card';
import { MemberForm } from './member-form';
import { returnToTeam } from './team-navigation';

function MemberFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('team.member.title')} hasBackButton>
      {children}
    </Screen>
  );
}

export function MemberScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const membersQuery = useMembers();
  const branchesQuery = useBranches();
  const member = membersQuery.data?.find((membership) => membership.id === id);

  if (!membersQuery.data || !branchesQuery.data) {
    return (
      <MemberFrame>
        <QueryFallback
          query={membersQuery.data ? branchesQuery : membersQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        />
      </MemberFrame>
    );
  }
  if (!member) {
    return (
      <MemberFrame>
        <EmptyState
          illustration="team"
          title={t('team.member.missing.title')}
          detail={t('team.member.missing.detail')}
          action={{ label: t('team.member.missing.action'), onPress: () => returnToTeam('members') }}
        />
      </MemberFrame>
    );
  }
  if (!member.canEdit || member.role === 'owner') {
    return (
      <MemberFrame>
        <MemberCard member={member} />
        <AssignedBranches role={member.role} branchIds={member.branchIds} />
        <Note icon="lock-closed-outline" text={t('team.member.readOnly')} />
      </MemberFrame>
    );
  }
  return <MemberForm key={member.id} member={member} savedRole={member.role} branches={branchesQuery.data} />;
}
