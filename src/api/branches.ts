import { useMutation, useQuery } from '@tanstack/react-query';

import { DAY_MS, SECOND_MS } from '@/src/lib/duration';
import { getServerTime } from '@/src/lib/server-clock';
import { useSelectionStore } from '@/src/stores/selection-store';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { Branch } from './schema';
import { hasSameNames, useCreateMutation } from './use-create-mutation';
import { useWorkspace } from './workspaces';

export type BranchFields = Omit<
  Branch,
  | 'id'
  | 'workspaceId'
  | 'openState'
  | 'nextOpeningAt'
  | 'openStateChangesAt'
  | 'pausedUntil'
  | 'extraPrepMinutes'
  | 'busyUntil'
>;
export type NewBranch = Pick<BranchFields, 'nameEn' | 'nameAr' | 'area' | 'addressText' | 'hours'> &
  Partial<BranchFields>;

const MIN_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

/** The server computes `openState`, so the list is refetched when the first branch opens or closes. */
function getRefetchInterval(branches: Branch[] = []): number {
  const delaysMs = branches.flatMap(({ openStateChangesAt }) =>
    openStateChangesAt ? [Date.parse(openStateChangesAt) - getServerTime()] : [],
  );
  return Math.max(MIN_REFETCH_INTERVAL_MS, Math.min(DAY_MS, ...delaysMs));
}

function fetchBranches(api: ApiClient, id: string): Promise<Branch[]> {
  return getBody(api.GET('/workspaces/{id}/branches', { params: { path: { id } } }));
}

/** The branches of the selected workspace that the user can access. */
export function useBranches() {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.branches(id),
    queryFn: () => fetchBranches(api, id),
    refetchInterval: (query) => getRefetchInterval(query.state.data),
  });
}

export function useSelectedBranch(): Branch | undefined {
  const branches = useBranches().data;
  const branchId = useSelectionStore((selection) => selection.branchId);
  return branches?.find((branch) => branch.id === branchId) ?? branches?.[0];
}

export function useCreateBranch() {
  const api = useApi();
  const { id } = useWorkspace();
  return useCreateMutation<Branch, NewBranch>({
    queryKey: queryKeys.branches(id),
    fetchItems: () => fetchBranches(api, id),
    createItem: (body) => getBody(api.POST('/workspaces/{id}/branches', { params: { path: { id } }, body })),
    updateItem: (branch, body) => getBody(api.PATCH('/branches/{id}', { params: { path: { id: branch.id } }, body })),
    isCreatedFrom: hasSameNames,
  });
}

export function useUpdateBranch(id: string) {
  const api = useApi();
  const branchCache = useListCache<Branch>(queryKeys.branches(useWorkspace().id));
  return useMutation({
    mutationFn: (body: Partial<BranchFields>) =>
      getBody(api.PATCH('/branches/{id}', { params: { path: { id } }, body })),
    onSuccess: branchCache.saveItem,
    onError: branchCache.refetch,
  });
}

export function useArchiveBranch(id: string) {
  const api = useApi();
  const branchCache = useListCache<Branch>(queryKeys.branches(useWorkspace().id));
  return useMutation({
    mutationFn: () => api.DELETE('/branches/{id}', { params: { path: { id } } }),
    onSuccess: () => branchCache.removeItem(id),
    onError: branchCache.refetch,
  });
}
