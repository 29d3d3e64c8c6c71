import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { Branch } from './schema';

export const PAUSE_MINUTES = [15, 30, 60] as const;
export const EXTRA_PREP_MINUTES = [10, 20, 30] as const;

export type IntakeChange =
  /** A pause with `minutes: null` lasts until it is ended. */
  | { type: 'pause'; minutes: (typeof PAUSE_MINUTES)[number] | null }
  | { type: 'busy'; extraMinutes: (typeof EXTRA_PREP_MINUTES)[number] }
  | { type: 'endPause' }
  | { type: 'endBusy' };

interface IntakeWriteCallbacks {
  onSuccess: (branch: Branch, change: IntakeChange) => void;
  onError: (error: Error, retry: () => void) => void;
}

export type IntakeWrite = ReturnType<typeof useIntakeWrite>;

function sendIntakeChange(api: ApiClient, id: string, change: IntakeChange): Promise<Branch> {
  const params = { path: { id } };
  switch (change.type) {
    case 'pause':
      return getBody(api.PUT('/branches/{id}/pause', { params, body: { minutes: change.minutes } }));
    case 'busy':
      return getBody(api.PUT('/branches/{id}/busy', { params, body: { extraMinutes: change.extraMinutes } }));
    case 'endPause':
      return getBody(api.DELETE('/branches/{id}/pause', { params }));
    case 'endBusy':
      return getBody(api.DELETE('/branches/{id}/busy', { params }));
  }
}

/** Starts or ends the pause or the busy period of `branch`. One write per branch is in flight at a time. */
export function useIntakeWrite(branch: Branch, { onSuccess, onError }: IntakeWriteCallbacks) {
  const api = useApi();
  const queryClient = useQueryClient();
  const branchCache = useListCache<Branch>(queryKeys.branches(branch.workspaceId));
  const mutationKey = ['intake-write', branch.id];

  const mutation = useMutation({
    mutationKey,
    mutationFn: (change: IntakeChange) => sendIntakeChange(api, branch.id, change),
    onSuccess: (changedBranch, change) => {
      branchCache.saveItem(changedBranch);
      onSuccess(changedBranch, change);
    },
    onError: (error, change) => {
      // A request that timed out may have been applied.
      branchCache.refetch();
      onError(error, () => submit(change));
    },
  });

  function submit(change: IntakeChange): void {
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(change);
  }

  return {
    submit,
    isBusy: useIsMutating({ mutationKey }) > 0,
    pendingChange: mutation.isPending ? mutation.variables : undefined,
  };
}
