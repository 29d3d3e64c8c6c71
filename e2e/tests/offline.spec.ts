import { expect } from '@playwright/test';

import { test } from '../fixtures/test';
import { getAcceptButton, getOfflineBar, getOrderCard, waitForCachedOrder, waitForLiveStream } from '../steps/orders';
import { getPinInput, getVerifyPath } from '../steps/pickup';

test('losing the network keeps the list and disables status writes', async ({ app, restaurant, context }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await expect(getAcceptButton(app, order)).toBeEnabled();

  await context.setOffline(true);

  await expect(getOfflineBar(app)).toBeVisible();
  await expect(getAcceptButton(app, order)).toBeDisabled();
});

test('losing the network disables verification', async ({ app, restaurant, context }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
  await expect(getPinInput(app)).toBeEditable();

  await context.setOffline(true);

  await expect(getPinInput(app)).not.toBeEditable();
  await expect(app.getButton(app.t('pickup.scan'))).toBeDisabled();
});

test('regaining the network removes the bar', async ({ app, restaurant, context }) => {
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);
  await context.setOffline(true);
  await expect(getOfflineBar(app)).toBeVisible();

  await context.setOffline(false);

  await expect(getOfflineBar(app)).toBeHidden();
});

test('a cold start with an unreachable API shows the cached orders', async ({ app, restaurant, apiProxy }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForCachedOrder(app, order);
  apiProxy.disconnect();

  await app.page.reload();

  await expect(getOfflineBar(app)).toBeVisible();
  await expect(getOrderCard(app, order)).toBeVisible();
});

test('a cached order opens after a cold start with an unreachable API', async ({ app, restaurant, apiProxy }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForCachedOrder(app, order);
  apiProxy.disconnect();
  await app.page.reload();

  await getOrderCard(app, order).click();

  await expect(app.getText(app.t('orders.detail.pickupTime'))).toBeVisible();
  await expect(app.getText('Chicken shawarma')).toBeVisible();
});

test('a cold start with an unreachable API and no cache says so', async ({ app, restaurant, apiProxy }) => {
  apiProxy.disconnect();

  await app.open({ account: restaurant.staff });

  await expect(app.getText(app.t('common.noCache.title'))).toBeVisible();
});
