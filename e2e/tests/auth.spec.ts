import { expect } from '@playwright/test';

import logins from '@/dev/logins.json';
import { runServerCommand, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';

import { sendRequest } from '../fixtures/api-requests';
import { revokeSession } from '../fixtures/restaurant';
import { test } from '../fixtures/test';
import { getRunSettings } from '../harness/run-settings';
import { signIn, signOut } from '../steps/auth';
import { waitForCachedOrder, waitForLiveStream } from '../steps/orders';

test('the right password leads from Welcome to Orders', async ({ app, restaurant }) => {
  await app.open();
  await app.getButton(app.t('auth.signIn')).click();

  await signIn(app, restaurant.staff.email, logins.password);

  await expect(app.getText('No orders yet')).toBeVisible();
});

test('a wrong password shows an inline error and keeps the e-mail address', async ({ app, restaurant }) => {
  await app.open({ path: '/sign-in' });

  await signIn(app, restaurant.staff.email, 'wrong-password');

  await expect(app.page.getByRole('alert')).toContainText(/password/i);
  await expect(app.page.getByLabel(app.t('auth.email'))).toHaveValue(restaurant.staff.email);
});

test('a link to an order opens it after sign-in', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ path: `/orders/${order.id}` });
  await app.getButton(app.t('auth.signIn')).click();

  await signIn(app, restaurant.staff.email, logins.password);

  await expect(app.getText(app.t('orders.detail.timeline'))).toBeVisible();
  await expect(app.page).toHaveURL(({ pathname }) => pathname === `/orders/${order.id}`);
});

test('a 401 signs the user out and says why', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);

  await revokeSession(restaurant.staff);

  await expect(app.getText(app.t('auth.sessionExpired.detail'))).toBeVisible();
});

test('signing out revokes the session', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff, path: '/settings' });

  await signOut(app);

  await expect.poll(async () => (await sendRequest('GET', '/me', restaurant.staff)).status).toBe(401);
});

test('signing out deletes the cached orders', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForCachedOrder(app, order);
  await app.getTab(app.t('common.tabs.settings')).click();

  await signOut(app);

  await expect.poll(() => app.readStorage()).not.toContain(order.id);
});

test('a test login opens the seeded demo restaurant', async ({ app }) => {
  const env = { ...SERVER_ENVIRONMENT, ...getRunSettings().serverVariables };
  runServerCommand('python', ['manage.py', 'seed_demo'], env);
  await app.open({ path: '/sign-in' });

  await signIn(app, 'staff@example.com', logins.password);

  await expect(app.getText('Hamad')).toBeVisible();
});
