import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/src/api/schema';
import { useWorkspaceInvites } from '@/src/api/team';
import { EmptyState } from '@/src/components/empty-state';
import { QueryList } from '@/src/components/query-list';

import { InviteCard } from './invite-card';
import { RevokeSheet } from './revoke-sheet';
import { openInviteForm } from './team-navigation';

export function InviteList() {
  const { t } = useTranslation();
  const invitesQuery = useWorkspaceInvites();
  // The invite outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [revocation, setRevocation] = useState<{ invite: Invite; isOpen: boolean }>();
  const isStillPending = !!invitesQuery.data?.some(({ id }) => id === revocation?.invite.id);

  return (
    <>
      <QueryList
        query={invitesQuery}
        renderItem={({ item }) => (
          <InviteCard invite={item} onRevoke={() => setRevocation({ invite: item, isOpen: true })} />
        )}
        emptyState={
          <EmptyState
            illustration="mail"
            title={t('team.invites.empty.title')}
            detail={t('team.invites.empty.detail')}
            action={{ label: t('team.invite.title'), onPress: openInviteForm }}
          />
        }
      />
      {revocation && (
        <RevokeSheet
          invite={revocation.invite}
          isVisible={revocation.isOpen && isStillPending}
          onClose={() => setRevocation({ ...revocation, isOpen: false })}
        />
      )}
    </>
  );
}
