import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { getOrderCard, openBranchPicker, selectSegment, waitForLiveStream } from '../steps/orders';

describeInEachLanguage(() => {
  test('finding orders', async ({ app, restaurant, capture }) => {
    await restaurant.placeOrder({ branchId: restaurant.branches[1].id, customerFirstName: 'Hamda' });
    await app.open({ account: restaurant.owner });
    await waitForLiveStream(app);
    await openBranchPicker(app, restaurant.branches[0].name[app.language]);
    await app.page.getByRole('radio', { name: app.t('orders.allBranches') }).click();
    await app.getButton(app.t('orders.find.open')).click();
    await app.page.getByRole('searchbox').fill('Ham');
    await capture('orders-all-branches-search');

    await app.page.getByRole('searchbox').fill('Z-9999');
    await capture('orders-no-match');

    await app.getButton(app.t('orders.find.close')).click();
    await selectSegment(app, 'done');
    await app.page.getByRole('radio', { name: app.t('orders.find.yesterday') }).click();
    await expect(app.page.getByRole('link').first()).toBeVisible();
    await capture('orders-done-yesterday');
  });

  test('detail panel', async ({ app, restaurant, capture }) => {
    await app.page.setViewportSize(VIEWPORTS.tablet);
    await app.open({ account: restaurant.owner });
    await getOrderCard(app, await restaurant.findOrder('new', 'Hamad')).click();
    await capture('orders-detail-panel');
  });

  test.describe('without demo orders', () => {
    test.use({ restaurantOptions: { content: 'minimal' } });

    test('later', async ({ app, restaurant, capture }) => {
      for (const pickupAt of [undefined, new Date(Date.now() + 3 * 3_600_000).toISOString()]) {
        await restaurant.setOrderStatus((await restaurant.placeOrder({ pickupAt })).id, 'accepted');
      }
      await app.open({ account: restaurant.staff });
      await selectSegment(app, 'preparing');
      await capture('orders-later');

      await app.getButton(app.t('orders.later', { count: 1 })).click();
      await capture('orders-later-expanded');
    });
  });
});
