import { screen } from '@testing-library/react-native';

import { buildToken, buildUser, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const ROUTE = 'POST /auth/register';

async function openFilledForm() {
  const api = installFakeRestaurant({ user: buildUser({ emailVerified: false }), workspaces: [] });
  api.setRoute(ROUTE, () => ({ token: buildToken(), user: api.data.user }));
  await renderApp({ token: null });
  await pressButton('Register');
  await fillField('Your name', ' Noora Saleh ');
  await fillField('E-mail', 'noora@example.com ');
  await fillField('Password', ' correct horse');
  return api;
}

test('registering leads to Verify with the address', async () => {
  await openFilledForm();

  await pressButton('Create account');

  expect(screen.getByText('Verify your e-mail')).toBeOnTheScreen();
  expect(screen.getByText(/noora@example.com/)).toBeOnTheScreen();
});

test('the name and address are trimmed, and the password is not', async () => {
  const api = await openFilledForm();

  await pressButton('Create account');

  expect(api.getRequests(ROUTE).map(({ body }) => body)).toEqual([
    { displayName: 'Noora Saleh', email: 'noora@example.com', password: ' correct horse' },
  ]);
});

test.each([
  ['Your name', 'Enter your name', '  '],
  ['Your name', 'Use at most 80 characters', 'n'.repeat(81)],
  ['Password', 'Use at least 8 characters', 'p'.repeat(7)],
  ['Password', 'Use at most 128 characters', 'p'.repeat(129)],
])('the field "%s" is refused with "%s" before any request', async (label, expectedError, value) => {
  const api = await openFilledForm();
  await fillField(label, value);

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(api.getRequests(ROUTE)).toEqual([]);
});

test('a taken address shows its error beside the field and keeps the draft', async () => {
  const api = await openFilledForm();
  api.setRoute(ROUTE, () => buildErrorResponse(400, { code: 'invalid', fields: { email: ['Address is taken'] } }));

  await pressButton('Create account');

  expect(screen.getByLabelText('E-mail')).toHaveProp('accessibilityHint', 'Address is taken');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(/correct horse/);
});

test('a rate-limited registration says how long to wait', async () => {
  const api = await openFilledForm();
  api.setRoute(ROUTE, () => buildErrorResponse(429, { code: 'too_many_requests', retryAt: getInstantInMinutes(40) }));

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts.*40 min/);
});

test('going back with a draft asks first', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Discard/ })).toBeOnTheScreen();
});
