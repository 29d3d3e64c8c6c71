import { act, screen } from '@testing-library/react-native';

import type { Membership } from '@/src/api/schema';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { buildMembership, installFakeTeam } from '@/src/testing/team-factories';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const MEMBER_PATH = '/team/membership-2';
const UPDATE_ROUTE = 'PATCH /memberships/membership-2';
const REMOVE_ROUTE = 'DELETE /memberships/membership-2';
const TEAM_CHANGE = { resource: 'team', workspaceId: 'workspace-1' };

test('the list shows the role and branches that were saved', async () => {
  const api = installFakeTeam();
  api.setRoute(UPDATE_ROUTE, ({ body }) => (api.team.members = [buildMembership(body as Partial<Membership>)])[0]);
  await renderApp({ path: '/team' });
  await pressElement('link', /Maria Santos/);
  await pressElement('radio', 'Manager');
  await pressElement('checkbox', 'Lusail');

  await pressButton('Save changes');

  expect(screen.getByRole('link')).toHaveTextContent(/Maria Santos.*Manager.*West Bay.*Lusail/);
});

test('a member keeps at least one branch', async () => {
  const api = installFakeTeam();
  await renderApp({ path: MEMBER_PATH });
  await pressElement('checkbox', 'West Bay');

  await pressButton('Save changes');

  expect(screen.getByText('Choose at least one branch')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('removal asks first, and hides Save meanwhile', async () => {
  const api = installFakeTeam();
  await renderApp({ path: MEMBER_PATH });

  await pressButton('Remove from team');

  expect(screen.getByText(/Maria Santos.* loses access at once/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  expect(api.getRequests(REMOVE_ROUTE)).toEqual([]);
});

test('Keep returns to the form', async () => {
  installFakeTeam();
  await renderApp({ path: MEMBER_PATH });
  await pressButton('Remove from team');

  await pressButton('Keep');

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
});

test('a confirmed removal returns to a list without the member', async () => {
  const api = installFakeTeam();
  api.setRoute(REMOVE_ROUTE, () => void (api.team.members = []));
  await renderApp({ path: MEMBER_PATH });
  await pressButton('Remove from team');

  await pressButton('Remove');

  expect(screen.getByText('It is just you so far')).toBeOnTheScreen();
});

test('a member who is removed on another device is reported as gone', async () => {
  const { team } = installFakeTeam();
  await renderApp({ path: MEMBER_PATH });
  team.members = [];

  await sendStreamEvent('resource.changed', TEAM_CHANGE);

  expect(screen.getByText('This person is no longer on your team')).toBeOnTheScreen();
});

test('a change from another device updates only the fields that were not edited', async () => {
  const { team } = installFakeTeam();
  await renderApp({ path: MEMBER_PATH });
  await pressElement('checkbox', 'Lusail');
  team.members = [buildMembership({ role: 'manager' })];

  await sendStreamEvent('resource.changed', TEAM_CHANGE);

  expect(screen.getByRole('radio', { name: 'Manager' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Lusail' })).toBeChecked();
});

test('a member whom the user cannot edit is read-only', async () => {
  installFakeTeam({ role: 'manager', members: [buildMembership({ role: 'manager', canEdit: false })] });

  await renderApp({ path: MEMBER_PATH });

  expect(screen.getByText('You cannot change the role or branches of this member.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove from team' })).toBeNull();
});

test('saving and removal are disabled while offline', async () => {
  installFakeTeam();
  const device = await renderApp({ path: MEMBER_PATH });

  act(() => device.setOnline(false));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remove from team' })).toBeDisabled();
});
