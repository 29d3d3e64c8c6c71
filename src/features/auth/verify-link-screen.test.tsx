import { screen } from '@testing-library/react-native';

import { buildUser } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const ROUTE = 'POST /auth/verify/confirm';
const LINK_PATH = '/verify-email?code=code-1';

function installValidCode() {
  const api = installFakeRestaurant({ user: buildUser({ emailVerified: false }) });
  api.setRoute(ROUTE, () => void (api.data.user = buildUser()));
  return api;
}

function installInvalidCode({ emailVerified }: { emailVerified: boolean }) {
  const api = installFakeRestaurant({ user: buildUser({ emailVerified }) });
  api.setRoute(ROUTE, () => buildErrorResponse(400, { code: 'invalid_code' }));
}

test('the link sends its code once', async () => {
  const api = installValidCode();

  await renderApp({ path: LINK_PATH });

  expect(api.getRequests(ROUTE).map(({ body }) => body)).toEqual([{ code: 'code-1' }]);
});

test('a signed-in member continues to the orders', async () => {
  installValidCode();
  await renderApp({ path: LINK_PATH });

  await pressButton('Continue');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('the link verifies without a session and offers sign-in', async () => {
  installValidCode();

  await renderApp({ token: null, path: LINK_PATH });

  expect(screen.getByText('Your e-mail is verified')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go to sign in' })).toBeOnTheScreen();
});

test('an expired link leads a signed-in user to Resend', async () => {
  installInvalidCode({ emailVerified: false });
  await renderApp({ path: LINK_PATH });

  await pressButton('Get a new link');

  expect(screen.getByRole('button', { name: 'Resend e-mail' })).toBeOnTheScreen();
});

test('a used link tells a verified user that nothing is left to do', async () => {
  installInvalidCode({ emailVerified: true });

  await renderApp({ path: LINK_PATH });

  expect(screen.getByText('Already verified')).toBeOnTheScreen();
});

test.each([LINK_PATH, '/verify-email'])('the invalid link %s shows as expired without a session', async (path) => {
  installInvalidCode({ emailVerified: false });

  await renderApp({ token: null, path });

  expect(screen.getByText('This link has expired')).toBeOnTheScreen();
});

test('Retry verifies after a server error', async () => {
  const api = installValidCode();
  api.setRoute(ROUTE, () => new Response(null, { status: 503 }));
  await renderApp({ token: null, path: LINK_PATH });
  api.setRoute(ROUTE, () => undefined);

  await pressButton('Retry');

  expect(screen.getByText('Your e-mail is verified')).toBeOnTheScreen();
});
