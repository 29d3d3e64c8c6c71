import type { PropsWithChildren } from 'react';

import { useWorkspaces, WorkspaceContext } from '@/src/api/workspaces';
import { NoWorkspaceScreen } from '@/src/features/auth/no-workspace-screen';
import { useSelectionStore } from '@/src/stores/selection-store';

/** Provides the selected workspace to its children once the user's workspaces are known. */
export function WorkspaceGuard({ children }: PropsWithChildren) {
  const workspacesQuery = useWorkspaces();
  const selectedId = useSelectionStore((selection) => selection.workspaceId);
  const workspace = workspacesQuery.data?.find(({ id }) => id === selectedId) ?? workspacesQuery.data?.[0];

  if (!workspace) return <NoWorkspaceScreen workspacesQuery={workspacesQuery} />;
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
