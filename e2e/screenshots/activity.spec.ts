import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { ACTIVITY_PATH, getActivityRows } from '../steps/activity';
import { getOfflineBar } from '../steps/orders';
import { createInvite } from '../steps/team';

const ACTIVITY_ROUTE = '**/workspaces/*/activity';

describeInEachLanguage(() => {
  test('entries', async ({ app, restaurant, apiProxy, capture }) => {
    await app.open({ account: restaurant.owner, path: ACTIVITY_PATH });
    await expect(getActivityRows(app).first()).toBeVisible();
    await capture('activity');

    await getActivityRows(app).last().scrollIntoViewIfNeeded();
    await capture('activity-older');

    await createInvite(restaurant, 'front.counter.evening.shift@restaurants.example.com');
    await app.getText(/front\.counter/).scrollIntoViewIfNeeded();
    apiProxy.disconnect();
    await expect(getOfflineBar(app).first()).toBeVisible();
    await capture('activity-offline');
  });

  test.describe(() => {
    test.use({ restaurantOptions: { content: 'minimal' } });

    test('loading, failed and empty', async ({ app, restaurant, capture }) => {
      let failRequest = () => {};
      const failure = new Promise<void>((resolve) => (failRequest = resolve));
      await app.page.route(ACTIVITY_ROUTE, (route) => failure.then(() => route.abort()));
      await app.open({ account: restaurant.manager, path: ACTIVITY_PATH });
      await expect(app.getTab(app.t('activity.title'))).toBeVisible();
      await capture('activity-loading');

      failRequest();
      await expect(app.getButton(app.t('common.retry'))).toBeVisible();
      await capture('activity-error');

      await app.page.unroute(ACTIVITY_ROUTE);
      await app.getButton(app.t('common.retry')).click();
      await expect(app.getText(app.t('activity.empty.title'))).toBeVisible();
      await capture('activity-empty');
    });
  });
});
