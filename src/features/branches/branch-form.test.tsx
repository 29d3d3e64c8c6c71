import { act, screen } from '@testing-library/react-native';

import { buildBranch } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeBranches, UPDATE_BRANCH_ROUTE } from '@/src/testing/fake-branches';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

const path = '/branches/branch-1';

test('a new branch appears in the list', async () => {
  installFakeBranches();
  await renderApp({ path: '/branches/new' });
  await fillField('Name in English', 'Porto Arabia');

  await pressButton('Add branch');

  expect(screen.getByRole('link', { name: /Porto Arabia/ })).toBeOnTheScreen();
});

test('a save sends only the changed fields', async () => {
  const api = installFakeBranches();
  await renderApp({ path });
  await fillField('Preparation time', '٢٥');

  await pressButton('Save changes');

  expect(api.getUpdates()).toEqual([{ prepMinutes: 25 }]);
});

test('edited hours survive a change of section and a pause on another device', async () => {
  const api = installFakeBranches();
  await renderApp({ path: `${path}?section=hours` });
  await pressElement('switch', 'Open on Friday');
  await pressElement('radio', 'General');
  await api.replaceBranches([buildBranch({ pickupPaused: true })]);

  await pressButton('Save changes');

  expect(api.getUpdates()).toEqual([{ hours: { ...buildBranch().hours, 5: null } }]);
});

test('Retry does not resend a field that another device changed after the failure', async () => {
  const api = installFakeBranches();
  api.setRoute(UPDATE_BRANCH_ROUTE, () => new Response(null, { status: 500 }));
  await renderApp({ path });
  await fillField('Address', 'Tower 3');
  await pressButton('Save changes');
  await api.replaceBranches([buildBranch({ pickupPaused: true })]);

  await pressButton('Retry');

  expect(api.getUpdates()).toEqual([{ addressText: 'Tower 3' }, { addressText: 'Tower 3' }]);
});

test.each(['', '0', '181', '7.5'])('preparation time %p is refused, and its section opens', async (minutes) => {
  const api = installFakeBranches();
  await renderApp({ path });
  await fillField('Preparation time', minutes);
  await pressElement('radio', 'Map pin');

  await pressButton('Save changes');

  expect(screen.getByText('Enter whole minutes from 1 to 180')).toBeOnTheScreen();
  expect(api.getUpdates()).toEqual([]);
});

test("the server's error for the hours opens that section", async () => {
  const api = installFakeBranches();
  const fields = { 'hours.5.open': ['Invalid opening time'] };
  api.setRoute(UPDATE_BRANCH_ROUTE, () => buildErrorResponse(400, { code: 'invalid', fields }));
  await renderApp({ path });

  await pressButton('Save changes');

  expect(screen.getByRole('radio', { name: 'Hours' })).toBeChecked();
  expect(screen.getByText('Invalid opening time')).toBeOnTheScreen();
});

test('leaving with a change asks first', async () => {
  installFakeBranches();
  await renderApp({ path });
  await pressElement('switch', /Pause orders/);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Save is disabled when the device goes offline', async () => {
  installFakeBranches();
  const device = await renderApp({ path });

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('a branch that was archived meanwhile replaces the form', async () => {
  const api = installFakeBranches();
  await renderApp({ path });

  await api.replaceBranches([]);

  expect(screen.getByText('This branch is no longer available')).toBeOnTheScreen();
});

test.each([
  ['has_open_orders', 'This branch still has open orders'],
  ['last_branch', 'This is your only branch'],
])('archive refusal %s is explained', async (code, expectedTitle) => {
  const api = installFakeBranches();
  api.setRoute('DELETE /branches/branch-1', () => buildErrorResponse(409, { code }));
  await renderApp({ path });
  await pressButton('Archive branch');

  await pressButton('Archive');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a manager edits but cannot archive', async () => {
  installFakeBranches({ role: 'manager' });

  await renderApp({ path });

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Archive branch' })).toBeNull();
});
