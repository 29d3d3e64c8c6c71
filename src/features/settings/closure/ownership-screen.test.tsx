import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildWorkspace } from '@/src/testing/factories';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { installFakeTeam } from '@/src/testing/team-factories';

test('losing the ownership returns to the existing Settings tab', async () => {
  const api = installFakeTeam();
  await renderApp({ path: '/ownership' });
  api.data.workspaces = [buildWorkspace({ role: 'manager' })];

  await sendStreamEvent('resource.changed', { resource: 'workspace', workspaceId: 'workspace-1' });
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

test('a link opens Settings for a manager', async () => {
  installFakeTeam({ role: 'manager' });

  await renderApp({ path: '/ownership' });

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
