import { expect } from '@playwright/test';

import { MINUTE_MS } from '@/src/lib/duration';

import { test } from '../fixtures/test';
import { chooseDelay, confirmDelay } from '../steps/delay';

test('the marketplace sees a later ready time and the same pickup time', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await restaurant.setOrderStatus(order.id, 'accepted');
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
  await chooseDelay(app, 10);

  await confirmDelay(app, 10);

  await expect(app.getText(/^New ready time for/)).toBeVisible();
  const delayedOrder = await restaurant.findOrder('accepted', order.customerFirstName);
  expect(Date.parse(delayedOrder.estimatedReadyAt) - Date.parse(order.estimatedReadyAt)).toBe(10 * MINUTE_MS);
  expect(delayedOrder.pickupAt).toBe(order.pickupAt);
});

test('a delay of an order that changed meanwhile is refused', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await restaurant.setOrderStatus(order.id, 'accepted');
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
  await chooseDelay(app, 5);
  await app.page.route('**/orders/*/delay', async (route) => {
    await restaurant.setOrderStatus(order.id, 'preparing');
    await route.continue();
  });

  await confirmDelay(app, 5);

  await expect(app.getText('Order already changed').first()).toBeVisible();
  expect((await restaurant.getOrder(order.id)).estimatedReadyAt).toBe(order.estimatedReadyAt);
});
