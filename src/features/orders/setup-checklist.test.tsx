import { screen } from '@testing-library/react-native';

import { buildWorkspace } from '@/src/testing/factories';
import { installFakeOnboarding } from '@/src/testing/fake-onboarding';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const TITLE = 'Get ready for orders';
const workspaces = [buildWorkspace({ status: 'pending_review' })];

test('a completed step is counted and is no longer a link', async () => {
  installFakeOnboarding({ workspaces });

  await renderApp();

  expect(screen.getByText('2 of 5 done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add your first branch/ })).not.toBeOnTheScreen();
});

test('a step that is completed on its screen is counted on return', async () => {
  installFakeOnboarding({ workspaces });
  await renderApp();
  await pressButton('Add your logo');
  await pressButton('Choose: Logo');

  await pressButton('Save changes');

  expect(screen.getByText('3 of 5 done')).toBeOnTheScreen();
});

test('the team step is not a link without a branch', async () => {
  installFakeOnboarding({ workspaces, branches: [] });

  await renderApp();

  expect(screen.getByText('Add a branch first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite your team/ })).not.toBeOnTheScreen();
});

test.each([{ status: 'active' }, { status: 'suspended' }, { status: 'pending_review', role: 'manager' }] as const)(
  'there is no checklist for %o',
  async (overrides) => {
    installFakeOnboarding({ workspaces: [buildWorkspace(overrides)] });

    await renderApp();

    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  },
);

test('a checklist that failed to load says so', async () => {
  const api = installFakeOnboarding({ workspaces });
  api.setRoute('GET /workspaces/workspace-1/setup', () => new Response(null, { status: 500 }));
  await renderApp();

  await advanceTime(2000);

  expect(screen.getByText('The set-up steps could not be loaded')).toBeOnTheScreen();
});

test('the owner of a workspace without a branch can add one', async () => {
  installFakeOnboarding({ branches: [] });
  await renderApp();

  await pressButton('Add a branch');

  expect(screen.getByText('Branch details')).toBeOnTheScreen();
});

test('a manager without a branch is not offered to add one', async () => {
  installFakeOnboarding({ workspaces: [buildWorkspace({ role: 'manager' })], branches: [] });

  await renderApp();

  expect(screen.getByText('No branch yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a branch' })).not.toBeOnTheScreen();
});
