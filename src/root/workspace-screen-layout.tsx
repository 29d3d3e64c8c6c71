import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { useWorkspace } from '@/src/api/workspaces';

function WorkspaceScope({ children }: PropsWithChildren) {
  return <Fragment key={useWorkspace().id}>{children}</Fragment>;
}

/**
 * Losing access to a workspace selects another one while a form can be open. Remounting the screen prevents its draft
 * from being saved there. The tab navigator holds no draft and keeps its navigation state.
 */
export function renderWorkspaceScreen({ route, children }: { route: { name: string }; children: ReactElement }) {
  return route.name === '(tabs)' ? children : <WorkspaceScope>{children}</WorkspaceScope>;
}
