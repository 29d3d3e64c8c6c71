import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { selectWorkspace } from '@/src/stores/selection-store';

import { useApi } from './api-context';
import { getBody } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { Workspace } from './schema';

export function useWorkspaces() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.workspaces, queryFn: () => getBody(api.GET('/workspaces')) });
}

export type WorkspaceProfile = Pick<Workspace, 'nameEn' | 'nameAr' | 'phone' | 'logoUrl' | 'bannerUrl'>;

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The selected workspace, for screens inside the `(workspace)` route group. */
export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}

/** Selects the new workspace. */
export function useCreateWorkspace() {
  const api = useApi();
  const workspaceCache = useListCache<Workspace>(queryKeys.workspaces);
  return useMutation({
    mutationFn: (body: WorkspaceProfile) => getBody(api.POST('/workspaces', { body })),
    onSuccess: (workspace) => {
      workspaceCache.saveItem(workspace);
      selectWorkspace(workspace.id);
    },
    // A request that timed out may have created the workspace.
    onError: workspaceCache.refetch,
  });
}

export function useUpdateWorkspace() {
  const api = useApi();
  const workspaceCache = useListCache<Workspace>(queryKeys.workspaces);
  const { id } = useWorkspace();
  return useMutation({
    mutationFn: (body: Partial<WorkspaceProfile>) =>
      getBody(api.PATCH('/workspaces/{id}', { params: { path: { id } }, body })),
    onSuccess: workspaceCache.saveItem,
  });
}

/** Which set-up steps the selected workspace has completed. */
export function useWorkspaceSetup() {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.setup(id),
    queryFn: () => getBody(api.GET('/workspaces/{id}/setup', { params: { path: { id } } })),
  });
}
