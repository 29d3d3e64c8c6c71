import { screen } from '@testing-library/react-native';

import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { buildInvite, buildMembership, installFakeTeam } from '@/src/testing/team-factories';
import { pressButton } from '@/src/testing/user-actions';

const MEMBERS_ROUTE = 'GET /workspaces/workspace-1/memberships';

test('a member row shows the name, role, address and branches', async () => {
  installFakeTeam({ members: [buildMembership({ role: 'manager', branchIds: ['branch-1', 'branch-2'] })] });

  await renderApp({ path: '/team' });

  expect(screen.getByRole('link')).toHaveTextContent(/Maria Santos.*Manager.*maria@example\.com.*West Bay.*Lusail/);
});

test('a member whose only branch was archived is listed with No branch', async () => {
  installFakeTeam({ members: [buildMembership({ branchIds: [] })] });

  await renderApp({ path: '/team' });

  expect(screen.getByRole('link')).toHaveTextContent(/Maria Santos.*No branch/);
});

test('the tiles count managers, staff and pending invites', async () => {
  installFakeTeam({ members: [buildMembership(), buildMembership({ id: 'membership-3' })], invites: [buildInvite()] });

  await renderApp({ path: '/team' });

  expect(screen.getByLabelText('Managers, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Staff, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invites waiting, 1')).toBeOnTheScreen();
});

test('an owner without members is prompted to invite', async () => {
  installFakeTeam({ members: [] });

  await renderApp({ path: '/team' });

  expect(screen.getByText('It is just you so far')).toBeOnTheScreen();
});

test('staff get a read-only list, even through a link to the invites', async () => {
  const api = installFakeTeam({ role: 'staff', members: [buildMembership({ canEdit: false, email: null })] });

  await renderApp({ path: '/team?segment=invites' });

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Invite a member' })).toBeNull();
  expect(api.getRequests('GET /workspaces/workspace-1/invites')).toEqual([]);
});

test('a member who joins appears without a refresh', async () => {
  const { team } = installFakeTeam({ members: [] });
  await renderApp({ path: '/team' });
  team.members = [buildMembership()];

  await sendStreamEvent('resource.changed', { resource: 'team', workspaceId: 'workspace-1' });

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
});

test('a long team renders only its first rows', async () => {
  installFakeTeam({ members: Array.from({ length: 300 }, (_, index) => buildMembership({ id: `member-${index}` })) });

  await renderApp({ path: '/team' });

  expect(screen.getAllByText('Maria Santos').length).toBeLessThan(50);
});

test('a skeleton is shown while the members load', async () => {
  installFakeTeam().setRoute(MEMBERS_ROUTE, neverRespond);

  await renderApp({ path: '/team' });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry loads the members after a failure', async () => {
  const api = installFakeTeam();
  api.setRoute(MEMBERS_ROUTE, () => buildErrorResponse(429, { code: 'too_many_requests' }));
  await renderApp({ path: '/team' });
  api.setRoute(MEMBERS_ROUTE, () => [buildMembership()]);

  await pressButton('Retry');

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
});

test('a failed refresh keeps the rows and says that they may be stale', async () => {
  const api = installFakeTeam();
  await renderApp({ path: '/team' });
  api.setRoute(MEMBERS_ROUTE, () => buildErrorResponse(429, { code: 'too_many_requests' }));

  await sendStreamEvent('resource.changed', { resource: 'team', workspaceId: 'workspace-1' });

  expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
});
