import { expect } from '@playwright/test';

import { createRestaurant } from '../fixtures/restaurant';
import { test } from '../fixtures/test';
import { getConfirmPickupButton, scanOrder } from '../steps/scan';

test('two customers in a row need one scan and one confirmation each', async ({ app, restaurant }) => {
  const orders = [await restaurant.placeReadyOrder(), await restaurant.placeReadyOrder()];
  await app.open({ account: restaurant.staff, path: '/scan' });

  for (const order of orders) {
    await scanOrder(app, order, order.code);
    await getConfirmPickupButton(app).click();
    await expect(app.page.getByRole('alert').filter({ hasText: 'Picked up' })).toContainText(order.code);
  }

  for (const { id } of orders) expect((await restaurant.getOrder(id)).status).toBe('picked_up');
});

test('a wrong token leaves the order ready', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: '/scan' });
  await scanOrder(app, { ...order, pickupToken: 'wrong-token' }, order.code);

  await getConfirmPickupButton(app).click();

  await expect(app.getText(app.t('pickup.mismatch'))).toBeVisible();
  expect((await restaurant.getOrder(order.id)).status).toBe('ready');
});

test('an order at a branch that the user is not assigned to says so', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder({ branchId: restaurant.branches[1].id });
  await app.open({ account: restaurant.staff, path: '/scan' });

  await app.scanQrCode(order);

  await expect(app.getText(app.t('pickup.scanFirst.otherBranch.title'))).toBeVisible();
});

test("another restaurant's order says so", async ({ app, restaurant }) => {
  const order = await (await createRestaurant()).placeReadyOrder();
  await app.open({ account: restaurant.staff, path: '/scan' });

  await app.scanQrCode(order);

  await expect(app.getText(app.t('pickup.scanFirst.otherRestaurant.title'))).toBeVisible();
});
