import { screen } from '@testing-library/react-native';

import { buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { buildMembership } from '@/src/testing/team-factories';
import { pressButton, pressElement, pressSheetButton } from '@/src/testing/user-actions';

const MANAGER = buildMembership({ id: 'manager', role: 'manager', displayName: 'Omar Haddad' });

async function renderAsOwner(members = [MANAGER]) {
  const api = installFakeRestaurant();
  api.setRoute('GET /workspaces/workspace-1/memberships', () => members);
  await renderApp({ path: '/delete-account' });
  return api;
}

test("deleting a member's account signs out", async () => {
  installFakeRestaurant({ workspaces: [buildWorkspace({ role: 'staff' })] }).setRoute('DELETE /me', () => undefined);
  const device = await renderApp({ path: '/delete-account' });
  await pressButton('Delete my account');

  await pressButton('Delete');

  expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  expect(device.state.token).toBeNull();
});

test('an owner cannot delete the account', async () => {
  await renderAsOwner();

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('an owner without a manager is told how to get one', async () => {
  await renderAsOwner([]);

  expect(screen.getByText(/There is no manager yet/)).toBeOnTheScreen();
});

test('transferring the ownership enables the deletion', async () => {
  const api = await renderAsOwner();
  api.setRoute('POST /workspaces/workspace-1/transfer', () => {
    api.data.workspaces = [buildWorkspace({ role: 'manager' })];
    return api.data.workspaces[0];
  });
  await pressElement('radio', /Omar Haddad/);
  await pressButton('Transfer ownership');

  await pressButton('Transfer');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a refusal to close the restaurant is shown', async () => {
  const api = await renderAsOwner();
  api.setRoute('DELETE /workspaces/workspace-1', () =>
    buildErrorResponse(409, { code: 'has_open_orders', message: 'Finish the open orders first.' }),
  );
  await pressButton('Close restaurant');

  await pressSheetButton(/for good/, 'Close restaurant');

  expect(screen.getByText('Finish the open orders first.')).toBeOnTheScreen();
});
