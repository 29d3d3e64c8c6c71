import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getAlarmBanner } from '../steps/alarm';

test.use({ restaurantOptions: { content: 'minimal' } });

describeInEachLanguage(() => {
  test('on Orders', async ({ app, restaurant, capture }) => {
    await restaurant.placeOrder();
    await app.open({ account: restaurant.owner });
    await expect(app.getText(app.t('alarm.ringing'))).toBeVisible();
    await capture('alarm-ringing');
    await app.getButton(app.t('alarm.muteForMinute')).click();
    await capture('alarm-muted');
    await app.getTab(app.t('common.tabs.settings')).click();
    await app.page.getByRole('switch', { name: app.t('settings.notifications.title') }).click();
    await capture('alarm-banner-sound-off');
    await app.getTab(app.t('common.tabs.orders')).click();
    await capture('alarm-sound-off');
  });

  test('on an account screen', async ({ app, restaurant, capture }) => {
    const order = await restaurant.placeOrder();
    await app.open({ account: restaurant.staff, path: '/settings' });
    await expect(getAlarmBanner(app, order)).toBeVisible();
    await app.page.getByRole('button', { name: app.t('settings.deletion.title') }).click();
    await capture('alarm-banner-account');
  });

  test('banner', async ({ app, restaurant, capture }) => {
    const order = await restaurant.placeOrder();
    await app.open({ account: restaurant.owner, path: '/menu' });
    await expect(getAlarmBanner(app, order)).toBeVisible();
    await capture('alarm-banner');
    await app.getButton(app.t('alarm.muteForMinute')).click();
    await getAlarmBanner(app, order).click();
    await capture('alarm-banner-on-order');
  });
});
