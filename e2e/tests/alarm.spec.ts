import { expect } from '@playwright/test';

import { App } from '../fixtures/app';
import { test } from '../fixtures/test';
import { expectAlarmSound, getAlarmBanner } from '../steps/alarm';
import { getAcceptButton, getOrderCard, waitForLiveStream } from '../steps/orders';

test('accepting on one phone stops the alarm on both', async ({ app, restaurant, browser, apiProxy }) => {
  const secondContext = await browser.newContext();
  const secondApp = new App(await secondContext.newPage(), 'en', apiProxy.url);
  await app.open({ account: restaurant.staff });
  await secondApp.open({ account: restaurant.manager });
  const order = await restaurant.placeOrder();
  for (const device of [app, secondApp]) {
    await expect(getOrderCard(device, order)).toBeVisible();
    await expectAlarmSound(device, 'playing');
  }

  await getAcceptButton(secondApp, order).click();

  await expectAlarmSound(app, 'stopped');
  await expectAlarmSound(secondApp, 'stopped');
  await secondContext.close();
});

test('the banner on another tab opens the order', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff, path: '/settings' });
  const order = await restaurant.placeOrder();

  await getAlarmBanner(app, order).click();

  await expect(app.page.getByRole('heading', { name: order.code })).toBeVisible();
});

test('the banner is above the header of the screen', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();

  await app.open({ account: restaurant.staff, path: '/profile' });

  const bannerBox = (await getAlarmBanner(app, order).boundingBox())!;
  const backButtonBox = (await app.getButton('Back').boundingBox())!;
  expect(backButtonBox.y).toBeGreaterThanOrEqual(bannerBox.y + bannerBox.height);
});

test('an offline phone can mute a cached order', async ({ app, restaurant, context }) => {
  await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await expectAlarmSound(app, 'playing');
  await context.setOffline(true);

  await app.getButton('Mute for a minute').click();

  await expectAlarmSound(app, 'stopped');
});

test('an open branch keeps the screen awake', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);

  await expect(app.page.locator('html')).toHaveAttribute('data-wake-lock', 'held');
});
