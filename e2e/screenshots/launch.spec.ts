import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { ORDER_LIST_ROUTE } from '../steps/orders';

test.use({ restaurantOptions: { content: 'minimal' } });

describeInEachLanguage(() => {
  test('unknown route', async ({ app, capture }) => {
    await app.open({ path: '/unknown' });
    await expect(app.getText(app.t('common.notFound.title'))).toBeVisible();
    await capture('launch-not-found');
  });

  test('offline without a cache', async ({ app, restaurant, apiProxy, capture }) => {
    apiProxy.disconnect();
    await app.open({ account: restaurant.staff });
    await expect(app.getText(app.t('common.noCache.title'))).toBeVisible();
    await capture('launch-offline-without-cache');
  });

  test('render error', async ({ app, restaurant, capture }) => {
    const orderWithoutItems = { ...(await restaurant.placeOrder()), items: null };
    await app.page.route(ORDER_LIST_ROUTE, (route) =>
      route.fulfill({ json: { results: [orderWithoutItems], next: null } }),
    );
    await app.open({ account: restaurant.staff });
    await expect(app.getText(app.t('common.crash.detail'))).toBeVisible();
    await capture('launch-render-error');
  });
});
