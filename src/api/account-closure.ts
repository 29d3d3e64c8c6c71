import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/services/services-context';

import { useApi } from './api-context';
import { queryKeys } from './query-keys';
import { endSession } from './session';

function useWorkspaceChange<Variables = void>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.workspaces }),
  });
}

export function useTransferOwnership(id: string) {
  const api = useApi();
  return useWorkspaceChange((membershipId: string) =>
    api.POST('/workspaces/{id}/transfer', { params: { path: { id } }, body: { membershipId } }),
  );
}

export function useCloseWorkspace(id: string) {
  const api = useApi();
  return useWorkspaceChange(() => api.DELETE('/workspaces/{id}', { params: { path: { id } } }));
}

export function useLeaveWorkspace() {
  const api = useApi();
  return useWorkspaceChange((id: string) => api.DELETE('/memberships/{id}', { params: { path: { id } } }));
}

export function useDeleteAccount() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/me'),
    onSuccess: () => endSession(services, queryClient, 'signed_out'),
  });
}
