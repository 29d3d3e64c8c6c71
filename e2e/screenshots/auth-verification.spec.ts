import { expect } from '@playwright/test';

import type { User } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import { waitForMail, waitForMailLink } from '../fixtures/mailbox';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getRunSettings } from '../harness/run-settings';
import { VIEWPORTS } from '../harness/viewports';
import { followDeepLink, registerAccount } from '../steps/auth';

describeInEachLanguage(() => {
  test('verify', async ({ app, capture, context }) => {
    const account = await registerAccount(app);
    await app.open({ account });
    await expect(app.getText(app.t('auth.verify.title'))).toBeVisible();
    await capture('auth-verify');

    await app.getButton(app.t('auth.verify.check')).click();
    await expect(app.getText(app.t('auth.verify.notVerified.title'))).toBeVisible();
    await capture('auth-verify-not-verified');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await capture('auth-verify-small-phone');
    await app.page.setViewportSize(VIEWPORTS.phone);

    await app.page.route('**/me', (route) => route.abort());
    await app.getButton(app.t('auth.verify.check')).click();
    await expect(app.getText(app.t('auth.verify.checkFailed'))).toBeVisible();
    await capture('auth-verify-check-failed');

    // The server's cooldown takes a minute to end, so the page is given an account that is past it.
    const user = await callApi<User>('GET', '/me', account);
    await app.page.route('**/me', (route) => route.fulfill({ json: { ...user, verificationResendAt: null } }));
    await app.page.reload();
    await expect(app.getButton(app.t('auth.verify.resend'))).toBeEnabled();
    await capture('auth-verify-resend-ready');

    await context.setOffline(true);
    await capture('auth-verify-offline');
  });

  test('verification link', async ({ app, capture }) => {
    const account = await registerAccount(app);
    await app.open({ account, path: '/verify-email?code=expired' });
    await expect(app.getText(app.t('auth.expiredLink.title'))).toBeVisible();
    await capture('auth-verify-link-expired');

    await followDeepLink(app, await waitForMailLink(account.email, '/verify-email'));
    await expect(app.getText(app.t('auth.verifyLink.verified.title'))).toBeVisible();
    await capture('auth-verify-link-verified');

    await app.page.reload();
    await expect(app.getText(app.t('auth.verifyLink.alreadyVerified.title'))).toBeVisible();
    await capture('auth-verify-link-already-verified');
  });

  test('verification link without a session', async ({ app, capture }) => {
    await app.open({ path: '/verify-email?code=expired' });
    await expect(app.getText(app.t('auth.expiredLink.title'))).toBeVisible();
    await capture('auth-verify-link-expired-signed-out');

    await app.page.route('**/auth/verify/confirm', (route) => route.abort());
    await app.page.reload();
    await expect(app.getText(app.t('auth.verifyLink.failed'))).toBeVisible();
    await capture('auth-verify-link-failed');

    await app.page.route('**/auth/verify/confirm', () => undefined);
    await app.getButton(app.t('common.retry')).click();
    await capture('auth-verify-link-pending');
  });

  test('verification mail and page', async ({ app, capture }) => {
    const { email } = await registerAccount(app);
    await app.page.setContent((await waitForMail(email)).html);
    await capture('mail-verification');

    await app.page.goto((await waitForMailLink(email, '/verify-email')).href);
    await capture('page-verify-email');

    await app.page.getByRole('button').click();
    await capture('page-verify-email-done');

    await app.page.goto(`${getRunSettings().apiUrl}/verify-email?code=expired`);
    await capture('page-verify-email-expired');
  });
});
