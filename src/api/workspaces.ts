import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import type { Workspace } from './schema';

export function useWorkspaces() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.workspaces, queryFn: () => getBody(api.GET('/workspaces')) });
}

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The selected workspace, for screens inside the `(workspace)` route group. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}
