import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/src/lib/duration';
import { getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { buildInvite, installFakeTeam } from '@/src/testing/team-factories';
import { pressButton, pressElement, pressSheetButton } from '@/src/testing/user-actions';

const INVITES_PATH = '/team?segment=invites';
const REVOKE_TITLE = 'Revoke this invitation?';

test('the Invites segment lists the pending invites', async () => {
  installFakeTeam({ invites: [buildInvite()] });
  await renderApp({ path: '/team' });

  await pressElement('tab', 'Invites, 1');

  expect(screen.getByText('sami@example.com')).toBeOnTheScreen();
});

test('resending starts the cooldown', async () => {
  const api = installFakeTeam({ invites: [buildInvite()] });
  api.setRoute('POST /invites/invite-1/resend', () => {
    api.team.invites = [buildInvite({ resendAt: getInstantInMinutes(1) })];
    return api.team.invites[0];
  });
  await renderApp({ path: INVITES_PATH });

  await pressButton('Resend, sami@example.com');

  expect(screen.getByText('Invitation sent again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Resend in 60 s/ })).toBeDisabled();
});

test('Resend is enabled when the cooldown ends', async () => {
  installFakeTeam({ invites: [buildInvite({ resendAt: getInstantInMinutes(0.5) })] });
  await renderApp({ path: INVITES_PATH });

  await advanceTime(31 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Resend, sami@example.com' })).toBeEnabled();
});

test('Revoke sends nothing before it is confirmed', async () => {
  const api = installFakeTeam({ invites: [buildInvite()] });
  await renderApp({ path: INVITES_PATH });

  await pressButton('Revoke, sami@example.com');

  expect(screen.getByText(REVOKE_TITLE)).toBeOnTheScreen();
  expect(api.getRequests('DELETE /invites/invite-1')).toEqual([]);
});

test('a confirmed revoke removes the invite', async () => {
  const api = installFakeTeam({ invites: [buildInvite()] });
  api.setRoute('DELETE /invites/invite-1', () => void (api.team.invites = []));
  await renderApp({ path: INVITES_PATH });
  await pressButton('Revoke, sami@example.com');

  await pressSheetButton(REVOKE_TITLE, 'Revoke');

  expect(screen.getByText('No invitations waiting')).toBeOnTheScreen();
});

test('resending an invite that was answered meanwhile removes it and explains why', async () => {
  const api = installFakeTeam({ invites: [buildInvite()] });
  api.setRoute('POST /invites/invite-1/resend', () => buildErrorResponse(404, { code: 'not_found' }));
  await renderApp({ path: INVITES_PATH });
  api.team.invites = [];

  await pressButton('Resend, sami@example.com');

  expect(screen.getByText('This invitation was already answered or revoked')).toBeOnTheScreen();
  expect(screen.queryByText('sami@example.com')).toBeNull();
});

test('an invite that the user cannot edit has no actions', async () => {
  installFakeTeam({ role: 'manager', invites: [buildInvite({ role: 'manager', canEdit: false })] });

  await renderApp({ path: INVITES_PATH });

  expect(screen.getByText('sami@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sami@example\.com/ })).toBeNull();
});
