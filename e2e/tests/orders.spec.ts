import { expect } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { HOUR_MS } from '@/src/lib/duration';

import { test } from '../fixtures/test';
import {
  getAcceptButton,
  getOrderAction,
  getOrderCard,
  interceptStatusWrite,
  openBranchPicker,
  selectSegment,
  STATUS_ROUTE,
  TIMEOUT_TOAST_WAIT_MS,
} from '../steps/orders';

const SLOW_LINK_LATENCY_MS = 3_000;

test('Accept, Start preparing and Mark ready move an order through the segments', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });

  await getAcceptButton(app, order).click();
  await expect(app.getText('No orders yet')).toBeVisible();

  await selectSegment(app, 'preparing');
  await expect(getOrderCard(app, order)).toContainText('Accepted');
  await getOrderAction(app, app.t('orders.advance.preparing'), order).click();
  await getOrderAction(app, app.t('orders.advance.ready'), order).click();
  await expect(app.getText(app.t('orders.empty.preparing.title'))).toBeVisible();

  await selectSegment(app, 'ready');
  await expect(getOrderCard(app, order)).toBeVisible();
  expect((await restaurant.getOrder(order.id)).status).toBe('ready');
});

test('three taps on Accept over a slow link send one request', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  let requestCount = 0;
  await interceptStatusWrite(app, () => {
    requestCount += 1;
    return setTimeout(SLOW_LINK_LATENCY_MS);
  });
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });

  await getAcceptButton(app, order).click({ clickCount: 3, delay: 50 });

  await expect(getOrderAction(app, app.t('orders.advance.preparing'), order)).toBeEnabled();
  expect(requestCount).toBe(1);
  expect((await restaurant.getOrder(order.id)).status).toBe('accepted');
});

test('rejecting stores the chosen reason', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  const reason = app.t('orders.reject.presets.busy');
  await app.open({ account: restaurant.staff });

  await getOrderAction(app, app.t('orders.reject.action'), order).click();
  await app.getText(reason).click();
  await app.getDialogButton(app.t('orders.reject.confirm')).click();

  await expect(app.getText('No orders yet')).toBeVisible();
  expect(await restaurant.getOrder(order.id)).toMatchObject({ status: 'rejected', rejectReason: reason });
});

test('rejecting without a reason is refused', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });

  await getOrderAction(app, app.t('orders.reject.action'), order).click();
  await app.getDialogButton(app.t('orders.reject.confirm')).click();

  await expect(app.getText(app.t('orders.reject.reasonRequired'))).toBeVisible();
  expect((await restaurant.getOrder(order.id)).status).toBe('new');
});

test('accepting an order that the customer just cancelled shows the fresh order', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await interceptStatusWrite(app, () => restaurant.cancelOrder(order.id));
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });

  await getAcceptButton(app, order).click();

  await expect(app.getText('Order already changed')).toBeVisible();
  await expect(app.getText(app.t('orders.detail.outcome.cancelled'))).toBeVisible();
});

test('Retry after a timeout sends the write again', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.page.route(STATUS_ROUTE, () => {}, { times: 1 });
  await app.open({ account: restaurant.staff });
  await getAcceptButton(app, order).click();

  await app.getButton(app.t('common.retry')).click({ timeout: TIMEOUT_TOAST_WAIT_MS });

  await expect.poll(async () => (await restaurant.getOrder(order.id)).status).toBe('accepted');
});

test('an order an hour past its pickup time can be closed as a no-show', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await restaurant.setPickupTime(order.id, new Date(Date.now() - 2 * HOUR_MS));
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });

  await app.getButton(app.t('orders.noShow.action')).click();
  await app.getDialogButton(app.t('orders.noShow.confirm')).click();

  await expect(app.getText(app.t('orders.detail.outcome.no_show'))).toBeVisible();
});

test("choosing a branch shows that branch's orders only", async ({ app, restaurant }) => {
  const [firstBranch, secondBranch] = restaurant.branches;
  const firstOrder = await restaurant.placeOrder();
  const secondOrder = await restaurant.placeOrder({ branchId: secondBranch.id });
  await app.open({ account: restaurant.manager });

  await openBranchPicker(app, firstBranch.name.en);
  await app.page.getByRole('dialog').getByText(secondBranch.name.en).click();

  await expect(getOrderCard(app, secondOrder)).toBeVisible();
  await expect(getOrderCard(app, firstOrder)).toBeHidden();
});

test("a link to another branch's order shows the permission message", async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder({ branchId: restaurant.branches[1].id });

  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });

  await expect(app.getText(app.t('common.forbidden.title'))).toBeVisible();
});
