import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/src/lib/duration';
import { buildOrder, buildToken } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressSheetButton } from '@/src/testing/user-actions';

async function signOut(): Promise<void> {
  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Sign out');
  await advanceTime(2000);
}

test('every request carries the token and the language', async () => {
  const api = installFakeRestaurant();
  const token = buildToken();

  await renderApp({ token, language: 'ar' });

  const headers = api.getRequests('GET /workspaces')[0]?.headers;
  expect([headers?.get('Authorization'), headers?.get('Accept-Language')]).toEqual([`Bearer ${token}`, 'ar']);
});

test('a 401 signs out and explains why', async () => {
  installFakeRestaurant().setRoute('GET /orders', () => buildErrorResponse(401, { code: 'not_authenticated' }));

  const device = await renderApp();

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  expect(device.state.token).toBeNull();
});

test('a server error does not sign out', async () => {
  installFakeRestaurant().setRoute('GET /me', () => buildErrorResponse(503, { code: 'unavailable' }));

  const device = await renderApp();

  expect(device.state.token).not.toBeNull();
});

test('signing out revokes the session and returns to Welcome', async () => {
  const api = installFakeRestaurant();
  api.setRoute('POST /auth/logout', () => undefined);
  await renderApp({ path: '/settings' });

  await signOut();

  expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
  expect(screen.getByText('Every pickup order, in hand')).toBeOnTheScreen();
});

test('signing out deletes the cached orders even when the server is unreachable', async () => {
  installFakeRestaurant({ orders: [buildOrder()] }).setRoute('POST /auth/logout', () => Promise.reject(new Error()));
  await renderApp({ path: '/settings' });
  await advanceTime(2000);

  await signOut();

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Maryam');
});

test('a token older than a day is renewed', async () => {
  const renewedToken = buildToken();
  installFakeRestaurant().setRoute('POST /auth/refresh', () => ({ token: renewedToken }));

  const device = await renderApp({ token: buildToken(Date.now() - 2 * DAY_MS) });

  expect(device.state.token).toBe(renewedToken);
});

test('crash reports are identified by the user id', async () => {
  installFakeRestaurant();

  const device = await renderApp();

  expect(device.services.crashReporter.setUserId.mock.calls).toEqual([['user-1']]);
});

test("the account's language follows the app's", async () => {
  const { data } = installFakeRestaurant();

  await renderApp({ language: 'ar' });

  expect(data.user.locale).toBe('ar');
});

test('an unknown link offers the way to the orders', async () => {
  installFakeRestaurant();
  await renderApp({ path: '/unknown' });

  await pressButton('Go to orders');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('a render error is reported and offers Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  installFakeRestaurant({ orders: [buildOrder({ pickupAt: 'not an instant' })] });

  const device = await renderApp();

  expect(device.services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
