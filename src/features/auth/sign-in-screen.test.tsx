import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrder, buildToken, buildUser, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const TOKEN = buildToken();

function installSignInApi(...options: Parameters<typeof installFakeRestaurant>) {
  const api = installFakeRestaurant(...options);
  api.setRoute('POST /auth/login', () => ({ token: TOKEN, user: api.data.user }));
  return api;
}

async function fillCredentials(email = 'noora@example.com'): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', 'correct horse');
}

test('signing in opens the orders and stores the token', async () => {
  installSignInApi();
  const device = await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials();

  await pressButton('Sign in');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(device.state.token).toBe(TOKEN);
});

test('wrong credentials show an inline error and keep the address', async () => {
  installSignInApi().setRoute('POST /auth/login', () =>
    buildErrorResponse(400, { code: 'invalid_credentials', message: 'Wrong e-mail or password' }),
  );
  await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials();

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/Wrong e-mail or password/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noora@example.com');
});

test('an unverified account goes to Verify', async () => {
  installSignInApi({ user: buildUser({ emailVerified: false }) });
  await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials();

  await pressButton('Sign in');

  expect(screen.getByText('Verify your e-mail')).toBeOnTheScreen();
});

test('too many attempts say how long to wait', async () => {
  installSignInApi().setRoute('POST /auth/login', () =>
    buildErrorResponse(429, { code: 'too_many_requests', retryAt: getInstantInMinutes(15) }),
  );
  await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials();

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts.*15 min/);
});

test('Sign in links to Register', async () => {
  installSignInApi();
  await renderApp({ token: null, path: '/sign-in' });

  await pressButton('Register');

  expect(screen.getByText('Create your account')).toBeOnTheScreen();
});

test('a malformed address is refused before any request', async () => {
  const api = installSignInApi();
  await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials('noora');

  await pressButton('Sign in');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

test('a double tap sends one request', async () => {
  const api = installSignInApi();
  api.setRoute('POST /auth/login', neverRespond);
  await renderApp({ token: null, path: '/sign-in' });
  await fillCredentials();
  const signInButton = screen.getByRole('button', { name: 'Sign in' });

  fireEvent.press(signInButton);
  fireEvent.press(signInButton);
  await advanceTime();

  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});

test('signing in is disabled while offline', async () => {
  installSignInApi();

  await renderApp({ token: null, path: '/sign-in', isOnline: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a link that was opened before sign-in is followed afterwards', async () => {
  const order = buildOrder();
  installSignInApi({ orders: [order] });
  await renderApp({ token: null, path: `/orders/${order.id}` });
  await pressButton('Sign in');
  await fillCredentials();

  await pressButton('Sign in');

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

test('the language button on Welcome applies right-to-left', async () => {
  installSignInApi();
  const device = await renderApp({ token: null });

  await pressButton('Switch language to العربية');

  expect(device.services.layoutDirection.applyDirection).toHaveBeenLastCalledWith(true);
});
