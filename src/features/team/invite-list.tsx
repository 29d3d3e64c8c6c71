import { useTranslation } from 'react-i18next';

import type { Invite } from '@/src/api/schema';
import { useWorkspaceInvites } from '@/src/api/team';
import { EmptyState } from '@/src/components/empty-state';
import { QueryList } from '@/src/components/query-list';

import { InviteCard } from './invite-card';
import { openInviteForm } from './team-navigation';

export function InviteList({ onRevoke }: { onRevoke(invite: Invite): void }) {
  const { t } = useTranslation();
  const invitesQuery = useWorkspaceInvites();

  return (
    <QueryList
      query={invitesQuery}
      renderItem={({ item }) => <InviteCard invite={item} onRevoke={() => onRevoke(item)} />}
      emptyState={
        <EmptyState
          illustration="mail"
          title={t('team.invites.empty.title')}
          detail={t('team.invites.empty.detail')}
          action={{ label: t('team.invite.title'), onPress: openInviteForm }}
        />
      }
    />
  );
}
