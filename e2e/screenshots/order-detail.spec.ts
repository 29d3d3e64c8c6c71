import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/src/lib/duration';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getOfflineBar, getOrderAction } from '../steps/orders';

/** One demo order in each status, by its customer's name. */
const DEMO_ORDERS = [
  ['new', 'العنود'],
  ['accepted', 'James'],
  ['preparing', 'Leila'],
  ['ready', 'Omar'],
  ['picked_up', 'Sara'],
  ['rejected', 'خالد'],
  ['cancelled', 'Elena'],
  ['no_show', 'Joseph'],
] as const;

describeInEachLanguage(() => {
  test('each status', async ({ app, restaurant, capture }) => {
    for (const [status, customerFirstName] of DEMO_ORDERS) {
      const order = await restaurant.findOrder(status, customerFirstName);
      await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
      await expect(app.getText(app.t('orders.detail.timelinePlaced'))).toBeVisible();
      await capture(`order-detail-${status.replace('_', '-')}`);
    }
  });

  test('timeline', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('picked_up', 'Sara');
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await app.getText(app.t('orders.detail.timelinePlaced')).evaluate((element) => element.scrollIntoView());
    await capture('order-detail-timeline');
  });

  test('reject', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('new', 'Hamad');
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await getOrderAction(app, app.t('orders.reject.action'), order).click();
    await app.getDialogButton(app.t('orders.reject.confirm')).click();
    await capture('order-reject-without-reason');

    await app.getText(app.t('orders.reject.presets.soldOut')).click();
    await capture('order-reject');
  });

  test('no-show', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'Rahul');
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await app.getButton(app.t('orders.noShow.action')).click();
    await capture('order-no-show-confirmation');
  });

  test('pickup on another date, then offline', async ({ app, restaurant, capture, context }) => {
    const order = await restaurant.findOrder('new', 'Priya');
    await restaurant.setPickupTime(order.id, new Date(Date.now() + DAY_MS));
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await expect(app.getText(app.t('orders.detail.timelinePlaced'))).toBeVisible();
    await capture('order-detail-pickup-tomorrow');

    await context.setOffline(true);
    await expect(getOfflineBar(app)).toBeVisible();
    await capture('order-detail-offline');
  });

  test('broken images', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('new', 'Hamad');
    await app.page.route('**/*.jpg', (route) => route.abort());
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await expect(app.getText(app.t('orders.detail.timelinePlaced'))).toBeVisible();
    await capture('order-detail-broken-images');
  });

  test('forbidden', async ({ app, restaurant, capture }) => {
    const order = await restaurant.placeOrder({ branchId: restaurant.branches[1].id });
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await expect(app.getText(app.t('common.forbidden.title'))).toBeVisible();
    await capture('order-detail-forbidden');
  });

  test('not found', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.staff, path: `/orders/${randomUUID()}` });
    await expect(app.getText(app.t('common.notFound.title'))).toBeVisible();
    await capture('order-detail-not-found');
  });
});
