import { expect } from '@playwright/test';

import { callApi, sendRequest } from '../fixtures/api-requests';
import { waitForMailLink } from '../fixtures/mailbox';
import { test } from '../fixtures/test';
import { fillField, followDeepLink, requestResetLink, signIn, submitNewPassword } from '../steps/auth';

const NEW_PASSWORD = 'battery staple';

test('a forgotten password is replaced through the mail’s deep link', async ({ app, restaurant }) => {
  const { email } = restaurant.staff;
  await app.open({ path: '/sign-in' });
  await app.getButton(app.t('auth.forgot.action')).click();
  await expect(app.getText(app.t('auth.forgot.title'))).toBeVisible();
  await fillField(app, app.t('auth.email'), email);
  await app.getButton(app.t('auth.forgot.submit')).click();
  await followDeepLink(app, await waitForMailLink(email, '/reset-password'));
  await submitNewPassword(app, NEW_PASSWORD);
  await expect(app.getText(app.t('auth.reset.done.title'))).toBeVisible();

  await signIn(app, email, NEW_PASSWORD);

  await expect(app.getText('No orders yet')).toBeVisible();
});

test('a reset on a signed-in device ends the session and opens Sign in', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff });
  await followDeepLink(app, await requestResetLink(restaurant.staff.email));

  await submitNewPassword(app, NEW_PASSWORD);

  await expect(app.getText(app.t('auth.reset.done.title'))).toBeVisible();
  expect((await sendRequest('GET', '/me', restaurant.staff)).status).toBe(401);
});

test('a reset on the server’s page signs the app out', async ({ app, context, restaurant }) => {
  await app.open({ account: restaurant.staff });
  await expect(app.getText('No orders yet')).toBeVisible();
  const browserPage = await context.newPage();
  await browserPage.goto((await requestResetLink(restaurant.staff.email)).href);
  await browserPage.locator('input[type="password"]').fill(NEW_PASSWORD);

  await browserPage.getByRole('button').click();

  await expect(app.getText(app.t('auth.sessionExpired.title'))).toBeVisible();
});

test('a used reset link shows as expired', async ({ app, restaurant }) => {
  const link = await requestResetLink(restaurant.staff.email);
  await callApi('POST', '/auth/reset', { body: { code: link.searchParams.get('code'), password: NEW_PASSWORD } });
  await app.open({ path: link.pathname + link.search });

  await submitNewPassword(app, 'another password');

  await expect(app.getText(app.t('auth.expiredLink.title'))).toBeVisible();
});
