import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';

describeInEachLanguage(() => {
  test('settings', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/settings' });
    await expect(app.getText(restaurant.owner.email)).toBeVisible();
    await capture('settings');

    await app.getButton(app.t('settings.signOut')).click();
    await capture('settings-sign-out-confirmation');
  });
});
