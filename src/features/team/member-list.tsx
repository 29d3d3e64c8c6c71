import { useTranslation } from 'react-i18next';

import { useMe } from '@/src/api/me';
import { useMembers, useWorkspaceInvites } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { Note } from '@/src/components/note';
import { QueryList } from '@/src/components/query-list';
import { canManageTeam } from '@/src/lib/roles';

import { MemberRow } from './member-row';
import { openInviteForm } from './team-navigation';
import { TeamStatistics } from './team-statistics';

export function MemberList({ columnCount }: { columnCount: number }) {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const userId = useMe().data?.id;
  const inviteCount = useWorkspaceInvites().data?.length;
  const membersQuery = useMembers();
  const members = membersQuery.data ?? [];
  const canManage = canManageTeam(role);
  const isOwnerOnly = role === 'owner' && members.length === 1;

  return (
    <QueryList
      query={membersQuery}
      columnCount={columnCount}
      header={
        members.length > 0 && (
          <>
            {!canManage && <Note icon="lock-closed-outline" text={t('team.readOnly')} />}
            <TeamStatistics members={members} inviteCount={canManage ? inviteCount : undefined} />
          </>
        )
      }
      renderItem={({ item, index }) => (
        <MemberRow
          member={item}
          isCurrentUser={item.userId === userId}
          isStandalone={columnCount > 1}
          isFirst={index === 0}
          isLast={index === members.length - 1}
        />
      )}
      footer={
        isOwnerOnly ? (
          <EmptyState
            illustration="team"
            title={t('team.ownerOnly.title')}
            detail={t('team.ownerOnly.detail')}
            action={{ label: t('team.invite.title'), onPress: openInviteForm }}
          />
        ) : undefined
      }
    />
  );
}
