import { expect } from '@playwright/test';

import type { User } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import { waitForMailLink } from '../fixtures/mailbox';
import { test } from '../fixtures/test';
import { createEmailAddress, followDeepLink, registerAccount, submitRegistration } from '../steps/auth';

test('acceptance check 1: a new account sees Verify, and "Not verified yet" before the link is opened', async ({
  app,
}) => {
  const email = createEmailAddress();
  await app.open();
  await app.getButton('Register').click();
  await submitRegistration(app, email);
  await expect(app.getText('Verify your e-mail')).toBeVisible();
  await expect(app.getText(email)).toBeVisible();
  await waitForMailLink(email, '/verify-email');

  await app.getButton('I’ve verified').click();

  await expect(app.getText('Not verified yet')).toBeVisible();
});

test('a taken address is refused beside its field', async ({ app }) => {
  const { email } = await registerAccount(app);
  await app.open({ path: '/register' });

  await submitRegistration(app, email.toUpperCase());

  await expect(app.page.getByRole('alert')).toContainText(/already/i);
});

test('the resend cooldown survives a restart', async ({ app }) => {
  await app.open({ account: await registerAccount(app) });
  await expect(app.page.getByRole('timer')).toBeVisible();

  await app.page.reload();

  await expect(app.getButton(app.t('auth.verify.resend'))).toBeDisabled();
});

test('verifying on the server’s page leads the app to Create workspace', async ({ app, context }) => {
  const account = await registerAccount(app);
  await app.open({ account });
  // The screen reloads the account when it opens, which must precede the verification for the tap to be needed.
  await app.getButton(app.t('auth.verify.check')).click();
  await expect(app.getText(app.t('auth.verify.notVerified.title'))).toBeVisible();
  const link = await waitForMailLink(account.email, '/verify-email');
  const browserPage = await context.newPage();
  await browserPage.goto(link.href);
  await browserPage.getByRole('button').click();
  await expect(browserPage.getByRole('button')).toBeHidden();

  await app.getButton(app.t('auth.verify.check')).click();

  await expect(app.page).toHaveURL(/\/create-workspace$/);
});

test('verifying through the deep link leads to Create workspace', async ({ app }) => {
  const account = await registerAccount(app);
  await app.open({ account });
  await followDeepLink(app, await waitForMailLink(account.email, '/verify-email'));
  await expect(app.getText(app.t('auth.verifyLink.verified.title'))).toBeVisible();

  await app.getButton(app.t('auth.continue')).click();

  await expect(app.page).toHaveURL(/\/create-workspace$/);
});

test('the deep link verifies the account on a device without a session', async ({ app }) => {
  const account = await registerAccount(app);
  await app.open();

  await followDeepLink(app, await waitForMailLink(account.email, '/verify-email'));

  await expect(app.getButton(app.t('auth.goToSignIn'))).toBeVisible();
  expect(await callApi<User>('GET', '/me', account)).toMatchObject({ emailVerified: true });
});
