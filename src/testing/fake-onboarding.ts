import type { Branch, Workspace, WorkspaceSetup } from '@/src/api/schema';

import { buildBranch, buildWorkspace } from './factories';
import { installFakeRestaurant } from './fake-restaurant';

export const UPLOADED_IMAGE_URL = 'https://api.example.com/media/uploaded.jpg';

/** Adds the owner's writes to the fake restaurant. The workspace that they create or change is `workspace-1`. */
export function installFakeOnboarding(...options: Parameters<typeof installFakeRestaurant>) {
  const api = installFakeRestaurant(...options);
  const { data } = api;

  function saveWorkspace(workspace: Workspace): Workspace {
    data.workspaces = [...data.workspaces.filter(({ id }) => id !== workspace.id), workspace];
    return workspace;
  }

  function getSetup(): WorkspaceSetup {
    const hasBranch = data.branches.length > 0;
    const hasLogo = data.workspaces.some(({ logoUrl }) => logoUrl);
    return { hasLogo, hasBranch, hasHours: hasBranch, hasProduct: false, hasTeam: false };
  }

  api.setRoute('POST /media', () => ({ url: UPLOADED_IMAGE_URL }));
  api.setRoute('POST /workspaces', ({ body }) =>
    saveWorkspace(buildWorkspace({ ...(body as Partial<Workspace>), status: 'pending_review' })),
  );
  api.setRoute('PATCH /workspaces/workspace-1', ({ body }) =>
    saveWorkspace(buildWorkspace({ ...data.workspaces[0], ...(body as Partial<Workspace>) })),
  );
  api.setRoute('GET /workspaces/workspace-1/setup', getSetup);
  api.setRoute('GET /workspaces/workspace-1/branches', () => data.branches);
  api.setRoute('POST /workspaces/workspace-1/branches', ({ body }) => {
    const branch = buildBranch(body as Partial<Branch>);
    data.branches = [...data.branches, branch];
    return branch;
  });

  return api;
}
