import { expect, type Route } from '@playwright/test';

import { test } from '../fixtures/test';
import { getAcceptButton, getOrderCard, waitForCachedOrder, waitForLiveStream } from '../steps/orders';

const STREAM_ROUTE = '**/orders/stream';
/** The app's polling interval of 15 seconds without a stream, plus a margin. */
const POLL_WAIT_MS = 25_000;

function respondWith503(route: Route): Promise<void> {
  return route.fulfill({ status: 503, json: { code: 'service_unavailable', message: 'Unavailable' } });
}

/** Matches the requests that fail while PostgreSQL is down: every API route except `/health`. */
function matchDatabaseRoutes(apiUrl: string): (url: URL) => boolean {
  return (url) => url.origin === apiUrl && url.pathname !== '/health';
}

test('a new order appears while the stream is refused', async ({ app, restaurant }) => {
  await app.page.route(STREAM_ROUTE, respondWith503);
  await app.open({ account: restaurant.staff });
  await expect(app.getText(app.t('orders.stream.reconnecting'))).toBeVisible();
  await expect(app.getText('No orders yet')).toBeVisible();

  const order = await restaurant.placeOrder();

  await expect(getOrderCard(app, order)).toBeVisible({ timeout: POLL_WAIT_MS });
});

test('polling delivers a new order while the stream never answers', async ({ app, restaurant }) => {
  // A pending stream reports no failure, so nothing but the polling timer refetches.
  await app.page.route(STREAM_ROUTE, () => {});
  await app.open({ account: restaurant.staff });
  await expect(app.getText('No orders yet')).toBeVisible();

  const order = await restaurant.placeOrder();

  await expect(getOrderCard(app, order)).toBeVisible({ timeout: POLL_WAIT_MS });
});

test('an order can be accepted while the stream is refused', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.page.route(STREAM_ROUTE, respondWith503);
  await app.open({ account: restaurant.staff });

  await getAcceptButton(app, order).click();

  await expect(app.getText('No orders yet')).toBeVisible();
});

test('a 503 for a status write shows an error and keeps the session', async ({ app, restaurant, apiProxy }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForLiveStream(app);
  await expect(getAcceptButton(app, order)).toBeEnabled();
  await app.page.route(matchDatabaseRoutes(apiProxy.url), respondWith503);

  await getAcceptButton(app, order).click();

  await expect(app.getText(app.t('common.errors.server'))).toBeVisible();
  expect(await app.readStorage()).toContain(restaurant.staff.token);
});

test('a cold start during 503s keeps the session and the cached orders', async ({ app, restaurant, apiProxy }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff });
  await waitForCachedOrder(app, order);
  await app.page.route(matchDatabaseRoutes(apiProxy.url), respondWith503);

  await app.page.reload();

  await expect(app.getText(app.t('orders.stream.reconnecting'))).toBeVisible();
  await expect(getOrderCard(app, order)).toBeVisible();
  expect(await app.readStorage()).toContain(restaurant.staff.token);
});

test('a first start during 503s recovers without a sign-in', async ({ app, restaurant, apiProxy }) => {
  const order = await restaurant.placeOrder();
  await app.page.route(matchDatabaseRoutes(apiProxy.url), respondWith503);
  await app.open({ account: restaurant.staff });
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await app.page.unrouteAll();

  await app.getButton(app.t('common.retry')).click();

  await expect(getOrderCard(app, order)).toBeVisible();
});
