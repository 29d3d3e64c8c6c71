import { expect } from '@playwright/test';

import type { OrderHistoryEntry } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';
import { test as appTest } from '../fixtures/test';
import { VIEWPORTS } from '../harness/viewports';
import {
  getAcceptButton,
  getOrderAction,
  getOrderCard,
  interceptStatusWrite,
  selectSegment,
  waitForLiveStream,
} from '../steps/orders';

/** `app` is a staff member's phone, and `tablet` is the manager's board at the counter. */
const test = appTest.extend<{ tablet: App }>({
  tablet: async ({ browser, app, apiProxy, restaurant }, provide) => {
    const context = await browser.newContext({ viewport: VIEWPORTS.tablet });
    const tablet = new App(await context.newPage(), 'en', apiProxy.url);
    await Promise.all([app.open({ account: restaurant.staff }), tablet.open({ account: restaurant.manager })]);
    await Promise.all([waitForLiveStream(app), waitForLiveStream(tablet)]);
    await provide(tablet);
    await context.close();
  },
});

async function listStatuses(restaurant: Restaurant, orderId: string): Promise<string[]> {
  const history = await callApi<OrderHistoryEntry[]>('GET', `/orders/${orderId}/history`, {
    token: restaurant.owner.token,
  });
  return history.map((entry) => entry.status);
}

test("each device sees the other's changes to an order", async ({ app, tablet, restaurant }) => {
  const order = await restaurant.placeOrder();

  await getAcceptButton(app, order).click();
  await getOrderAction(tablet, 'Start preparing', order).click();
  await selectSegment(app, 'preparing');
  await getOrderAction(app, 'Mark ready', order).click();

  await expect(tablet.page.getByTestId('order-list-ready')).toContainText(order.code);
  expect(await listStatuses(restaurant, order.id)).toEqual(['new', 'accepted', 'preparing', 'ready']);
});

test('the slower of two Accepts shows "Order already changed"', async ({ app, tablet, restaurant }) => {
  const order = await restaurant.placeOrder();
  await interceptStatusWrite(app, async () => {
    await getAcceptButton(tablet, order).click();
    await expect(getOrderAction(tablet, 'Start preparing', order)).toBeVisible();
  });

  await getAcceptButton(app, order).click();

  await expect(app.getText('Order already changed')).toBeVisible();
  expect(await listStatuses(restaurant, order.id)).toEqual(['new', 'accepted']);
});

test('orders that both devices work at once are each accepted once', async ({ app, tablet, restaurant }) => {
  const orders = [];
  for (let index = 0; index < 4; index++) orders.push(await restaurant.placeOrder());

  await Promise.all(
    [
      { device: app, share: orders.slice(0, 2) },
      { device: tablet, share: orders.slice(2) },
    ].map(async ({ device, share }) => {
      for (const order of share) await getAcceptButton(device, order).click();
    }),
  );

  await selectSegment(app, 'preparing');
  for (const order of orders) {
    await expect(getOrderCard(app, order)).toHaveCount(1);
    await expect(getOrderAction(tablet, 'Start preparing', order)).toHaveCount(1);
    expect(await listStatuses(restaurant, order.id)).toEqual(['new', 'accepted']);
  }
});
