import { expect } from '@playwright/test';

import { i18n } from '@/src/i18n/i18n';
import { getOtherLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from '@/src/lib/language';

import { sendRequest } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import { test } from '../fixtures/test';

const DIRECTIONS = { en: 'ltr', ar: 'rtl' };

async function expectSignedInSettings(app: App, language: Language): Promise<void> {
  await expect(app.getButton(i18n.t('settings.profile.edit', { lng: language }))).toBeVisible();
  await expect(app.page.locator('html')).toHaveAttribute('dir', DIRECTIONS[language]);
}

for (const deviceLanguage of LANGUAGES) {
  test.describe(`on a device set to ${deviceLanguage}`, () => {
    test.use({ language: deviceLanguage });

    test('the direction follows the chosen language across a restart, with one reload per switch', async ({
      app,
      restaurant,
    }) => {
      const otherLanguage = getOtherLanguage(deviceLanguage);
      await app.open({ account: restaurant.staff, path: '/settings' });
      let loadCount = 0;
      app.page.on('load', () => (loadCount += 1));

      await app.getText(LANGUAGE_NAMES[otherLanguage]).click();
      await expectSignedInSettings(app, otherLanguage);
      await app.page.reload();
      await expectSignedInSettings(app, otherLanguage);
      await app.getText(LANGUAGE_NAMES[deviceLanguage]).click();
      await expectSignedInSettings(app, deviceLanguage);

      // Two switches and one restart.
      await expect.poll(() => loadCount).toBe(3);
    });
  });
}

test('an owner transfers the restaurant and then deletes the account', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/settings' });
  await app.getText(app.t('settings.deletion.title')).click();
  await app.getText(restaurant.manager.email).click();
  await app.getButton(app.t('settings.ownership.transferTitle')).click();
  await app.getDialogButton(app.t('settings.ownership.transfer')).click();

  await app.getButton(app.t('settings.deletion.action')).click();
  await app.getDialogButton(app.t('settings.deletion.confirm')).click();

  await expect(app.getText(app.t('auth.welcome.title'))).toBeVisible();
  expect((await sendRequest('GET', '/me', { token: restaurant.owner.token })).status).toBe(401);
});

test('closing the only restaurant leads to Create workspace', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/ownership' });

  await app.getButton(app.t('settings.ownership.close')).click();
  await app.getDialogButton(app.t('settings.ownership.close')).click();

  await expect(app.page).toHaveURL(/create-workspace$/);
});
