import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { canManageTeam, type AssignableRole } from '@/src/lib/roles';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { Invite, Membership } from './schema';
import { useCreateMutation } from './use-create-mutation';
import { useWorkspace } from './workspaces';

export interface MemberAccess {
  role: AssignableRole;
  branchIds: string[];
}

type NewInvite = MemberAccess & { email: string };

/** The active members of the selected workspace that the user can see. */
export function useMembers() {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.members(id),
    queryFn: () => getBody(api.GET('/workspaces/{id}/memberships', { params: { path: { id } } })),
  });
}

export function useUpdateMember(id: string) {
  const api = useApi();
  const members = useListCache<Membership>(queryKeys.members(useWorkspace().id));
  return useMutation({
    mutationFn: (body: Partial<MemberAccess>) =>
      getBody(api.PATCH('/memberships/{id}', { params: { path: { id } }, body })),
    onSuccess: members.saveItem,
    onError: members.refetch,
  });
}

export function useRemoveMember(id: string) {
  const api = useApi();
  const members = useListCache<Membership>(queryKeys.members(useWorkspace().id));
  return useMutation({
    mutationFn: () => api.DELETE('/memberships/{id}', { params: { path: { id } } }),
    onSuccess: () => members.removeItem(id),
    onError: members.refetch,
  });
}

function fetchInvites(api: ApiClient, id: string): Promise<Invite[]> {
  return getBody(api.GET('/workspaces/{id}/invites', { params: { path: { id } } }));
}

/** The pending invites of the selected workspace. Disabled for staff, who may not read them. */
export function useWorkspaceInvites() {
  const api = useApi();
  const { id, role } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.invites(id),
    queryFn: () => fetchInvites(api, id),
    enabled: canManageTeam(role),
  });
}

export function useCreateInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkspace();

  function createInvite(body: NewInvite): Promise<Invite> {
    return getBody(api.POST('/workspaces/{id}/invites', { params: { path: { id } }, body }));
  }

  return useCreateMutation<Invite, NewInvite>({
    queryKey: queryKeys.invites(id),
    fetchItems: () => fetchInvites(api, id),
    createItem: createInvite,
    // An invite is immutable. The server refuses a second one for the same address with a field error.
    updateItem: (_invite, body) => createInvite(body),
    isCreatedFrom: (invite, { email }) => invite.email === email.toLowerCase(),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.setup(id) }),
  });
}

export function useResendInvite(id: string) {
  const api = useApi();
  const invites = useListCache<Invite>(queryKeys.invites(useWorkspace().id));
  return useMutation({
    mutationFn: () => getBody(api.POST('/invites/{id}/resend', { params: { path: { id } } })),
    onSuccess: invites.saveItem,
    onError: invites.refetch,
  });
}

export function useRevokeInvite() {
  const api = useApi();
  const invites = useListCache<Invite>(queryKeys.invites(useWorkspace().id));
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/invites/{id}', { params: { path: { id } } }),
    onSuccess: (_response, id) => invites.removeItem(id),
    onError: invites.refetch,
  });
}
