import { screen } from '@testing-library/react-native';

import { buildBranch, buildOrder } from '@/src/testing/factories';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { resizeWindow } from '@/src/testing/resize-window';
import { buildInvite, buildMembership, installFakeTeam } from '@/src/testing/team-factories';
import { fillField, pressButton } from '@/src/testing/user-actions';

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1180;
const LARGE_TABLET_WIDTH = 1366;

async function narrowToPhone(): Promise<void> {
  resizeWindow(PHONE_WIDTH);
  await advanceTime(1000);
}

beforeEach(() => resizeWindow(TABLET_WIDTH));

test.each([TABLET_WIDTH, LARGE_TABLET_WIDTH])('the rail counts the new orders at a width of %i', async (width) => {
  resizeWindow(width);
  installFakeRestaurant({ orders: [buildOrder()] });

  await renderApp({ path: '/settings' });

  expect(screen.getByRole('tab', { name: 'Orders, 1' })).toHaveTextContent(/1/);
});

test('the expanded rail shows the wordmark', async () => {
  resizeWindow(LARGE_TABLET_WIDTH);
  installFakeRestaurant();

  await renderApp({ path: '/settings' });

  expect(screen.getByText('Tafaddal')).toBeOnTheScreen();
});

test('a wide Team tab shows members and invites together', async () => {
  installFakeTeam({ invites: [buildInvite()] });

  await renderApp({ path: '/team' });

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.getByText('sami@example.com')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Invites/ })).toBeNull();
});

test('a wide Team tab has no invites column for staff', async () => {
  installFakeTeam({ role: 'staff', members: [buildMembership({ canEdit: false })] });

  await renderApp({ path: '/team' });

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.queryByText('Invites')).toBeNull();
});

test('two columns list an odd number of branches in order', async () => {
  const names = ['Doha', 'Katara', 'Lusail'];
  installFakeRestaurant({ branches: names.map((nameEn, index) => buildBranch({ id: `branch-${index + 1}`, nameEn })) });

  await renderApp({ path: '/branches' });

  expect(screen.getAllByRole('link')).toEqual(
    names.map((name) => screen.getByRole('link', { name: new RegExp(name) })),
  );
});

test('the revoke question stays open when the window narrows', async () => {
  installFakeTeam({ invites: [buildInvite()] });
  await renderApp({ path: '/team' });
  await pressButton('Revoke, sami@example.com');

  await narrowToPhone();

  expect(screen.getByText('Revoke this invitation?')).toBeOnTheScreen();
});

test('a branch draft survives when the window narrows', async () => {
  installFakeRestaurant();
  await renderApp({ path: '/branches/branch-1' });
  await fillField('Name in English', 'Katara');

  await narrowToPhone();

  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Katara');
});

test('an account form keeps its text when the window narrows', async () => {
  installFakeRestaurant();
  await renderApp({ path: '/sign-in', token: null });
  await fillField('E-mail', 'omar@example.com');

  await narrowToPhone();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('omar@example.com');
});
