import { fireEvent, screen } from '@testing-library/react-native';

import type { Workspace } from '@/src/api/schema';
import { buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { buildReceivedInvite } from '@/src/testing/team-factories';
import { pressButton } from '@/src/testing/user-actions';

const ACCEPT_ROUTE = 'POST /invites/invite-1/accept';
const ACCEPT_LABEL = 'Accept, Corniche Grill';
const SECOND_INVITE = buildReceivedInvite({
  id: 'invite-2',
  workspace: { id: 'workspace-3', nameEn: 'Souq Bakery', nameAr: '', logoUrl: null },
});

async function renderInvitations({ invites = [buildReceivedInvite()], workspaces = [] as Workspace[] } = {}) {
  const api = installFakeRestaurant({ workspaces });
  const inbox = { invites };
  api.setRoute('GET /invites', () => inbox.invites);
  await renderApp({ path: '/invitations' });
  return { ...api, inbox };
}

test('an invitation names the restaurant, sender, role, branches and signed-in account', async () => {
  await renderInvitations();

  for (const text of [/Corniche Grill/, /Invited by .?Omar Haddad/, /^Manager$/, /Katara/, /noora@example\.com/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("accepting opens the invite's workspace instead of the one that was selected", async () => {
  const api = await renderInvitations({ workspaces: [buildWorkspace()] });
  const workspace = buildWorkspace({ id: 'workspace-2', nameEn: 'Corniche Grill', role: 'manager' });
  api.setRoute('GET /workspaces/workspace-2/branches', () => []);
  api.setRoute(ACCEPT_ROUTE, () => {
    api.data.workspaces = [...api.data.workspaces, workspace];
    api.inbox.invites = [];
    return workspace;
  });

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByRole('tab', { name: 'Orders' })).toBeSelected();
  expect(screen.getByText('Corniche Grill')).toBeOnTheScreen();
});

test('a double tap on Accept sends one request', async () => {
  const api = await renderInvitations();
  api.setRoute(ACCEPT_ROUTE, neverRespond);
  const button = screen.getByRole('button', { name: ACCEPT_LABEL });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

test('declining one of several invitations keeps the others', async () => {
  const api = await renderInvitations({ invites: [buildReceivedInvite(), SECOND_INVITE] });
  api.setRoute('POST /invites/invite-1/decline', () => void (api.inbox.invites = [SECOND_INVITE]));

  await pressButton('Decline, Corniche Grill');

  expect(screen.queryByText('Corniche Grill')).toBeNull();
  expect(screen.getByText('Souq Bakery')).toBeOnTheScreen();
});

test('after the last decline, Continue leads to creating a restaurant', async () => {
  const api = await renderInvitations();
  api.setRoute('POST /invites/invite-1/decline', () => void (api.inbox.invites = []));
  await pressButton('Decline, Corniche Grill');

  await pressButton('Continue');

  expect(screen.getByLabelText('Name in English')).toBeOnTheScreen();
});

test('accepting a revoked invitation removes it and explains why', async () => {
  const api = await renderInvitations();
  api.setRoute(ACCEPT_ROUTE, () => buildErrorResponse(404, { code: 'not_found' }));
  api.inbox.invites = [];

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByText('This invitation is no longer available')).toBeOnTheScreen();
  expect(screen.getByText('No invitations waiting')).toBeOnTheScreen();
});

test('an invitation that is revoked while shown disappears', async () => {
  const { inbox } = await renderInvitations();
  inbox.invites = [];

  await sendStreamEvent('resource.changed', { resource: 'invites', workspaceId: 'workspace-2' });

  expect(screen.getByText('No invitations waiting')).toBeOnTheScreen();
});

test('a user without a workspace can sign out but not go back', async () => {
  await renderInvitations();

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a user with a workspace can go back but not sign out', async () => {
  await renderInvitations({ workspaces: [buildWorkspace()] });

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});
