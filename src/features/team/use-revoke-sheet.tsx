import { useState } from 'react';

import type { Invite } from '@/src/api/schema';
import { useWorkspaceInvites } from '@/src/api/team';

import { RevokeSheet } from './revoke-sheet';

export function useRevokeSheet() {
  const invites = useWorkspaceInvites().data;
  // The invite outlives `isOpen`, so that the sheet keeps its text while it closes.
  const [revocation, setRevocation] = useState<{ invite: Invite; isOpen: boolean }>();
  const isStillPending = !!invites?.some(({ id }) => id === revocation?.invite.id);

  return {
    openRevokeSheet: (invite: Invite) => setRevocation({ invite, isOpen: true }),
    revokeSheet: revocation && (
      <RevokeSheet
        invite={revocation.invite}
        isVisible={revocation.isOpen && isStillPending}
        onClose={() => setRevocation({ ...revocation, isOpen: false })}
      />
    ),
  };
}
