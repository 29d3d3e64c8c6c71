import { act, screen } from '@testing-library/react-native';

import { selectWorkspace } from '@/src/stores/selection-store';
import { buildBranch, buildOrder, buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const OTHER_WORKSPACE = buildWorkspace({ id: 'workspace-2', nameEn: 'Karak House' });

function installTwoWorkspaces() {
  return installFakeRestaurant({
    workspaces: [buildWorkspace({ role: 'manager' }), OTHER_WORKSPACE],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', workspaceId: 'workspace-2' })],
    orders: [buildOrder({ code: 'A-1042' })],
  });
}

async function switchWorkspace(workspaceId: string): Promise<void> {
  act(() => selectWorkspace(workspaceId));
  await advanceTime();
}

test('a draft does not move to the workspace that replaces a lost one', async () => {
  const api = installTwoWorkspaces();
  await renderApp({ path: '/team/invite' });
  await switchWorkspace('workspace-2');
  await switchWorkspace('workspace-1');
  await fillField('E-mail', 'sami@example.com');
  api.data.workspaces = [OTHER_WORKSPACE];

  await sendStreamEvent('resource.changed', { resource: 'workspace', workspaceId: 'workspace-1' });
  await advanceTime(1000);
  await pressButton('OK');
  await advanceTime(1000);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
});

test("a search in one workspace does not hide another's orders", async () => {
  installTwoWorkspaces();
  await renderApp();
  await switchWorkspace('workspace-2');
  await pressButton('Search orders');
  await fillField('Order code or customer name', 'Khalid');

  await switchWorkspace('workspace-1');

  expect(screen.getByRole('link', { name: /A-1042/ })).toBeOnTheScreen();
});

test('an unsaved draft does not block the sign-in after the session expires', async () => {
  const api = installTwoWorkspaces();
  api.setRoute('POST /workspaces/workspace-1/invites', () => buildErrorResponse(401, { code: 'not_authenticated' }));
  await renderApp({ path: '/team/invite' });
  await fillField('E-mail', 'sami@example.com');

  await pressButton('Send invitation');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
