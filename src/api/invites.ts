import { useMutation, useQuery } from '@tanstack/react-query';

import { selectWorkspace } from '@/src/stores/selection-store';

import { useApi } from './api-context';
import { getBody } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { ReceivedInvite, Workspace } from './schema';

/** The pending invites to the signed-in user's e-mail address. */
export function useMyInvites() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.myInvites, queryFn: () => getBody(api.GET('/invites')) });
}

/** Joins the invite's workspace and selects it. */
export function useAcceptInvite() {
  const api = useApi();
  const invites = useListCache<ReceivedInvite>(queryKeys.myInvites);
  const workspaces = useListCache<Workspace>(queryKeys.workspaces);
  return useMutation({
    mutationFn: (id: string) => getBody(api.POST('/invites/{id}/accept', { params: { path: { id } } })),
    onSuccess: (workspace, id) => {
      workspaces.saveItem(workspace);
      selectWorkspace(workspace.id);
      invites.removeItem(id);
    },
    onError: () => {
      invites.refetch();
      // A request without an answer may have been applied.
      workspaces.refetch();
    },
  });
}

export function useDeclineInvite() {
  const api = useApi();
  const invites = useListCache<ReceivedInvite>(queryKeys.myInvites);
  return useMutation({
    mutationFn: (id: string) => api.POST('/invites/{id}/decline', { params: { path: { id } } }),
    onSuccess: (_response, id) => invites.removeItem(id),
    onError: invites.refetch,
  });
}
