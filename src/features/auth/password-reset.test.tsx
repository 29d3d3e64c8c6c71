import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildToken } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const RESET_ROUTE = 'POST /auth/reset';
const LINK_PATH = '/reset-password?code=code-1';

function installResetApi() {
  const api = installFakeRestaurant();
  api.setRoute('POST /auth/forgot', () => new Response(null, { status: 202 }));
  api.setRoute(RESET_ROUTE, () => undefined);
  api.setRoute('POST /auth/logout', () => buildErrorResponse(401, { code: 'not_authenticated' }));
  api.setRoute('POST /auth/login', () => ({ token: buildToken(), user: api.data.user }));
  return api;
}

async function openLinkInRunningApp(path = LINK_PATH): Promise<void> {
  act(() => router.navigate(path));
  await advanceTime();
}

async function submitNewPassword(password = 'battery staple'): Promise<void> {
  await fillField('New password', password);
  await pressButton('Change password');
}

test('Forgot password starts with the address typed on Sign in', async () => {
  installResetApi();
  await renderApp({ token: null, path: '/sign-in' });
  await fillField('E-mail', 'noora+qa@example.com');

  await pressButton('Forgot password?');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noora+qa@example.com');
});

test('requesting a link replaces the form with a confirmation', async () => {
  installResetApi();
  await renderApp({ token: null, path: '/forgot-password' });
  await fillField('E-mail', 'noora@example.com');

  await pressButton('Send reset link');

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('a reset sends the code of the link and opens Sign in with a success message', async () => {
  const api = installResetApi();
  await renderApp({ token: null, path: LINK_PATH });

  await submitNewPassword();

  expect(api.getRequests(RESET_ROUTE)[0]?.body).toEqual({ code: 'code-1', password: 'battery staple' });
  expect(screen.getByRole('alert')).toHaveTextContent(/Password changed/);
});

test('a reset ends the session on this device', async () => {
  installResetApi();
  const device = await renderApp();
  await openLinkInRunningApp();

  await submitNewPassword();

  expect(device.state.token).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Password changed/);
});

test('signing in after a reset opens the orders, not the used link', async () => {
  installResetApi();
  await renderApp();
  await openLinkInRunningApp();
  await submitNewPassword();
  await fillField('E-mail', 'noora@example.com');
  await fillField('Password', 'battery staple');

  await pressButton('Sign in');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('a short password does not use up the link', async () => {
  const api = installResetApi();
  await renderApp({ token: null, path: LINK_PATH });

  await submitNewPassword('short');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
  expect(api.getRequests(RESET_ROUTE)).toEqual([]);
});

describe('with an expired link', () => {
  beforeEach(async () => {
    installResetApi().setRoute(RESET_ROUTE, () => buildErrorResponse(400, { code: 'invalid_code' }));
    await renderApp({ path: LINK_PATH });
    await submitNewPassword();
  });

  test('a signed-in user can request a new one', async () => {
    await pressButton('Get a new link');

    expect(screen.getByRole('button', { name: 'Send reset link' })).toBeOnTheScreen();
  });

  test('opening a newer link shows the form again', async () => {
    await openLinkInRunningApp('/reset-password?code=code-2');

    expect(screen.getByLabelText('New password')).toBeOnTheScreen();
  });
});
