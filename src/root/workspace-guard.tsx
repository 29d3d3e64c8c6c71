import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useMyInvites } from '@/src/api/invites';
import { useMe } from '@/src/api/me';
import { useWorkspaces, WorkspaceContext } from '@/src/api/workspaces';
import { useSelectionStore } from '@/src/stores/selection-store';

import { AccountLoadingScreen } from './account-loading-screen';
import { LostBranchNotice } from './lost-branch-notice';

/** Pending invites come before creating a workspace. */
function OnboardingRedirect() {
  const invitesQuery = useMyInvites();
  if (!invitesQuery.data || invitesQuery.isFetching) return <AccountLoadingScreen query={invitesQuery} />;
  return <Redirect href={invitesQuery.data.length > 0 ? '/invitations' : '/create-workspace'} />;
}

function SelectedWorkspaceProvider({ children }: PropsWithChildren) {
  const workspacesQuery = useWorkspaces();
  const selectedId = useSelectionStore((selection) => selection.workspaceId);
  const workspace = workspacesQuery.data?.find(({ id }) => id === selectedId) ?? workspacesQuery.data?.[0];

  if (!workspace) {
    // A cached empty list is not acted on while the server may be about to correct it.
    const isConfirmedEmpty = workspacesQuery.data && !workspacesQuery.isFetching;
    return isConfirmedEmpty ? <OnboardingRedirect /> : <AccountLoadingScreen query={workspacesQuery} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <LostBranchNotice key={workspace.id} />
      {children}
    </WorkspaceContext>
  );
}

/** Provides the selected workspace to its children, or sends the user to the next step of onboarding. */
export function WorkspaceGuard({ children }: PropsWithChildren) {
  if (useMe().data?.emailVerified === false) return <Redirect href="/verify" />;
  return <SelectedWorkspaceProvider>{children}</SelectedWorkspaceProvider>;
}
