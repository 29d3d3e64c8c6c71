import { expect } from '@playwright/test';

import { createRestaurant } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import {
  getAcceptButton,
  getOfflineBar,
  getOrderCard,
  interceptStatusWrite,
  openBranchPicker,
  ORDER_LIST_ROUTE,
  selectSegment,
  STATUS_ROUTE,
  TIMEOUT_TOAST_WAIT_MS,
  waitForCachedOrder,
  waitForLiveStream,
} from '../steps/orders';

const SEGMENTS = ['new', 'preparing', 'ready', 'done'] as const;
const LONG_NAME = 'Abdulrahman Mohammed عبد الرحمن محمد بن جاسم Al-Thani Al-Kuwari Al-Mohannadi Jr.';

describeInEachLanguage(() => {
  for (const [suffix, viewport] of [
    ['', VIEWPORTS.phone],
    ['-small-phone', VIEWPORTS.smallPhone],
  ] as const) {
    test(`segments at width ${viewport.width}`, async ({ app, restaurant, capture }) => {
      await app.page.setViewportSize(viewport);
      await app.open({ account: restaurant.owner });
      await waitForLiveStream(app);
      for (const segment of SEGMENTS) {
        await selectSegment(app, segment);
        await expect(app.page.getByRole('link').first()).toBeVisible();
        await capture(`orders-${segment}${suffix}`);
      }
    });
  }

  test('scrolled and offline', async ({ app, restaurant, capture, context }) => {
    await app.open({ account: restaurant.owner });
    await waitForLiveStream(app);
    await app.page.getByRole('link').last().scrollIntoViewIfNeeded();
    await capture('orders-scrolled');

    await selectSegment(app, 'preparing');
    await context.setOffline(true);
    await expect(getOfflineBar(app)).toBeVisible();
    await capture('orders-offline');

    await selectSegment(app, 'done');
    await capture('orders-offline-without-cache');
  });

  test('branch picker', async ({ app, restaurant, capture }) => {
    await restaurant.placeOrder({ branchId: restaurant.branches[1].id });
    await app.open({ account: restaurant.owner });
    await waitForLiveStream(app);
    await capture('orders-new-at-other-branch');

    await openBranchPicker(app, restaurant.branches[0].name[app.language]);
    await capture('orders-branch-picker');
  });

  test('reconnecting', async ({ app, restaurant, capture }) => {
    await app.page.route('**/orders/stream', (route) => route.abort());
    await app.open({ account: restaurant.owner });
    await expect(app.getText(app.t('orders.stream.reconnecting'))).toBeVisible();
    await capture('orders-reconnecting');
  });

  test('conflict', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('new', 'Hamad');
    await interceptStatusWrite(app, () => restaurant.cancelOrder(order.id));
    await app.open({ account: restaurant.owner });
    const refusal = app.page.waitForResponse(STATUS_ROUTE);
    await getAcceptButton(app, order).click();
    await refusal;
    await capture('orders-already-changed');
  });

  test('timeout', async ({ app, restaurant, capture }) => {
    await app.page.route(STATUS_ROUTE, () => {});
    await app.open({ account: restaurant.owner });
    await getAcceptButton(app, await restaurant.findOrder('new', 'Hamad')).click();
    await capture('orders-accepting');

    await expect(app.getText(app.t('common.errors.timeout'))).toBeVisible({ timeout: TIMEOUT_TOAST_WAIT_MS });
    await capture('orders-timeout');
  });

  test.describe('without demo orders', () => {
    test.use({ restaurantOptions: { content: 'minimal' } });

    test('empty', async ({ app, restaurant, capture }) => {
      await app.open({ account: restaurant.staff });
      for (const segment of SEGMENTS) {
        await selectSegment(app, segment);
        await expect(app.getText(app.t(`orders.empty.${segment}.title`))).toBeVisible();
        await capture(`orders-${segment}-empty`);
      }
    });

    test('loading', async ({ app, restaurant, capture }) => {
      await app.page.route(ORDER_LIST_ROUTE, () => {});
      await app.open({ account: restaurant.staff });
      await waitForLiveStream(app);
      await capture('orders-loading');
    });

    test('load failure', async ({ app, restaurant, capture }) => {
      await app.page.route(ORDER_LIST_ROUTE, (route) => route.fulfill({ status: 500 }));
      await app.open({ account: restaurant.staff });
      await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
      await capture('orders-load-failed');
    });

    test('refresh failure', async ({ app, restaurant, capture }) => {
      const order = await restaurant.placeOrder();
      await app.open({ account: restaurant.staff });
      await waitForCachedOrder(app, order);
      await app.page.route(ORDER_LIST_ROUTE, (route) => route.fulfill({ status: 500 }));
      await app.page.reload();
      await expect(app.getText(app.t('components.refreshFailed'))).toBeVisible();
      await capture('orders-refresh-failed');
    });

    test('long text', async ({ app, restaurant, capture }) => {
      const items = [{ productId: restaurant.products[0].id, qty: 99, note: `${LONG_NAME} `.repeat(6) }];
      const order = await restaurant.placeOrder({ customerFirstName: LONG_NAME, items });
      await app.open({ account: restaurant.staff });
      await expect(getOrderCard(app, order)).toBeVisible();
      await capture('orders-long-text');

      await getOrderCard(app, order).click();
      await capture('order-detail-long-text');
    });
  });

  for (const [name, options] of [
    ['pending-review', { status: 'pending_review' }],
    ['suspended', { status: 'suspended' }],
    ['branch-paused', { branches: 'paused' }],
    ['branch-closed', { branches: 'closed' }],
    ['no-branch', { branches: 'archived' }],
  ] as const) {
    test(name, async ({ app, capture }) => {
      await app.open({ account: (await createRestaurant(options)).owner });
      const title = name === 'no-branch' ? app.t('orders.noBranch.title') : app.t('orders.empty.new.title');
      await expect(app.getText(title)).toBeVisible();
      await capture(`orders-${name}`);
    });
  }
});
