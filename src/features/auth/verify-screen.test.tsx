import { screen } from '@testing-library/react-native';

import type { User } from '@/src/api/schema';
import { MINUTE_MS } from '@/src/lib/duration';
import { buildUser, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, changeAppState, renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const RESEND_ROUTE = 'POST /auth/verify/resend';

function installUnverifiedAccount(overrides: Partial<User> = {}) {
  return installFakeRestaurant({ user: buildUser({ emailVerified: false, ...overrides }) });
}

function getResendButton() {
  return screen.getByRole('button', { name: 'Resend e-mail' });
}

test('checking before the link was opened shows "Not verified yet"', async () => {
  installUnverifiedAccount();
  await renderApp();

  await pressButton('I’ve verified');

  expect(screen.getByRole('alert')).toHaveTextContent(/Not verified yet/);
});

test('a failed check reports the network instead of "Not verified yet"', async () => {
  const api = installUnverifiedAccount();
  await renderApp();
  await pressButton('I’ve verified');
  api.setRoute('GET /me', () => Promise.reject(new Error('Connection refused')));

  await pressButton('I’ve verified');

  expect(screen.getByText('The server could not be reached')).toBeOnTheScreen();
  expect(screen.queryByText('Not verified yet')).toBeNull();
});

test('checking after the link was opened leads a member to the orders', async () => {
  const api = installUnverifiedAccount();
  await renderApp();
  api.data.user = buildUser();

  await pressButton('I’ve verified');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('returning to the foreground checks without a tap', async () => {
  const api = installUnverifiedAccount();
  await renderApp();
  await changeAppState('background');
  api.data.user = buildUser();

  await changeAppState('active');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('a start during the cooldown disables Resend and shows the remaining time', async () => {
  installUnverifiedAccount({ verificationResendAt: getInstantInMinutes(0.5) });

  await renderApp();

  expect(getResendButton()).toBeDisabled();
  expect(screen.getByRole('timer')).toHaveAccessibleName('You can resend in 0:30');
});

test('Resend is enabled when the cooldown ends', async () => {
  installUnverifiedAccount({ verificationResendAt: getInstantInMinutes(0.5) });
  await renderApp();

  await advanceTime(MINUTE_MS / 2);

  expect(getResendButton()).toBeEnabled();
});

test('resending confirms and starts the next cooldown', async () => {
  const api = installUnverifiedAccount();
  api.setRoute(RESEND_ROUTE, () => {
    api.data.user = { ...api.data.user, verificationResendAt: getInstantInMinutes(1) };
  });
  await renderApp();

  await pressButton('Resend e-mail');

  expect(screen.getByText('We sent you a new link')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('You can resend in 1:00');
});

test('a 429 starts the countdown at its retry time', async () => {
  installUnverifiedAccount().setRoute(RESEND_ROUTE, () =>
    buildErrorResponse(429, { code: 'too_many_requests', retryAt: getInstantInMinutes(0.75) }),
  );
  await renderApp();

  await pressButton('Resend e-mail');

  expect(screen.getByRole('timer')).toHaveAccessibleName('You can resend in 0:45');
});

test('signing out after a mistyped address returns to Welcome', async () => {
  installUnverifiedAccount();
  const device = await renderApp();

  await pressButton('Sign out');

  expect(screen.getByText('Every pickup order, in hand')).toBeOnTheScreen();
  expect(device.state.token).toBeNull();
});
