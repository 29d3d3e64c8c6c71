import { expect } from '@playwright/test';

import { test } from '../fixtures/test';
import { getRunSettings } from '../harness/run-settings';
import { getOfflineBar, getOrderCard, ORDER_LIST_ROUTE, waitForLiveStream } from '../steps/orders';

test('an order from the simulator appears without a refresh', async ({ app, restaurant, context }) => {
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);
  await expect(app.getText('No orders yet')).toBeVisible();
  // List requests get no answer from here on, so only the stream can deliver the order.
  await app.page.route(ORDER_LIST_ROUTE, () => {});
  const simulator = await context.newPage();
  await simulator.goto(`${getRunSettings().apiUrl}/simulator`);

  await simulator.getByLabel('Branch').selectOption(restaurant.branches[0].id);
  await simulator.getByRole('button', { name: 'Choose Chicken shawarma' }).click();
  await simulator.getByRole('button', { name: 'Add to order' }).click();
  await simulator.getByLabel('First name').fill('Dana');
  await simulator.getByRole('button', { name: 'Place order' }).click();

  await expect(app.page.getByRole('link').filter({ hasText: 'Dana' })).toContainText('19.99 QAR');
});

test('an order that another device accepts leaves New', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);
  await expect(getOrderCard(app, order)).toBeVisible();

  await restaurant.setOrderStatus(order.id, 'accepted');

  await expect(app.getText('No orders yet')).toBeVisible();
});

test('orders that arrive during an outage appear once each after it', async ({ app, restaurant, apiProxy }) => {
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);
  apiProxy.disconnect();
  await expect(getOfflineBar(app)).toBeVisible();
  const firstOrder = await restaurant.placeOrder();
  const secondOrder = await restaurant.placeOrder();

  apiProxy.reconnect();

  await waitForLiveStream(app);
  await expect(getOrderCard(app, firstOrder)).toHaveCount(1);
  await expect(getOrderCard(app, secondOrder)).toHaveCount(1);
});
