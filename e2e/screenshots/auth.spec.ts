import { expect } from '@playwright/test';

import { sendRequest } from '../fixtures/api-requests';
import { createAccount, revokeSession } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { createEmailAddress, signIn, submitRegistration } from '../steps/auth';

describeInEachLanguage(() => {
  test('welcome', async ({ app, capture }) => {
    await app.open();
    await expect(app.getText(app.t('auth.welcome.title'))).toBeVisible();
    await capture('auth-welcome');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await capture('auth-welcome-small-phone');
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

  test('too many attempts', async ({ app, capture }) => {
    const email = createEmailAddress();
    const body = { email, password: 'wrong-password' };
    await expect
      .poll(async () => (await sendRequest('POST', '/auth/login', { body })).status, { intervals: [0] })
      .toBe(429);
    await app.open({ path: '/sign-in' });
    await signIn(app, email, body.password);
    await expect(app.getText(app.t('auth.tooManyAttempts.title'))).toBeVisible();
    await capture('auth-sign-in-too-many-attempts');
  });

  test('register', async ({ app, capture }) => {
    await app.open({ path: '/register' });
    await expect(app.getText(app.t('auth.register.title'))).toBeVisible();
    await capture('auth-register');

    await app.getButton(app.t('auth.register.submit')).click();
    await capture('auth-register-field-errors');

    const refusal = app.page.waitForResponse('**/auth/register');
    await submitRegistration(app, (await createAccount()).email);
    await refusal;
    await capture('auth-register-address-taken');
  });
});
