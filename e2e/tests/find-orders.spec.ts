import { expect } from '@playwright/test';

import { test } from '../fixtures/test';
import { getOrderCard, openBranchPicker, selectSegment } from '../steps/orders';

test('a finished order is found by name', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder({ customerFirstName: 'Khalid' });
  await restaurant.cancelOrder(order.id);
  await restaurant.cancelOrder((await restaurant.placeOrder()).id);
  await app.open({ account: restaurant.staff });
  await selectSegment(app, 'done');
  await app.getButton(app.t('orders.find.open')).click();

  await app.page.getByRole('searchbox').fill('khal');

  await expect(app.page.getByRole('link')).toHaveText([/Khalid/]);
});

test("Yesterday leaves out today's orders", async ({ app, restaurant }) => {
  await restaurant.cancelOrder((await restaurant.placeOrder()).id);
  await app.open({ account: restaurant.staff });
  await selectSegment(app, 'done');

  await app.page.getByRole('radio', { name: app.t('orders.find.yesterday') }).click();

  await expect(app.getText(app.t('orders.empty.noMatch.title'))).toBeVisible();
});

test("All my branches shows another branch's order", async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder({ branchId: restaurant.branches[1].id });
  await app.open({ account: restaurant.manager });
  await openBranchPicker(app, restaurant.branches[0].name.en);

  await app.page.getByRole('radio', { name: app.t('orders.allBranches') }).click();

  await expect(getOrderCard(app, order)).toContainText(restaurant.branches[1].name.en);
});
