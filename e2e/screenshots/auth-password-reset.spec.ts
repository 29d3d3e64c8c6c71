import { expect } from '@playwright/test';

import { waitForMail } from '../fixtures/mailbox';
import { createAccount } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { fillField, registerAccount, requestResetLink, submitNewPassword } from '../steps/auth';

const NEW_PASSWORD = 'battery staple';

describeInEachLanguage(() => {
  test('forgot password', async ({ app, capture }) => {
    await app.open({ path: '/forgot-password' });
    await expect(app.getText(app.t('auth.forgot.title'))).toBeVisible();
    await capture('auth-forgot-password');

    await fillField(app, app.t('auth.email'), 'noora.saleh.al-kuwari.operations@dhow-kitchen-restaurants.example.com');
    await app.getButton(app.t('auth.forgot.submit')).click();
    await expect(app.getText(app.t('auth.forgot.sent.title'))).toBeVisible();
    await capture('auth-forgot-password-sent');
  });

  test('reset password', async ({ app, capture }) => {
    const link = await requestResetLink((await createAccount()).email);
    await app.open({ path: link.pathname + link.search });
    await expect(app.getText(app.t('auth.reset.title'))).toBeVisible();
    await capture('auth-reset-password');

    await submitNewPassword(app, NEW_PASSWORD);
    await expect(app.getText(app.t('auth.reset.done.title'))).toBeVisible();
    await capture('auth-reset-password-done');

    await app.open({ path: link.pathname + link.search });
    await submitNewPassword(app, NEW_PASSWORD);
    await expect(app.getText(app.t('auth.expiredLink.title'))).toBeVisible();
    await capture('auth-reset-password-expired');
  });

  test('reset mail and page', async ({ app, capture }) => {
    const { email } = await registerAccount(app);
    const link = await requestResetLink(email);
    await app.page.setContent((await waitForMail(email, '/reset-password')).html);
    await capture('mail-password-reset');

    await app.page.goto(link.href);
    await capture('page-reset-password');

    await app.page.locator('input[type="password"]').fill(NEW_PASSWORD);
    await app.page.getByRole('button').click();
    await capture('page-reset-password-done');

    await app.page.goto(link.href);
    await capture('page-reset-password-expired');
  });
});
