import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import logins from '@/dev/logins.json';
import type { Session } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import { waitForMailLink } from '../fixtures/mailbox';
import type { Account } from '../fixtures/restaurant';
import { getRunSettings } from '../harness/run-settings';

export function createEmailAddress(): string {
  return `noora.${randomUUID().slice(0, 8)}@example.com`;
}

/** Ignores the screens below the current one, which stay mounted. */
export function fillField(app: App, label: string, value: string): Promise<void> {
  return app.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

export async function signIn(app: App, email: string, password: string): Promise<void> {
  await fillField(app, app.t('auth.email'), email);
  await fillField(app, app.t('auth.password'), password);
  await app.getButton(app.t('auth.signIn')).click();
}

export async function signOut(app: App): Promise<void> {
  await app.getButton(app.t('settings.signOut')).click();
  await app.getDialogButton(app.t('settings.signOut')).click();
}

export async function submitRegistration(app: App, email: string): Promise<void> {
  await fillField(app, app.t('auth.name'), 'Noora Saleh');
  await fillField(app, app.t('auth.email'), email);
  await fillField(app, app.t('auth.password'), logins.password);
  await app.getButton(app.t('auth.register.submit')).click();
}

/** Registers through the API in the language of `app`, and leaves the address unverified. */
export async function registerAccount(app: App): Promise<Account> {
  const { token, user } = await callApi<Session>('POST', '/auth/register', {
    headers: { 'Accept-Language': app.language },
    body: { displayName: 'Noora Saleh', email: createEmailAddress(), password: logins.password },
  });
  return { id: user.id, email: user.email, token };
}

/** Resolves to the link in the mail that a reset request for `email` sends. */
export async function requestResetLink(email: string): Promise<URL> {
  await callApi('POST', '/auth/forgot', { body: { email } });
  return waitForMailLink(email, '/reset-password');
}

export async function submitNewPassword(app: App, password: string): Promise<void> {
  await fillField(app, app.t('auth.reset.password'), password);
  await app.getButton(app.t('auth.reset.submit')).click();
}

/** Opens a mail link's page on the server, and follows its deep link in the preview with the stored data intact. */
export async function followDeepLink(app: App, mailLink: URL): Promise<void> {
  await app.page.goto(mailLink.href);
  const anchor = app.page.locator('a[href^="tafaddal-partner://"]').first();
  await expect(anchor).toBeVisible();
  const deepLink = new URL(String(await anchor.getAttribute('href')));
  await app.page.goto(`${getRunSettings().appUrl}/${deepLink.host}${deepLink.search}`);
}
