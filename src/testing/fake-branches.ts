import type { Branch, Role } from '@/src/api/schema';

import { buildBranch, buildWorkspace } from './factories';
import { installFakeRestaurant } from './fake-restaurant';
import { sendStreamEvent } from './render-app';

export const CREATE_BRANCH_ROUTE = 'POST /workspaces/workspace-1/branches';
export const UPDATE_BRANCH_ROUTE = 'PATCH /branches/branch-1';

/** A fake API that also creates branches and updates `branch-1`. */
export function installFakeBranches({
  role = 'owner',
  branches = [buildBranch()],
}: { role?: Role; branches?: Branch[] } = {}) {
  const api = installFakeRestaurant({ workspaces: [buildWorkspace({ role })], branches });

  api.setRoute(CREATE_BRANCH_ROUTE, ({ body }) => {
    const branch = buildBranch({ ...(body as Partial<Branch>), id: 'branch-new' });
    api.data.branches = [...api.data.branches, branch];
    return branch;
  });
  api.setRoute(UPDATE_BRANCH_ROUTE, ({ body }) => {
    api.data.branches = api.data.branches.map((branch) =>
      branch.id === 'branch-1' ? { ...branch, ...(body as Partial<Branch>) } : branch,
    );
    return api.data.branches.find(({ id }) => id === 'branch-1');
  });

  /** Acts as another device. */
  function replaceBranches(newBranches: Branch[]): Promise<void> {
    api.data.branches = newBranches;
    return sendStreamEvent('resource.changed', { resource: 'branches', workspaceId: 'workspace-1' });
  }

  return { ...api, replaceBranches, getUpdates: () => api.getRequests(UPDATE_BRANCH_ROUTE).map(({ body }) => body) };
}
