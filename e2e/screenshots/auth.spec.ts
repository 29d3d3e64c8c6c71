import { expect } from '@playwright/test';

import { createAccount, revokeSession } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { signIn } from '../steps/auth';

describeInEachLanguage(() => {
  test('welcome', async ({ app, capture }) => {
    await app.open();
    await expect(app.getText(app.t('auth.welcome.title'))).toBeVisible();
    await capture('auth-welcome');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await capture('auth-welcome-small-phone');

    await app.page.setViewportSize(VIEWPORTS.tablet);
    await capture('auth-welcome-tablet');
  });

  test('sign in', async ({ app, capture, context }) => {
    await app.open({ path: '/sign-in' });
    await expect(app.getButton(app.t('auth.signIn'))).toBeVisible();
    await capture('auth-sign-in');

    await signIn(app, 'maria', '');
    await expect(app.getText(app.t('auth.emailInvalid'))).toBeVisible();
    await capture('auth-sign-in-field-errors');

    const refusal = app.page.waitForResponse('**/auth/login');
    await signIn(app, 'maria@example.com', 'wrong-password');
    await refusal;
    await capture('auth-sign-in-wrong-credentials');

    await context.setOffline(true);
    await capture('auth-sign-in-offline');
  });

  test('session expired', async ({ app, capture }) => {
    const account = await createAccount();
    await revokeSession(account);
    await app.open({ account });
    await expect(app.getText(app.t('auth.sessionExpired.title'))).toBeVisible();
    await capture('auth-session-expired');
  });

  test('no workspace', async ({ app, capture }) => {
    await app.open({ account: await createAccount() });
    await expect(app.getText(app.t('auth.noWorkspace.title'))).toBeVisible();
    await capture('auth-no-workspace');
  });
});
